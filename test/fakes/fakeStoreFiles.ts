import type { DownloadedFile } from '../../src/types/webEngine';

/** What the engine keeps for a data store beside its website data. */
export interface FakeStoreFiles {
    /** The URLs of each saved back/forward list, oldest first, by state id. */
    pageStates: Map<string, string[]>;
    downloads: Map<string, DownloadedFile>;
}

const filesBySiteData = new WeakMap<object, FakeStoreFiles>();

/** The files last as long as the store's `siteData`: through a restart, and until the store is deleted. */
export function getStoreFiles(siteData: object = {}): FakeStoreFiles {
    const files = filesBySiteData.get(siteData) ?? { pageStates: new Map(), downloads: new Map() };
    filesBySiteData.set(siteData, files);
    return files;
}
