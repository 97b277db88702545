const APP_PACKAGE_PREFIX = 'app.atoll.browser.';
const PORTABLE_IMPORT_PATTERN = /^(java|javax|kotlin|org\.junit)\./;
const COMMENT_PATTERN = /\/\*\*.*?\*\/|^\s*\/\/[^\n]*/gms;
/** Matches an unindented declaration that is not private. Skips type parameters and the receiver of an extension. */
const DECLARATION_PATTERN =
    /^(?!private )(?:[a-z]+ )*(?:class|interface|object|typealias|fun|val|var) (?:<.*?> )?(?:\w+\.)*(\w+)/gm;

interface KotlinFile {
    filePath: string;
    /** Every name is qualified with its package. */
    declaredNames: string[];
    importedNames: string[];
    /** Each identifier of the code, as if it named a declaration in the file's own package. */
    samePackageNames: string[];
}

export function readPackageName(source: string): string {
    return /^package (\S+)/m.exec(source)?.[1] ?? '';
}

function listCaptures(text: string, pattern: RegExp): string[] {
    return Array.from(text.matchAll(pattern), ([, capture = '']) => capture);
}

function parseKotlinFile(filePath: string, source: string): KotlinFile {
    const packageName = readPackageName(source);
    const code = source.replace(COMMENT_PATTERN, '');
    return {
        filePath,
        declaredNames: listCaptures(code, DECLARATION_PATTERN).map(name => `${packageName}.${name}`),
        importedNames: listCaptures(code, /^import (\S+)/gm),
        samePackageNames: listCaptures(code, /(?<![.\w])(\w+)/g).map(name => `${packageName}.${name}`),
    };
}

/** Lists the files that need only the JDK, Kotlin's standard library and JUnit, directly and through other files. */
export function listPortableFiles(sourceByPath: Map<string, string>): string[] {
    const allFiles = Array.from(sourceByPath, ([filePath, source]) => parseKotlinFile(filePath, source));
    const allNames = new Set(allFiles.flatMap(file => file.declaredNames));
    let files = allFiles;
    let previousCount: number;
    do {
        previousCount = files.length;
        const availableNames = new Set(files.flatMap(file => file.declaredNames));
        const isAvailable = (name: string): boolean =>
            name.startsWith(APP_PACKAGE_PREFIX) ? availableNames.has(name) : PORTABLE_IMPORT_PATTERN.test(name);
        files = files.filter(file =>
            [...file.importedNames, ...file.samePackageNames.filter(name => allNames.has(name))].every(isAvailable),
        );
    } while (files.length < previousCount);
    return files.map(file => file.filePath);
}
