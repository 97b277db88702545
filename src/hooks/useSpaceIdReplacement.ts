import { useEffect, useEffectEvent } from 'react';
import type { ReplacedSpaceIds } from '../store/spaces/replacedSpaceIds';
import { useAppStore } from './storeHooks';

/** Calls `onReplacement` when sync gives a Space a new id, before anything renders with the old one. */
export function useSpaceIdReplacement(onReplacement: (replacedSpaceIds: ReplacedSpaceIds) => void): void {
    const store = useAppStore();
    const handleReplacement = useEffectEvent(onReplacement);
    useEffect(() => {
        let { replacedSpaceIds } = store.getState();
        return store.subscribe(() => {
            if (replacedSpaceIds !== store.getState().replacedSpaceIds) {
                replacedSpaceIds = store.getState().replacedSpaceIds;
                handleReplacement(replacedSpaceIds);
            }
        });
    }, [store]);
}
