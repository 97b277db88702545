import type { SpaceDataOwner } from '../spaces/spaceDataOwner';

export const permissionSpaceData: SpaceDataOwner = {
    countItems: () => async () => 0,
    deleteItems: () => async () => {},
};
