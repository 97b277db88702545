import { v4 as createUuid, v5 as deriveUuid } from 'uuid';
import type { Database } from '../storage/database';
import { removeSpaceDeletion, writeSpaceDeletion } from '../storage/spaceDeletions';
import {
    buildSpaceSnapshot,
    readQueuedSavedPages,
    readUnseenPages,
    takeSpaceSnapshot,
    writeSpaceSnapshot,
} from '../storage/syncSpaces';
import type { RecordMaps, Space, Tab } from '../types/records';
import { toUngroupedTab } from '../utils/records/tabs';
import { findUnseenPages } from '../utils/sync/syncSpaces';

async function writeUnconfirmedDeletion(
    transaction: Database,
    space: Space,
    tombstone: Space,
    mergedTabs: readonly Tab[],
): Promise<void> {
    const snapshot = await buildSpaceSnapshot(transaction, space);
    const queuedTabs = await readQueuedSavedPages(transaction, space.id);
    await writeSpaceSnapshot(transaction, snapshot, findUnseenPages(tombstone, snapshot.tabs, queuedTabs, mergedTabs));
    await writeSpaceDeletion(transaction, space, false);
}

/** Gives each merged Space this device's data store, and records a deletion as unconfirmed. */
export async function mergeSpaces(
    transaction: Database,
    liveSpaces: RecordMaps['spaces'],
    mergedSpaces: readonly Space[],
    mergedTabs: readonly Tab[],
): Promise<{ spaces: Space[]; restoredPages: Tab[] }> {
    const spaces: Space[] = [];
    let unseenPages: Tab[] = [];
    for (const space of mergedSpaces) {
        const liveSpace = liveSpaces.get(space.id);
        if (space.deleted) {
            if (liveSpace) {
                await writeUnconfirmedDeletion(transaction, liveSpace, space, mergedTabs);
            }
            spaces.push(space);
        } else if (liveSpace) {
            spaces.push({ ...space, dataStoreId: liveSpace.dataStoreId });
        } else {
            // An edit on a later day wins over a deletion. If that was unconfirmed, the Space gets its local data back.
            unseenPages = unseenPages.concat(await readUnseenPages(transaction, space.id));
            const snapshot = await takeSpaceSnapshot(transaction, space.id);
            if (snapshot) {
                await removeSpaceDeletion(transaction, space.id);
            }
            spaces.push({ ...space, dataStoreId: snapshot?.space.dataStoreId ?? createUuid() });
        }
    }
    // Their deletion has been pushed, so they need new ids. Two devices that restore one page derive the same.
    const restoredPages = unseenPages.map(tab => ({
        ...toUngroupedTab(tab),
        id: deriveUuid('restored', tab.id),
        folderId: null,
    }));
    return { spaces, restoredPages };
}
