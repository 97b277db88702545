import { definePerStoreValue } from '../core/perStoreValue';

/**
 * The Spaces that this process is restoring. Each has a `spaceDeletions` row until it is complete, so that a launch
 * after a crash removes its rows. Until then that deletion must not run.
 */
export const getStagedSpaceIds = definePerStoreValue(() => new Set<string>());
