import type { Database } from '../../storage/database';
import { readSpaceIdOfStore } from '../../storage/records';
import { logError } from '../../utils/log';
import { createSerialQueue } from '../../utils/serialQueue';
import { definePerStoreValue } from '../core/perStoreValue';
import type { AppThunk } from '../core/types';

/** Orders visits, favicons and deletions, so that a deletion covers everything that was requested before it. */
export const getHistoryQueue = definePerStoreValue(createSerialQueue);

/**
 * Queues a write on behalf of a page. The Space is looked up from the page's data store inside the transaction,
 * because by then it may have been deleted, in which case nothing is written.
 */
export function writeForDataStore(
    dataStoreId: string,
    writeRows: (transaction: Database, spaceId: string) => Promise<void>,
): AppThunk<Promise<void>> {
    return (dispatch, _getState, { database }) => {
        const writeToSpace = async (transaction: Database): Promise<void> => {
            const spaceId = await readSpaceIdOfStore(transaction, dataStoreId);
            if (spaceId) {
                await writeRows(transaction, spaceId);
            }
        };
        const enqueueTask = dispatch(getHistoryQueue());
        return enqueueTask(() => database.transaction().execute(writeToSpace)).catch(error =>
            logError(`Failed to write history for dataStoreId=${dataStoreId}`, error),
        );
    };
}
