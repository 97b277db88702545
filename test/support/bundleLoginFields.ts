import path from 'node:path';
import { buildSync } from 'esbuild';

/** Returns a script that defines `findLoginFields` as a global of the page that evaluates it. */
export function bundleLoginFields(): string {
    const stdin = {
        contents: "import { findLoginFields } from './loginFields'; globalThis.findLoginFields = findLoginFields;",
        resolveDir: path.resolve(__dirname, '../../src/contentScripts'),
    };
    return buildSync({ stdin, bundle: true, write: false }).outputFiles[0].text;
}
