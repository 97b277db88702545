import type { SpaceDataOwner } from '../spaces/spaceDataOwner';

export const historySpaceData: SpaceDataOwner = {
    countItems: () => async () => 0,
    deleteItems: () => async () => {},
};
