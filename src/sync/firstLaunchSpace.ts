// Every device starts with a Space that has the same id. These steps decide, at a device's first sync with an
// account, whether its own is the account's Space or a different one.
import { v4 as createUuid } from 'uuid';
import { FIRST_SPACE_ID } from '../constants/recordIds';
import type { Database } from '../storage/database';
import { readRecordsById } from '../storage/records';
import { buildSpaceSnapshot, hasSpaceRows, moveLocalRows } from '../storage/syncSpaces';
import type { AppThunk } from '../store/core/types';
import { enqueueLoginTask } from '../store/logins/loginQueue';
import type { ChangeSet, Space } from '../types/records';
import type { WebEngine } from '../types/webEngine';
import { createFirstLaunchRecords } from '../utils/records/spaces';
import { encodeWireRecords } from '../utils/sync/syncCodec';
import { reassignSpaceId, type SpaceSnapshot } from '../utils/sync/syncSpaces';
import { commitOrThrow } from './commitOrThrow';
import type { SyncSession } from './syncSession';

/** Uploads this device's first-launch Space unless the account has one, so that two first syncs cannot both keep the id. */
export function claimFirstLaunchSpace(session: SyncSession): AppThunk<Promise<void>> {
    return async (_dispatch, _getState, { database }) => {
        const [space] = await readRecordsById(database, 'spaces', [FIRST_SPACE_ID]);
        // The real stamp follows in the ordinary push. Before the clock is corrected, the server could refuse it.
        const records = encodeWireRecords({ spaces: [{ ...space, updatedAt: 0 }] });
        await session.push({ changeToken: null, records, isInsertOnly: true });
    };
}

async function isSpaceUsed(
    { space, themes }: SpaceSnapshot,
    transaction: Database,
    webEngine: WebEngine,
): Promise<boolean> {
    return (
        [space, ...themes].some(({ updatedAt }) => updatedAt > 0) ||
        (await hasSpaceRows(transaction, space.id)) ||
        (await webEngine.listStores()).includes(space.dataStoreId)
    );
}

async function buildReconciliation(
    accountSpace: Space,
    transaction: Database,
    webEngine: WebEngine,
): Promise<ChangeSet> {
    const [localSpace] = await readRecordsById(transaction, 'spaces', [FIRST_SPACE_ID]);
    if (localSpace.deleted === accountSpace.deleted && localSpace.name === accountSpace.name) {
        return {};
    }
    // The account's Space takes the id, with an empty data store and a theme that any pulled version replaces.
    const adoptedSpace = accountSpace.deleted ? accountSpace : { ...accountSpace, dataStoreId: createUuid() };
    const adoption = { spaces: [adoptedSpace], themes: createFirstLaunchRecords().themes ?? [] };

    const snapshot = await buildSpaceSnapshot(transaction, localSpace);
    if (localSpace.deleted || !(await isSpaceUsed(snapshot, transaction, webEngine))) {
        // A deletion is left to the pull, which knows whether another Space remains.
        return accountSpace.deleted ? {} : adoption;
    }
    const newSpaceId = createUuid();
    await moveLocalRows(transaction, FIRST_SPACE_ID, newSpaceId);
    const { spaces = [], themes = [], ...contents } = reassignSpaceId(snapshot, newSpaceId);
    return {
        ...contents,
        // The old row must release its dataStoreId before the new row takes it.
        spaces: [...adoption.spaces, ...spaces],
        themes: [...adoption.themes, ...themes],
        replacedSpaceIds: { [FIRST_SPACE_ID]: newSpaceId },
    };
}

/**
 * Merges with `accountSpace` only if that is live and has the same name. Otherwise a used Space moves to a new id
 * with all of its data, so that its cookies never end up under another name.
 */
export function reconcileFirstLaunchSpace(accountSpace: Space): AppThunk<Promise<void>> {
    // A login that is being saved must get its row before the Space's rows move.
    return enqueueLoginTask(async (dispatch, _getState, { services: { webEngine } }) => {
        await dispatch(
            commitOrThrow('passive', (_state, _now, transaction) =>
                buildReconciliation(accountSpace, transaction, webEngine),
            ),
        );
    });
}
