import { deleteSpaceLinkRules, readLinkRules } from '../../storage/linkRules';
import type { SpaceDataOwner } from '../spaces/spaceDataOwner';

export const linkSpaceData: SpaceDataOwner = {
    tableNames: ['linkRules'],
    countItems(spaceId) {
        return async (_dispatch, _getState, { database }) => ({
            linkRuleCount: (await readLinkRules(database)).filter(rule => rule.spaceId === spaceId).length,
        });
    },
    deleteItems(spaceId) {
        return (_dispatch, _getState, { database }) => deleteSpaceLinkRules(database, spaceId);
    },
};
