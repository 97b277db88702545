import { readSpaceRecords } from '../../storage/records';
import type { SpaceDataOwner } from '../spaces/spaceDataOwner';

export const recordSpaceData: SpaceDataOwner = {
    tableNames: ['tabs', 'folders', 'splitGroups', 'spaceDeletions'],
    countItems(spaceId) {
        return async (_dispatch, _getState, { database }) => {
            const tabs = await readSpaceRecords(database, 'tabs', spaceId);
            const folders = await readSpaceRecords(database, 'folders', spaceId);
            return {
                tabCount: tabs.filter(({ state }) => state === 'today').length,
                savedPageCount: tabs.filter(({ state }) => state === 'pinned').length,
                archivedTabCount: tabs.filter(({ state }) => state === 'archived').length,
                folderCount: folders.length,
            };
        };
    },
};
