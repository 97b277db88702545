import { countHistoryEntries } from '../../storage/historyQueries';
import type { SpaceDataOwner } from '../spaces/spaceDataOwner';
import { removeHistoryEntries } from './historyThunks';

export const historySpaceData: SpaceDataOwner = {
    tableNames: ['historyEntries', 'historySnapshots', 'favicons'],
    countItems(spaceId) {
        return async (_dispatch, _getState, { database }) => ({
            historyEntryCount: await countHistoryEntries(database, spaceId),
        });
    },
    deleteItems: spaceId => removeHistoryEntries(spaceId, { kind: 'timeRange', timeRange: 'all' }),
};
