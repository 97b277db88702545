import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

/** A small string map in a JSON file, which each write replaces atomically. */
export class KeyValueFile {
    constructor(private readonly filePath: string) {}

    getValue(key: string): string | null {
        return this.readEntries().get(key) ?? null;
    }

    setValue(key: string, value: string): void {
        this.writeEntries(this.readEntries().set(key, value));
    }

    deleteValue(key: string): void {
        const entries = this.readEntries();
        entries.delete(key);
        this.writeEntries(entries);
    }

    private readEntries(): Map<string, string> {
        return new Map(existsSync(this.filePath) ? JSON.parse(readFileSync(this.filePath, 'utf8')) : []);
    }

    private writeEntries(entries: Map<string, string>): void {
        const temporaryPath = `${this.filePath}.tmp`;
        writeFileSync(temporaryPath, JSON.stringify([...entries]), { mode: 0o600 });
        renameSync(temporaryPath, this.filePath);
    }
}
