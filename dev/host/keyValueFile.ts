import { readJsonFile, writeJsonFile } from './jsonFile';

/** A small string map in a JSON file. */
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

    listKeys(): string[] {
        return [...this.readEntries().keys()];
    }

    private readEntries(): Map<string, string> {
        return new Map(readJsonFile<[string, string][]>(this.filePath));
    }

    private writeEntries(entries: Map<string, string>): void {
        writeJsonFile(this.filePath, [...entries]);
    }
}
