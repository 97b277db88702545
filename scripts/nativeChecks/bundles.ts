import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runCommand } from './runCommand';

const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_DIRECTORIES = ['bench', 'dev', 'test'];
const MAX_BYTECODE_BYTE_COUNT = 7_000_000;

const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

function formatMegabytes(byteCount: number): string {
    return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** Returns the modules in `sourcePaths` that a release must not contain, relative to the project root. */
export function listDevelopmentModules(sourcePaths: string[]): string[] {
    return sourcePaths
        .map(sourcePath => path.relative('.', sourcePath))
        .filter(relativePath => DEVELOPMENT_DIRECTORIES.includes(relativePath.split(path.sep)[0]));
}

/** Writes the bundle of the checkout at `projectDirectory`, and its source map at `<bundlePath>.map`. */
export function buildReleaseBundle(platform: string, bundlePath: string, projectDirectory = '.'): void {
    // These are the options of React Native's own release builds, which leave minification to Hermes.
    const options = [
        `--platform=${platform}`,
        '--dev=false',
        '--reset-cache',
        '--minify=false',
        '--entry-file=index.js',
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${bundlePath}.map`,
    ];
    runCommand('npx', ['react-native', 'bundle', ...options], projectDirectory);
}

function checkBundle(platform: string, outputDirectory: string): string[] {
    const bundlePath = path.join(outputDirectory, `${platform}.js`);
    const sourceMapPath = `${bundlePath}.map`;
    const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);

    buildReleaseBundle(platform, bundlePath);
    // Both builds move the debug information to a source map: Gradle by default, Xcode through ios/.xcode.env.
    runCommand(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath]);

    const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
    const problems = listDevelopmentModules(sources).map(modulePath => `the ${platform} bundle contains ${modulePath}`);

    const byteCount = statSync(bytecodePath).size;
    const sizeReport = `${platform} bytecode is ${formatMegabytes(byteCount)}; limit is ${formatMegabytes(MAX_BYTECODE_BYTE_COUNT)}`;
    console.log(sizeReport);
    return byteCount < MAX_BYTECODE_BYTE_COUNT ? problems : [...problems, sizeReport];
}

/** Builds each platform's release bundle and compiles it with Hermes. */
export function checkBundles(outputDirectory: string): string[] {
    return PLATFORMS.flatMap(platform => checkBundle(platform, outputDirectory));
}
