import { existsSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { readJsonFile, writeJsonFile } from './jsonFile';

export interface BackForwardEntries {
    urls: string[];
    currentIndex: number;
}

export interface SavedPageState extends BackForwardEntries {
    /** Of the current entry, in CSS pixels. */
    scrollY: number;
}

const STATE_ID_PATTERN = /^[\w-]{1,64}$/;
const EXTENSION = '.json';

/** The saved page states of one data store. With a null `directory`, as in the private store, it keeps nothing. */
export class PageStates {
    constructor(private readonly directory: string | null) {}

    listStateIds(): string[] {
        const fileNames = this.directory && existsSync(this.directory) ? readdirSync(this.directory) : [];
        return fileNames.filter(name => name.endsWith(EXTENSION)).map(name => path.basename(name, EXTENSION));
    }

    readState(stateId: string | null): SavedPageState | null {
        const filePath = this.getFilePath(stateId);
        return filePath ? readJsonFile<SavedPageState>(filePath) : null;
    }

    writeState(stateId: string | null, state: SavedPageState): void {
        const filePath = this.getFilePath(stateId);
        if (filePath) {
            writeJsonFile(filePath, state);
        }
    }

    deleteStates(stateIds = this.listStateIds()): void {
        stateIds.flatMap(id => this.getFilePath(id) ?? []).forEach(filePath => rmSync(filePath, { force: true }));
    }

    private getFilePath(stateId: string | null): string | null {
        return this.directory && stateId && STATE_ID_PATTERN.test(stateId)
            ? path.join(this.directory, stateId + EXTENSION)
            : null;
    }
}
