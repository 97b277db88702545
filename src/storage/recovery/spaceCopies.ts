// A copy of the Spaces outside the database, so that damage to it cannot separate a data store from its Space.
import * as v from 'valibot';
import type { KeyValueStore } from '../../types/persistence';
import type { RecordLists } from '../../types/records';
import { parseJsonAs } from '../../utils/json';
import { PAYLOAD_SCHEMAS } from '../../utils/sync/syncPayloads';
import { readStoredItem } from '../settings';

export type SpaceCopies = Pick<RecordLists, 'spaces' | 'themes'>;

const SPACE_COPIES_KEY = 'spaceCopies';

const recordEntries = { id: v.string(), updatedAt: v.number(), changeId: v.string(), deleted: v.literal(false) };

const spaceCopiesSchema = v.object({
    spaces: v.array(
        v.object({
            ...recordEntries,
            ...PAYLOAD_SCHEMAS.spaces.entries,
            syncId: v.string(),
            dataStoreId: v.pipe(v.string(), v.uuid()),
        }),
    ),
    themes: v.array(v.object({ ...recordEntries, ...PAYLOAD_SCHEMAS.themes.entries })),
});

export async function readSpaceCopies(keyValueStore: KeyValueStore): Promise<SpaceCopies> {
    const json = await readStoredItem(keyValueStore, SPACE_COPIES_KEY);
    return parseJsonAs(spaceCopiesSchema, json ?? '') ?? { spaces: [], themes: [] };
}

export function writeSpaceCopies(keyValueStore: KeyValueStore, copies: SpaceCopies): Promise<void> {
    return keyValueStore.setItem(SPACE_COPIES_KEY, JSON.stringify(copies));
}
