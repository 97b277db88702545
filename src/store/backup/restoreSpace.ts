// A Space is restored in two steps. Its local rows are written first, under a new id that is marked as a pending
// deletion. Then one commit adds the Space with its synced records and removes the mark. Until that commit no screen
// and no sync can reach the Space, and the cleanup of deleted Spaces removes whatever was written.
import { v4 as createUuid } from 'uuid';
import { updateBackupLog } from '../../storage/backupLog';
import { readSpaceChoices } from '../../storage/permissions';
import { writeChanges } from '../../storage/records';
import { removeSpaceDeletion } from '../../storage/spaceDeletions';
import type { Space, Tab } from '../../types/records';
import { throwIfAborted } from '../../utils/cancellation';
import { stampChanges } from '../../utils/records/records';
import type { AppThunk } from '../core/types';
import { enqueueLoginWrite } from '../logins/loginQueue';
import { choicesChanged } from '../permissions/permissionsReducer';
import { attemptCommit, type ChangeRule } from '../records/commitChanges';
import { settingsChanged } from '../settings/settingsSlice';
import { parseItemChunk } from './itemChunks';
import type { BackupSpace, OpenedBackup } from './openBackup';
import { buildRestoredSpace } from './restoreRules';
import { copyGlobalSettings, copySpaceSettings } from './settingBackups';
import { getStagedSpaceIds } from './stagedSpaces';
import { SPACE_TABLE_BACKUPS } from './tableBackups';
import type { RestoreTarget, SpaceRecords } from './tables/tableBackup';
import { findUnusedFirstSpace } from './unusedFirstSpace';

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

function createIdMapper(): RestoreTarget['getNewId'] {
    const newIdById = new Map<string, string>();
    return id => {
        const newId = newIdById.get(id) ?? createUuid();
        newIdById.set(id, newId);
        return newId;
    };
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
        const deletion = { spaceId, name: source.name, dataStoreId, isConfirmed: 1 };
        await database.insertInto('spaceDeletions').values(deletion).execute();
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

/** Resolves the records that the app holds in memory. Archived tabs go to `onArchivedTabs` a batch at a time. */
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
    return async dispatch => {
        const buildChanges: ChangeRule = async (state, now, transaction) => {
            const serverTime = Math.round(now + state.settings.serverClockOffsetMs);
            const records = await readRecords(job, tabs =>
                writeChanges(transaction, stampChanges({ tabs }, serverTime)),
            );
            await removeSpaceDeletion(transaction, job.spaceId);
            const identity = { id: job.spaceId, dataStoreId: job.dataStoreId };
            const replacedSpace = await dispatch(findUnusedFirstSpace(transaction));
            // Before the Space appears, so that its tabs are not archived under the default limit.
            dispatch(restoreSettings(job));
            return {
                ...records,
                ...buildRestoredSpace(state.records, job.backup, job.source, identity, replacedSpace),
            };
        };
        if (!(await dispatch(attemptCommit(buildChanges)))) {
            throw new Error(`Failed to commit the restored spaceId=${job.spaceId}`);
        }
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
        const job = { ...options, backup, source, spaceId, dataStoreId: createUuid(), getNewId: createIdMapper() };
        const stagedSpaceIds = dispatch(getStagedSpaceIds());
        stagedSpaceIds.add(spaceId);
        try {
            const logEntry = { backedUpAt: backup.createdAt, sourceIdentities: source.identities };
            await updateBackupLog(services.keyValueStore, [spaceId], logEntry);
            const conflictCount = await dispatch(stageLocalRows(job));
            await dispatch(commitSpace(job));
            return { spaceId, conflictCount };
        } finally {
            stagedSpaceIds.delete(spaceId);
        }
    };
}
