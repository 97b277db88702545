// Checks the native projects as far as that is possible without Xcode or the Android SDK. Nothing here checks types
// against the platforms. Usage: npm run check:native [-- <check> ...]
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAppleSyntax } from './nativeChecks/appleSyntax';
import { checkBundles } from './nativeChecks/bundles';
import { runCommand } from './nativeChecks/runCommand';
import { checkSpecs } from './nativeChecks/specs';
import { checkXcodeProject } from './nativeChecks/xcodeProject';

/** Returns one message per problem, or throws. Paths are relative to the project root. */
type Check = (outputDirectory: string) => string[] | Promise<string[]> | void;

const CHECKS = new Map<string, Check>([
    ['patches', () => runCommand('npx', ['patch-package', '--error-on-fail'])],
    ['specs', checkSpecs],
    ['kotlin', () => runCommand('ktlint', ['--relative', 'android/app/src/**/*.kt'])],
    ['apple', () => checkAppleSyntax('ios')],
    ['xcode', () => checkXcodeProject('ios/Atoll.xcodeproj')],
    ['bundles', checkBundles],
]);

async function collectProblems(check: Check): Promise<string[]> {
    const outputDirectory = mkdtempSync(path.join(tmpdir(), 'atoll-check-'));
    try {
        return (await check(outputDirectory)) ?? [];
    } catch (error) {
        return [error instanceof Error ? error.message : String(error)];
    } finally {
        rmSync(outputDirectory, { recursive: true });
    }
}

async function runChecks(selectedNames: string[]): Promise<void> {
    const unknownName = selectedNames.find(name => !CHECKS.has(name));
    if (unknownName !== undefined) {
        console.error(`Unknown check "${unknownName}"; expected one of: ${[...CHECKS.keys()].join(', ')}`);
        process.exitCode = 1;
        return;
    }
    for (const [name, check] of CHECKS) {
        if (selectedNames.length > 0 && !selectedNames.includes(name)) {
            continue;
        }
        const problems = await collectProblems(check);
        if (problems.length === 0) {
            console.log(`PASS ${name}`);
        } else {
            problems.forEach(problem => console.error(`FAIL ${name}: ${problem}`));
            process.exitCode = 1;
        }
    }
}

process.chdir(path.resolve(__dirname, '..'));
runChecks(process.argv.slice(2));
