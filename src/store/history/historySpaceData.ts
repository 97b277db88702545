import { countHistoryEntries } from '../../storage/historyQueries';
import type { SpaceDataOwner } from '../spaces/spaceDataOwner';
import { removeHistoryEntries } from './historyThunks';

export const historySpaceData: SpaceDataOwner = {
    countItems:
        spaceId =>
        (_dispatch, _getState, { database }) =>
            countHistoryEntries(database, spaceId),
    deleteItems: spaceId => removeHistoryEntries(spaceId, { kind: 'timeRange', timeRange: 'all' }),
};
