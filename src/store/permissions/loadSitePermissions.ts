import { readChoicesBySpaceId } from '../../storage/permissions';
import { readUnconfirmedDeletions } from '../../storage/spaceDeletions';
import type { AppThunk } from '../core/types';
import { selectSpaces } from '../spaces/spaceSelectors';
import { choicesChanged } from './permissionsReducer';

/** Runs at launch, before any page exists. A rejection shows the launch error screen. */
export function loadSitePermissions(): AppThunk<Promise<void>> {
    return async (dispatch, getState, { database }) => {
        const liveSpaces = selectSpaces(getState()).map(({ id, dataStoreId }) => ({ spaceId: id, dataStoreId }));
        // The user can still choose to keep a Space that another device deleted.
        const restorableSpaces = await readUnconfirmedDeletions(database);
        const spaces = [...liveSpaces, ...restorableSpaces];
        const choicesBySpaceId = await readChoicesBySpaceId(
            database,
            spaces.map(({ spaceId }) => spaceId),
        );
        for (const { spaceId, dataStoreId } of spaces) {
            dispatch(choicesChanged({ dataStoreId, choicesByOrigin: choicesBySpaceId.get(spaceId) ?? new Map() }));
        }
    };
}
