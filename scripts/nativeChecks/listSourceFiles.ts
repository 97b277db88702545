import { readdirSync } from 'node:fs';
import path from 'node:path';

const GENERATED_DIRECTORY_NAMES = ['build', 'DerivedData', 'Pods'];

/** Lists the files under `directory` that have one of `extensions`, leaving out dependencies and build output. */
export function listSourceFiles(directory: string, extensions: string[]): string[] {
    return readdirSync(directory, { withFileTypes: true }).flatMap(entry => {
        const entryPath = path.join(directory, entry.name);
        if (entry.isDirectory()) {
            return GENERATED_DIRECTORY_NAMES.includes(entry.name) ? [] : listSourceFiles(entryPath, extensions);
        }
        return extensions.includes(path.extname(entry.name)) ? [entryPath] : [];
    });
}
