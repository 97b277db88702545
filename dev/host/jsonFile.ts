import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Returns null if the file does not exist. */
export function readJsonFile<Value>(filePath: string): Value | null {
    return existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : null;
}

/** Replaces the file atomically, so that a kill leaves the old value or the new one. Only its owner can read it. */
export function writeJsonFile(filePath: string, value: unknown): void {
    const temporaryPath = `${filePath}.tmp`;
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(temporaryPath, JSON.stringify(value), { mode: 0o600 });
    renameSync(temporaryPath, filePath);
}
