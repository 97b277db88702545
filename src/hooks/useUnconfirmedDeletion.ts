import { useState } from 'react';
import type { UnconfirmedSpaceDeletion } from '../types/sync';
import { useAppSelector } from './storeHooks';

interface UnconfirmedDeletion {
    deletion: UnconfirmedSpaceDeletion | undefined;
    postponeDeletion(spaceId: string): void;
}

/** The first deletion of a Space on another device that the user has neither answered nor postponed. */
export function useUnconfirmedDeletion(): UnconfirmedDeletion {
    const [postponedSpaceIds, setPostponedSpaceIds] = useState<string[]>([]);
    const deletion = useAppSelector(state =>
        state.sync.unconfirmedDeletions.find(({ spaceId }) => !postponedSpaceIds.includes(spaceId)),
    );
    return { deletion, postponeDeletion: spaceId => setPostponedSpaceIds([...postponedSpaceIds, spaceId]) };
}
