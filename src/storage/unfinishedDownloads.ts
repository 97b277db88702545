import * as v from 'valibot';
import type { Transfer } from '../types/downloads';
import type { KeyValueStore } from '../types/persistence';
import { parseJsonAs } from '../utils/json';
import { readStoredItem } from './settings';

const UNFINISHED_DOWNLOADS_KEY = 'unfinishedDownloads';

const transferSchema = v.object({
    downloadId: v.string(),
    spaceId: v.string(),
    isPrivate: v.literal(false),
    dataStoreId: v.string(),
    fileName: v.string(),
    failureReason: v.nullable(v.picklist(['notRepeatable', 'failed', 'interrupted'])),
});

export async function readTransfers(keyValueStore: KeyValueStore): Promise<Transfer[]> {
    const json = await readStoredItem(keyValueStore, UNFINISHED_DOWNLOADS_KEY);
    return parseJsonAs(v.array(transferSchema), json ?? '') ?? [];
}

export function writeTransfers(keyValueStore: KeyValueStore, transfers: readonly Transfer[]): Promise<void> {
    return keyValueStore.setItem(UNFINISHED_DOWNLOADS_KEY, JSON.stringify(transfers));
}
