// A Space is restored in two steps. Its local rows are written first, under a new id that is marked as a pending
// deletion. Then one commit adds the Space with its synced records and removes the mark. Until that commit no screen
// and no sync can reach the Space, and the cleanup of deleted Spaces removes whatever was written.
import { v4 as createUuid } from 'uuid';
import { updateBackupLog } from '../../storage/backupLog';
import { readSpaceChoices } from '../../storage/permissions';
import { writeChanges } from '../../storage/records';
import { removeSpaceDeletion, writeSpaceDeletion } from '../../storage/spaceDeletions';
import type { Space, SyncedRecord, Tab } from '../../types/records';
import type { AutoArchiveLimit } from '../../types/settings';
import { getRestoredId } from '../../utils/backup/restoredIds';
import { throwIfAborted } from '../../utils/cancellation';
import { splitIntoChunks } from '../../utils/collections';
import { isTabExpired } from '../../utils/records/archiveRules';
import type { AppThunk } from '../core/types';
import { enqueueLoginWrite } from '../logins/loginQueue';
import { choicesChanged } from '../permissions/permissionsReducer';
import { commitBatches, type BatchRule } from '../records/commitBatches';
import { settingsChanged } from '../settings/settingsSlice';
import { parseItemChunk } from './itemChunks';
import type { BackupSpace, OpenedBackup } from './openBackup';
import { buildRestoredSpace } from './restoreRules';
import { copyGlobalSettings, copySpaceSettings } from './settingBackups';
import { getStagedSpaceIds } from './stagedSpaces';
import { SPACE_TABLE_BACKUPS } from './tableBackups';
import type { RestoreTarget, SpaceRecords } from './tables/tableBackup';
import { findUnusedFirstSpace } from './unusedFirstSpace';

/** Each batch rebuilds the tab lists that it adds to, so a smaller one costs time and a larger one blocks for longer. */
const RECORDS_PER_BATCH = 2000;

export interface SpaceRestoreOptions {
    signal: AbortSignal | undefined;
    onChunkRestored(): void;
}

export interface RestoredSpace {
    spaceId: string;
    /** The items that were left out because they conflict with stored rows, such as another Space's link rule. */
    conflictCount: number;
}

interface RestoreJob extends RestoreTarget, SpaceRestoreOptions, Pick<Space, 'dataStoreId'> {
    backup: OpenedBackup;
    source: BackupSpace;
}

async function readTable(
    job: RestoreJob,
    tableName: string,
    onItems: (items: object[]) => Promise<void>,
): Promise<void> {
    for (const { position } of job.source.chunks.filter(chunk => chunk.tableName === tableName)) {
        throwIfAborted(job.signal);
        const { text } = await job.backup.readChunk(position);
        await onItems(parseItemChunk(text).items);
        job.onChunkRestored();
    }
}

/** Resolves the number of conflicts. It is a login task, so that no cleanup deletes a secret before its row exists. */
function stageLocalRows(job: RestoreJob): AppThunk<Promise<number>> {
    return enqueueLoginWrite(async (dispatch, _getState, { database, services: { secretStore } }) => {
        const { spaceId, dataStoreId, source } = job;
        await writeSpaceDeletion(database, { id: spaceId, name: source.name, dataStoreId }, true);
        let conflictCount = 0;
        for (const [tableName, tableBackup] of SPACE_TABLE_BACKUPS) {
            if ('writeItems' in tableBackup) {
                await readTable(job, tableName, async items => {
                    conflictCount += await tableBackup.writeItems(items, { ...job, database, secretStore });
                });
            }
        }
        dispatch(choicesChanged({ dataStoreId, choicesByOrigin: await readSpaceChoices(database, spaceId) }));
        return conflictCount;
    });
}

/** Gives a Today tab that has expired in the file a new auto-archive period, so that the restore lists it. */
function renewExpiredTab(tab: Tab, limit: AutoArchiveLimit, now: number): Tab {
    return isTabExpired(tab, limit, now) ? { ...tab, lastVisitedAt: now } : tab;
}

/** Resolves the records that the app holds in memory. Archived tabs go to `onArchivedTabs` a chunk at a time. */
async function readRecords(job: RestoreJob, onArchivedTabs: (tabs: Tab[]) => Promise<void>): Promise<SpaceRecords> {
    const records: SpaceRecords = { tabs: [], folders: [], splitGroups: [] };
    for (const [tableName, tableBackup] of SPACE_TABLE_BACKUPS) {
        if ('buildRecords' in tableBackup) {
            await readTable(job, tableName, async items => {
                const { tabs = [], folders = [], splitGroups = [] } = tableBackup.buildRecords(items, job);
                records.tabs.push(...tabs.filter(({ state }) => state !== 'archived'));
                records.folders.push(...folders);
                records.splitGroups.push(...splitGroups);
                await onArchivedTabs(tabs.filter(({ state }) => state === 'archived'));
            });
        }
    }
    return records;
}

function restoreSettings(job: RestoreJob): AppThunk {
    return (dispatch, getState) => {
        const settings = copyGlobalSettings(job.backup.settings, getState().settings);
        dispatch(settingsChanged(copySpaceSettings(job.backup.settings, job.source.id, settings, job)));
    };
}

function commitSpace(job: RestoreJob): AppThunk<Promise<void>> {
    return dispatch => {
        const writeSpace: BatchRule<void> = async (state, writeBatch, transaction) => {
            const identity = { id: job.spaceId, dataStoreId: job.dataStoreId };
            const replacedSpace = await dispatch(findUnusedFirstSpace(transaction));
            await writeBatch(buildRestoredSpace(state.records, job.backup, job.source, identity, replacedSpace));
            const records = await readRecords(job, tabs => writeChanges(transaction, { tabs }));
            const { autoArchiveLimit } = copyGlobalSettings(job.backup.settings, state.settings);
            records.tabs = records.tabs.map(tab => renewExpiredTab(tab, autoArchiveLimit, Date.now()));
            for (const tableName of ['folders', 'splitGroups', 'tabs'] as const) {
                for (const batch of splitIntoChunks<SyncedRecord>(records[tableName], RECORDS_PER_BATCH)) {
                    throwIfAborted(job.signal);
                    await writeBatch({ [tableName]: batch });
                }
            }
            await removeSpaceDeletion(transaction, job.spaceId);
            // Before the Space appears, so that its tabs are not archived under the default limit.
            dispatch(restoreSettings(job));
        };
        return dispatch(commitBatches(writeSpace));
    };
}

/** Adds one Space of a backup. After a rejection, `finishSpaceDeletions` removes what was written. */
export function restoreSpace(
    backup: OpenedBackup,
    source: BackupSpace,
    options: SpaceRestoreOptions,
): AppThunk<Promise<RestoredSpace>> {
    return async (dispatch, _getState, { services }) => {
        const spaceId = createUuid();
        const getNewId = (id: string): string => getRestoredId(spaceId, id);
        const job = { ...options, backup, source, spaceId, dataStoreId: createUuid(), getNewId };
        const stagedSpaceIds = dispatch(getStagedSpaceIds());
        stagedSpaceIds.add(spaceId);
        try {
            // A time in the future would hide every later password change from Settings.
            const logEntry = {
                backedUpAt: Math.min(backup.createdAt, Date.now()),
                sourceIdentities: source.identities,
            };
            await updateBackupLog(services.keyValueStore, [spaceId], logEntry);
            const conflictCount = await dispatch(stageLocalRows(job));
            await dispatch(commitSpace(job));
            return { spaceId, conflictCount };
        } finally {
            stagedSpaceIds.delete(spaceId);
        }
    };
}
