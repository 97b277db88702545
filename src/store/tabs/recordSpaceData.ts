import { countSpaceRecords } from '../../storage/recordCounts';
import type { SpaceDataOwner } from '../spaces/spaceDataOwner';

export const recordSpaceData: SpaceDataOwner = {
    tableNames: ['tabs', 'folders', 'splitGroups', 'spaceDeletions'],
    countItems(spaceId) {
        return (_dispatch, _getState, { database }) => countSpaceRecords(database, spaceId);
    },
};
