// Launch the app again after either of these. If one fails, that launch ends on the same screen.
import { deleteRecoveryReport } from '../../storage/recovery/recoveryReport';
import { logError } from '../../utils/log';
import type { AppThunk } from '../core/types';

/** The next launch copies the readable rows into a new database. */
export function quarantineDatabase(): AppThunk<Promise<void>> {
    return (_dispatch, _getState, { services }) =>
        services.databaseQuarantine
            .quarantineDatabase()
            .catch(error => logError('Failed to quarantine the database', error));
}

export function dismissRecoveryReport(): AppThunk<Promise<void>> {
    return (_dispatch, _getState, { database }) =>
        deleteRecoveryReport(database).catch(error => logError('Failed to delete the recovery report', error));
}
