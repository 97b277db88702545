// Bundles each src/contentScripts/entries/<name>.ts into src/generated/<name>Script.ts, which exports the bundle as
// a string, because Hermes keeps no function source. The string is an expression whose value is the entry's exports.
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';

const entryDirectory = path.resolve(__dirname, '../src/contentScripts/entries');
const outputDirectory = path.resolve(__dirname, '../src/generated');

function bundleEntry(fileName: string): string {
    const { outputFiles } = buildSync({
        entryPoints: [path.join(entryDirectory, fileName)],
        bundle: true,
        minify: true,
        format: 'iife',
        globalName: 'entryExports',
        target: ['safari18', 'chrome120'],
        write: false,
    });
    return `(() => {${outputFiles[0].text}\nreturn entryExports;})()`;
}

/** Hermes stores a string in two bytes a character if any of them is not ASCII, so those get strings of their own. */
function toStringExpression(text: string): string {
    return `${JSON.stringify(text.split(/(\P{ASCII}+)/u))}.join('')`;
}

mkdirSync(outputDirectory, { recursive: true });
for (const fileName of readdirSync(entryDirectory)) {
    const exportName = `${path.parse(fileName).name}Script`;
    const moduleSource = `export const ${exportName}: string = ${toStringExpression(bundleEntry(fileName))};\n`;
    writeFileSync(path.join(outputDirectory, `${exportName}.ts`), moduleSource);
}
