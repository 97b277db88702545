import type { ChangeSet } from '../../types/records';
import type { EffectContext } from '../core/effectContext';
import type { RootState } from '../core/types';
import { commitChanges } from '../records/commitChanges';
import { selectActiveIndex, selectCurrentSplitGroup } from './splitGroupSelectors';

/** Stores which page of the current group owns the address bar, so that the group reopens on that page. */
export function recordActiveIndex({ dispatch, getState, onStateChange }: EffectContext): void {
    const storeActiveIndex = (): void => {
        const currentGroup = selectCurrentSplitGroup(getState());
        const activeIndex = selectActiveIndex(getState());
        if (!currentGroup || currentGroup.activeIndex === activeIndex) {
            return;
        }
        const buildChanges = ({ records }: RootState): ChangeSet => {
            const group = records.splitGroups.get(currentGroup.id);
            return group ? { splitGroups: [{ ...group, activeIndex }] } : {};
        };
        dispatch(commitChanges(buildChanges, { origin: 'passive' }));
    };
    onStateChange(selectActiveIndex, storeActiveIndex);
    onStateChange(selectCurrentSplitGroup, storeActiveIndex);
}
