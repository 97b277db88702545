import * as v from 'valibot';
import type { KeyValueStore } from '../types/persistence';
import { parseJsonAs } from '../utils/json';
import { readStoredItem } from './settings';

const BACKUP_LOG_KEY = 'backupLog';

const entrySchema = v.object({
    /** When the newest file that holds the Space was made. */
    backedUpAt: v.number(),
    /** The identities of the Space that this one was restored from. */
    sourceIdentities: v.optional(v.array(v.string())),
});

export type BackupLogEntry = v.InferOutput<typeof entrySchema>;

/** Keyed by Space id. It may name Spaces that do not exist. */
export type BackupLog = Partial<Record<string, BackupLogEntry>>;

export async function readBackupLog(keyValueStore: KeyValueStore): Promise<BackupLog> {
    const json = await readStoredItem(keyValueStore, BACKUP_LOG_KEY);
    return parseJsonAs(v.record(v.string(), entrySchema), json ?? '') ?? {};
}

export async function updateBackupLog(
    keyValueStore: KeyValueStore,
    spaceIds: readonly string[],
    fields: BackupLogEntry,
): Promise<void> {
    const log = await readBackupLog(keyValueStore);
    for (const spaceId of spaceIds) {
        log[spaceId] = { ...log[spaceId], ...fields };
    }
    await keyValueStore.setItem(BACKUP_LOG_KEY, JSON.stringify(log));
}
