// Derives the host lists in assets/blocklists from EasyList and EasyPrivacy.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { deriveBlockedHosts } from './blocklists/deriveBlockedHosts';
import { deriveSiteExceptions } from './blocklists/deriveSiteExceptions';

const OUTPUT_FILE_NAMES = ['ads.txt', 'trackers.txt'];
const VERSION_LENGTH = 12;

const outputDirectory = path.resolve(__dirname, '../assets/blocklists');

function exitWithError(message: string): never {
    console.error(message);
    process.exit(1);
}

function readList(listPath: string): string {
    return existsSync(listPath) ? readFileSync(listPath, 'utf8') : exitWithError(`${listPath} does not exist`);
}

function writeLines(fileName: string, lines: string[]): void {
    writeFileSync(path.join(outputDirectory, fileName), `${lines.join('\n')}\n`);
}

const listPaths = process.argv.slice(2);
if (listPaths.length !== OUTPUT_FILE_NAMES.length) {
    exitWithError('Usage: npx tsx scripts/buildBlocklists.ts <easylist.txt> <easyprivacy.txt>');
}

const listTexts = listPaths.map(readList);
const hostLists = listTexts.map((listText, index) => {
    const hosts = deriveBlockedHosts(listText, listTexts);
    return hosts.length > 0
        ? hosts
        : exitWithError(`${listPaths[index]} has no whole-host rule in Adblock Plus syntax`);
});

hostLists.forEach((hosts, index) => {
    writeLines(OUTPUT_FILE_NAMES[index], hosts);
    console.log(`${OUTPUT_FILE_NAMES[index]}: ${hosts.length} hosts`);
});

const exceptions = deriveSiteExceptions(listTexts, hostLists.flat());
writeLines('exceptions.txt', exceptions);
console.log(`exceptions.txt: ${exceptions.length} pairs`);

// iOS caches its compiled rule lists under this version, so it has to change whenever one of their inputs does.
const versionInputs = [hostLists, exceptions, readList(path.join(outputDirectory, 'webkitRules.json'))];
writeLines('version.txt', [
    createHash('sha256').update(JSON.stringify(versionInputs)).digest('hex').slice(0, VERSION_LENGTH),
]);
