import { documentStartScript } from '../../generated/documentStartScript';
import { NewerDatabaseError } from '../../storage/database';
import { readLaunchRecords } from '../../storage/records';
import { isDatabaseDamaged, openDatabase } from '../../storage/recovery/openDatabase';
import { readRecoveryReport } from '../../storage/recovery/recoveryReport';
import { hasStoredItems, readSelection, readSettings } from '../../storage/settings';
import { readUnconfirmedDeletions } from '../../storage/spaceDeletions';
import { logError } from '../../utils/log';
import { createFirstLaunchRecords } from '../../utils/records/spaces';
import type { AppThunk } from '../core/types';
import { noticeShown } from '../notice/noticeSlice';
import { loadSitePermissions } from '../permissions/loadSitePermissions';
import { commitChanges } from '../records/commitChanges';
import { recordsLoaded } from '../records/recordsReducer';
import { selectionLoaded, spaceShown } from '../selection/selectionSlice';
import { settingsChanged } from '../settings/settingsSlice';
import { selectCurrentSpaceId, selectSpaces } from '../spaces/spaceSelectors';
import { engineInitialized, recoveryReportLoaded, type LaunchStatus } from '../ui/launchSlice';
import { recoverLostSpaces } from './recoverSpaces';
import { finishSpaceDeletions } from './spaceDeletion';

const AUTO_ARCHIVE_PAUSED_MESSAGE =
    "Atoll couldn't read your settings. It won't archive unused tabs until you choose a time in Settings.";

function loadStoredData(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { database, services }) => {
        await openDatabase(database, services);
        dispatch(recordsLoaded(await readLaunchRecords(database)));
        dispatch(settingsChanged(await readSettings(services.keyValueStore)));
        dispatch(selectionLoaded(await readSelection(services.keyValueStore)));
    };
}

/** Sets `isEngineInitialized` if the engine can isolate Spaces on this device. */
function initializeEngine(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { services }) => {
        if (getState().launch.isEngineInitialized) {
            return;
        }
        try {
            const { missingFeatures, ...capabilities } = await services.webEngine.initialize(documentStartScript);
            if (missingFeatures.length === 0) {
                dispatch(engineInitialized(capabilities));
            }
        } catch (error) {
            logError('Failed to initialize the web engine', error);
        }
    };
}

function prepareFirstLaunch(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        if (!(await hasStoredItems(services.keyValueStore))) {
            await services.secretStoreMaintenance.markNewInstallation();
        }
        if (!(await dispatch(commitChanges(createFirstLaunchRecords, { origin: 'passive' })))) {
            throw new Error('Failed to store the first-launch records');
        }
    };
}

/** Needs the engine: a database with no Space is a first launch only if there is no data store either. */
function prepareSpaces(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { database }) => {
        await dispatch(recoverLostSpaces());
        if (getState().records.spaces.size === 0) {
            await dispatch(prepareFirstLaunch());
        }
        await dispatch(loadSitePermissions());
        dispatch(spaceShown(selectCurrentSpaceId(getState())));
        dispatch(recoveryReportLoaded(await readRecoveryReport(database)));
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

function runLaunchSteps(): AppThunk<Promise<LaunchStatus>> {
    return async (dispatch, getState) => {
        // The engine starts on a native thread while the data loads. A retry must not find it still starting.
        const engineInitialization = dispatch(initializeEngine());
        await dispatch(loadStoredData()).finally(() => engineInitialization);
        if (!getState().launch.isEngineInitialized) {
            return 'unsupportedEngine';
        }
        await dispatch(prepareSpaces());
        if (getState().launch.recoveryReport) {
            return 'recovered';
        }
        await dispatch(deleteOrphanedData());
        if (getState().settings.autoArchiveLimit === 'paused') {
            dispatch(noticeShown({ message: AUTO_ARCHIVE_PAUSED_MESSAGE }));
        }
        return 'ready';
    };
}

/** Loads the stored data and readies the engine. Cleans up only after a successful read. */
export function prepareLaunch(): AppThunk<Promise<LaunchStatus>> {
    return async (dispatch, _getState, { database }) => {
        try {
            return await dispatch(runLaunchSteps());
        } catch (error) {
            logError('Failed to load the stored data', error);
            if (error instanceof NewerDatabaseError) {
                return 'newerData';
            }
            return (await isDatabaseDamaged(database)) ? 'damagedData' : 'unreadableData';
        }
    };
}
