import { readFileSync } from 'node:fs';
import path from 'node:path';
import { codegenConfig } from '../../package.json';
import { listSourceFiles } from './listSourceFiles';
import { listJavaSignatures, listKotlinSignatures, listObjectiveCSignatures } from './methodSignatures';
import { runCommand } from './runCommand';

const GENERATED_JAVA_DIRECTORY = 'android/app/build/generated/source/codegen/java';
const GENERATED_HEADER_PATH = `build/generated/ios/ReactCodegen/${codegenConfig.name}/${codegenConfig.name}.h`;
const IOS_CLASS_BY_MODULE: Record<string, string | undefined> = codegenConfig.ios.modulesProvider;

/** Returns the first match of `pattern` in `filePaths`. */
function findSource(filePaths: string[], pattern: RegExp): string | undefined {
    return filePaths.map(filePath => pattern.exec(readFileSync(filePath, 'utf8'))?.[0]).find(Boolean);
}

function listMissingMethods(className: string, expectedSignatures: string[], actualSignatures: string[]): string[] {
    if (expectedSignatures.length === 0) {
        return [`codegen's output has no method for ${className}`];
    }
    return expectedSignatures
        .filter(signature => !actualSignatures.includes(signature))
        .map(signature => `${className} does not implement ${signature}`);
}

function checkAndroidModule(moduleName: string, outputDirectory: string): string[] {
    const specName = `Native${moduleName}Spec`;
    const implementation = findSource(
        listSourceFiles('android/app/src', ['.kt']),
        new RegExp(`:\\s*${specName}\\(.*`, 's'),
    );
    if (!implementation) {
        return [`no Kotlin class extends ${specName}`];
    }
    const specPaths = listSourceFiles(path.join(outputDirectory, GENERATED_JAVA_DIRECTORY), ['.java']);
    const spec = findSource(specPaths, new RegExp(`class ${specName} .*`, 's')) ?? '';
    return listMissingMethods(
        `the subclass of ${specName}`,
        listJavaSignatures(spec),
        listKotlinSignatures(implementation),
    );
}

function checkIosModule(moduleName: string, outputDirectory: string): string[] {
    const className = IOS_CLASS_BY_MODULE[moduleName];
    if (!className) {
        return [`codegenConfig.ios.modulesProvider has no entry for ${moduleName}`];
    }
    const implementation = findSource(
        listSourceFiles('ios', ['.mm']),
        new RegExp(`@implementation ${className}\\b.*?@end`, 's'),
    );
    if (!implementation) {
        return [`no Objective-C++ file implements ${className}`];
    }
    const headerPath = path.join(outputDirectory, GENERATED_HEADER_PATH);
    const protocol = findSource([headerPath], new RegExp(`@protocol Native${moduleName}Spec\\b.*?@end`, 's')) ?? '';
    return listMissingMethods(className, listObjectiveCSignatures(protocol), listObjectiveCSignatures(implementation));
}

/** Runs codegen, and checks that both platforms implement each generated method with its parameter types. */
export function checkSpecs(outputDirectory: string): string[] {
    runCommand('npx', ['react-native', 'codegen', '--platform=all', `--outputPath=${outputDirectory}`]);
    return listSourceFiles(codegenConfig.jsSrcsDir, ['.ts'])
        .map(filePath => path.parse(filePath).name.replace(/^Native/, ''))
        .flatMap(moduleName => [
            ...checkAndroidModule(moduleName, outputDirectory),
            ...checkIosModule(moduleName, outputDirectory),
        ]);
}
