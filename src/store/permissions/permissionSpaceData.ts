import { deleteSpaceChoices, readSpaceChoices } from '../../storage/permissions';
import { readSpaceDeletions } from '../../storage/spaceDeletions';
import { listStoredChoices } from '../../utils/permissions';
import type { SpaceDataOwner } from '../spaces/spaceDataOwner';
import { choicesRemoved } from './permissionsReducer';

export const permissionSpaceData: SpaceDataOwner = {
    tableNames: ['sitePermissions'],
    countItems(spaceId) {
        return async (_dispatch, _getState, { database }) => {
            const choicesByOrigin = await readSpaceChoices(database, spaceId);
            return { permissionCount: [...choicesByOrigin.values()].flatMap(listStoredChoices).length };
        };
    },
    deleteItems(spaceId) {
        return async (dispatch, _getState, { database }) => {
            await deleteSpaceChoices(database, spaceId);
            const deletion = (await readSpaceDeletions(database)).find(candidate => candidate.spaceId === spaceId);
            if (deletion) {
                dispatch(choicesRemoved(deletion.dataStoreId));
            }
        };
    },
};
