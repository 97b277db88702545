// Writes src/generated/licenseNotices.ts: the app's version, and the notices that the About screen shows.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

interface PackageManifest {
    version: string;
    license?: string;
    dependencies?: Record<string, string>;
}

interface LicenseNotice {
    name: string;
    license: string;
    paragraphs: string[];
}

const SERVER_PACKAGES = ['@fastify/rate-limit', 'fastify', 'jose', 'pg', 'tsx'];

/** The dependencies of these packages are build tools, which the app does not contain. */
const LEAF_PACKAGES = ['react-native', 'react-native-worklets'];

const rootDirectory = path.resolve(__dirname, '..');

function readManifest(directory: string): PackageManifest {
    return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function collectPackages(directory: string, directoryByName: Map<string, string>): Map<string, string> {
    for (const name of Object.keys(readManifest(directory).dependencies ?? {})) {
        if (directoryByName.has(name) || SERVER_PACKAGES.includes(name) || name.startsWith('@types/')) {
            continue;
        }
        const nestedDirectory = path.join(directory, 'node_modules', name);
        const packageDirectory = existsSync(nestedDirectory)
            ? nestedDirectory
            : path.join(rootDirectory, 'node_modules', name);
        directoryByName.set(name, packageDirectory);
        if (!LEAF_PACKAGES.includes(name)) {
            collectPackages(packageDirectory, directoryByName);
        }
    }
    return directoryByName;
}

/** Most paragraphs recur in other notices once they are unwrapped, and Hermes stores equal strings once. */
function splitParagraphs(text: string): string[] {
    return text
        .trim()
        .split(/\n\s*\n/)
        .map(paragraph => paragraph.replace(/\s+/g, ' ').trim());
}

function readNotice([name, directory]: [string, string]): LicenseNotice {
    const license = readManifest(directory).license ?? 'See the notice';
    const fileName = readdirSync(directory).find(entry => /^licen[cs]e/i.test(entry));
    const text = fileName
        ? readFileSync(path.join(directory, fileName), 'utf8')
        : `${name} is licensed under ${license}.`;
    return { name, license, paragraphs: splitParagraphs(text) };
}

const notices: LicenseNotice[] = [
    {
        name: 'EasyList and EasyPrivacy',
        license: 'CC BY-SA 3.0',
        paragraphs: splitParagraphs(readFileSync(path.join(rootDirectory, 'assets/blocklists/NOTICE.txt'), 'utf8')),
    },
    ...[...collectPackages(rootDirectory, new Map())].sort().map(readNotice),
];

writeFileSync(
    path.join(rootDirectory, 'src/generated/licenseNotices.ts'),
    `export const APP_VERSION: string = ${JSON.stringify(readManifest(rootDirectory).version)};\n` +
        `export const LICENSE_NOTICES = ${JSON.stringify(notices)};\n`,
);
