// Compiles the Kotlin that imports nothing from Android, and runs every JUnit test on the JVM.
// Usage: npm run test:kotlin. Needs kotlinc and java on PATH, and JUnit 4 (Debian's junit4, or JUNIT_CLASSPATH).
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { listSourceFiles } from './nativeChecks/listSourceFiles';
import { listPortableFiles, readPackageName } from './nativeChecks/portableKotlin';
import { runCommand } from './nativeChecks/runCommand';

const MAIN_DIRECTORY = 'android/app/src/main';
const TEST_DIRECTORY = 'android/app/src/test';
const JUNIT_CLASSPATH = process.env.JUNIT_CLASSPATH ?? '/usr/share/java/junit4.jar:/usr/share/java/hamcrest.jar';

/** ktlint requires that a file with one public class has that class's name. */
function listTestClassNames(testPaths: string[]): string[] {
    return testPaths.flatMap(testPath => {
        const source = readFileSync(testPath, 'utf8');
        return source.includes('@Test') ? [`${readPackageName(source)}.${path.parse(testPath).name}`] : [];
    });
}

/** Returns JUnit's exit status. */
function compileAndRunTests(outputDirectory: string): number {
    const testPaths = listSourceFiles(TEST_DIRECTORY, ['.kt']);
    const allPaths = [...listSourceFiles(MAIN_DIRECTORY, ['.kt']), ...testPaths];
    const portablePaths = listPortableFiles(
        new Map(allPaths.map(filePath => [filePath, readFileSync(filePath, 'utf8')])),
    );
    const excludedTestPaths = testPaths.filter(testPath => !portablePaths.includes(testPath));
    if (excludedTestPaths.length > 0) {
        throw new Error(`These tests depend on Android or a Gradle dependency:\n${excludedTestPaths.join('\n')}`);
    }

    console.log(`Compiling ${portablePaths.length} of ${allPaths.length} Kotlin files`);
    const jarPath = path.join(outputDirectory, 'tests.jar');
    runCommand('kotlinc', [...portablePaths, '-classpath', JUNIT_CLASSPATH, '-include-runtime', '-d', jarPath]);
    const classpath = [jarPath, JUNIT_CLASSPATH].join(path.delimiter);
    const junitArguments = ['-classpath', classpath, 'org.junit.runner.JUnitCore', ...listTestClassNames(testPaths)];
    return spawnSync('java', junitArguments, { stdio: 'inherit' }).status ?? 1;
}

process.chdir(path.resolve(__dirname, '..'));
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'atoll-kotlin-'));
try {
    process.exitCode = compileAndRunTests(temporaryDirectory);
} finally {
    rmSync(temporaryDirectory, { recursive: true });
}
