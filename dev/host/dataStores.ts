import { mkdirSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { openDataStore, type DataStore, type StoreOptions } from './dataStore';
import { PageStates } from './pageStates';

const DATA_STORE_ID_PATTERN = /^(private-)?[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** The data stores under `rootDirectory`, each started on demand. */
export class DataStores {
    /** Set before the first store opens. */
    initScript = '';
    private readonly openStores = new Map<string, Promise<DataStore>>();

    constructor(
        private readonly rootDirectory: string,
        private readonly options: Omit<StoreOptions, 'initScript'>,
    ) {
        mkdirSync(rootDirectory, { recursive: true });
    }

    openStore(dataStoreId: string): Promise<DataStore> {
        const store =
            this.openStores.get(dataStoreId) ??
            openDataStore(this.getProfileDirectory(dataStoreId), { ...this.options, initScript: this.initScript });
        this.openStores.set(dataStoreId, store);
        return store;
    }

    getPageStates(dataStoreId: string): PageStates {
        const profileDirectory = this.getProfileDirectory(dataStoreId);
        return new PageStates(profileDirectory && path.join(profileDirectory, 'pageStates'));
    }

    async listStores(): Promise<string[]> {
        const names = new Set([...(await readdir(this.rootDirectory)), ...this.openStores.keys()]);
        return [...names].filter(name => DATA_STORE_ID_PATTERN.test(name));
    }

    async clearData(dataStoreId: string, site: string | null): Promise<void> {
        if (site === null && !this.openStores.has(dataStoreId)) {
            await this.deleteStore(dataStoreId);
        } else {
            await (await this.openStore(dataStoreId)).clearData(site);
        }
    }

    async deleteStore(dataStoreId: string): Promise<void> {
        const profileDirectory = this.getProfileDirectory(dataStoreId);
        await this.closeStore(dataStoreId);
        if (profileDirectory) {
            await rm(profileDirectory, { recursive: true, force: true, maxRetries: 3 });
        }
    }

    async closeStores(): Promise<void> {
        await Promise.allSettled([...this.openStores.keys()].map(dataStoreId => this.closeStore(dataStoreId)));
    }

    private async closeStore(dataStoreId: string): Promise<void> {
        await (await this.openStores.get(dataStoreId))?.close();
        this.openStores.delete(dataStoreId);
    }

    /** Returns null for a private store, and throws for an invalid id. */
    private getProfileDirectory(dataStoreId: string): string | null {
        if (!DATA_STORE_ID_PATTERN.test(dataStoreId)) {
            throw new Error(`dataStoreId=${dataStoreId} is neither a lower-case UUID nor private-<uuid>`);
        }
        return dataStoreId.startsWith('private-') ? null : path.join(this.rootDirectory, dataStoreId);
    }
}
