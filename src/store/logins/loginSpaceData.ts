import type { SpaceDataOwner } from '../spaces/spaceDataOwner';

export const loginSpaceData: SpaceDataOwner = {
    countItems: () => async () => 0,
    deleteItems: () => async () => {},
};
