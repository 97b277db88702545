import { documentStartScript } from '../../generated/documentStartScript';
import { NewerDatabaseError, prepareDatabase } from '../../storage/database';
import { MIGRATIONS } from '../../storage/migrations';
import { readLaunchRecords } from '../../storage/records';
import { readSelection, readSettings } from '../../storage/settings';
import { readUnconfirmedDeletions } from '../../storage/spaceDeletions';
import { logError } from '../../utils/log';
import { createFirstLaunchRecords } from '../../utils/records/spaces';
import type { AppThunk } from '../core/types';
import { loadSitePermissions } from '../permissions/loadSitePermissions';
import { commitChanges } from '../records/commitChanges';
import { recordsLoaded } from '../records/recordsReducer';
import { selectionLoaded, spaceShown } from '../selection/selectionSlice';
import { settingsChanged } from '../settings/settingsSlice';
import { selectCurrentSpaceId, selectSpaces } from '../spaces/spaceSelectors';
import { engineInitialized, type LaunchFailure } from '../ui/launchSlice';
import { finishSpaceDeletions } from './spaceDeletion';

function loadStoredData(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { database, services }) => {
        await prepareDatabase(database, MIGRATIONS);
        dispatch(recordsLoaded(await readLaunchRecords(database)));
        dispatch(settingsChanged(await readSettings(services.keyValueStore)));
        dispatch(selectionLoaded(await readSelection(services.keyValueStore)));
        await dispatch(loadSitePermissions());
        const isFirstLaunch = getState().records.spaces.size === 0;
        if (isFirstLaunch && !(await dispatch(commitChanges(createFirstLaunchRecords, { origin: 'passive' })))) {
            throw new Error('Failed to store the first-launch records');
        }
        dispatch(spaceShown(selectCurrentSpaceId(getState())));
    };
}

/** Resolves whether the engine can isolate Spaces on this device. */
function initializeEngine(): AppThunk<Promise<boolean>> {
    return async (dispatch, _getState, { services }) => {
        try {
            const { missingFeatures, hasSystemFindBar } = await services.webEngine.initialize(documentStartScript);
            dispatch(engineInitialized({ hasSystemFindBar }));
            return missingFeatures.length === 0;
        } catch (error) {
            logError('Failed to initialize the web engine', error);
            return false;
        }
    };
}

/** Must run before any page exists: Android cannot delete a store that this process has loaded. */
function deleteUnreferencedStores(): AppThunk<Promise<void>> {
    return async (_dispatch, getState, { database, services: { webEngine } }) => {
        const unconfirmedDeletions = await readUnconfirmedDeletions(database);
        const referencedIds = [...selectSpaces(getState()), ...unconfirmedDeletions].map(owner => owner.dataStoreId);
        for (const dataStoreId of await webEngine.listStores()) {
            if (!referencedIds.includes(dataStoreId)) {
                await webEngine.deleteStore(dataStoreId);
            }
        }
    };
}

/** Removes what an earlier process left behind. A failed step does not stop the launch; the next one retries it. */
function deleteOrphanedData(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        const logFailure = (error: unknown): void => logError('Launch cleanup failed', error);
        await dispatch(deleteUnreferencedStores()).catch(logFailure);
        await dispatch(finishSpaceDeletions()).catch(logFailure);
        await services.files.deleteTemporaryFiles().catch(logFailure);
    };
}

/** Loads the stored data and readies the engine. Resolves null on success. Cleans up only after a successful read. */
export function prepareLaunch(): AppThunk<Promise<LaunchFailure | null>> {
    return async dispatch => {
        try {
            await dispatch(loadStoredData());
        } catch (error) {
            logError('Failed to load the stored data', error);
            return error instanceof NewerDatabaseError ? 'newerData' : 'unreadableData';
        }
        if (!(await dispatch(initializeEngine()))) {
            return 'unsupportedEngine';
        }
        await dispatch(deleteOrphanedData());
        return null;
    };
}
