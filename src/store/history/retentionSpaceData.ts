import { deleteRetentionPolicy } from '../../storage/retention';
import { createSerialQueue } from '../../utils/serialQueue';
import { definePerStoreValue } from '../core/perStoreValue';
import type { SpaceDataOwner } from '../spaces/spaceDataOwner';

/** Keeps a check from writing back a policy that has been changed or deleted since it was read. */
export const getRetentionQueue = definePerStoreValue(createSerialQueue);

export const retentionSpaceData: SpaceDataOwner = {
    tableNames: ['retentionPolicies'],
    countItems: () => async () => ({}),
    deleteItems(spaceId) {
        return (dispatch, _getState, { database }) => {
            const enqueueTask = dispatch(getRetentionQueue());
            return enqueueTask(() => deleteRetentionPolicy(database, spaceId));
        };
    },
};
