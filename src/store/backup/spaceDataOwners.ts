import type { AppThunk } from '../core/types';
import { historySpaceData } from '../history/historySpaceData';
import { retentionSpaceData } from '../history/retentionSpaceData';
import { linkSpaceData } from '../links/linkSpaceData';
import { loginSpaceData } from '../logins/loginSpaceData';
import { permissionSpaceData } from '../permissions/permissionSpaceData';
import type { SpaceContentCounts, SpaceDataOwner } from '../spaces/spaceDataOwner';
import { recordSpaceData } from '../tabs/recordSpaceData';

/** Everything that a Space holds outside its data store. A deletion follows this order, so secrets go first. */
export const SPACE_DATA_OWNERS: readonly SpaceDataOwner[] = [
    loginSpaceData,
    permissionSpaceData,
    linkSpaceData,
    historySpaceData,
    retentionSpaceData,
    recordSpaceData,
];

export function countSpaceContents(spaceId: string): AppThunk<Promise<SpaceContentCounts>> {
    return async dispatch => {
        const counts = await Promise.all(SPACE_DATA_OWNERS.map(owner => dispatch(owner.countItems(spaceId))));
        return Object.assign({}, ...counts);
    };
}
