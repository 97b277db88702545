import type { ChangeSet, Tab } from '../../types/records';
import { findExpiredTabs } from '../../utils/records/archiveRules';
import { toArchivedTab } from '../../utils/records/tabs';
import type { EffectContext } from '../core/effectContext';
import type { AppThunk, RootState } from '../core/types';
import { selectBusyTabIds } from '../pages/pageSelectors';
import { commitChanges } from '../records/commitChanges';
import { selectCurrentSpaceId } from '../spaces/spaceSelectors';
import { selectVisibleTabIds } from '../tabs/tabSelectors';
import { sidebarOpened } from '../ui/browserSlice';

function selectExpiredTabs(state: RootState, now: number): Tab[] {
    const exemptTabIds = [...selectVisibleTabIds(state), ...selectBusyTabIds(state)];
    return findExpiredTabs(state.records, state.settings.autoArchiveLimit, exemptTabIds, now);
}

function buildAutoArchiveChanges(state: RootState, now: number): ChangeSet {
    return { tabs: selectExpiredTabs(state, now).map(tab => ({ ...toArchivedTab(tab, now), isAutoArchived: true })) };
}

/** The commit is passive, because a tab that is idle on this device may be in use on another. */
export function archiveExpiredTabs(): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        if (selectExpiredTabs(getState(), Date.now()).length > 0) {
            await dispatch(commitChanges(buildAutoArchiveChanges, { origin: 'passive' }));
        }
    };
}

/** Archives expired tabs at launch, on foreground, on a Space switch, and when the sliding or the docked sidebar opens. */
export function autoArchiveTabs({ dispatch, onAction, onForeground, onStateChange }: EffectContext): void {
    const runCheck = (): Promise<void> => dispatch(archiveExpiredTabs());
    runCheck();
    onForeground(runCheck);
    onAction(sidebarOpened, runCheck);
    onStateChange(selectCurrentSpaceId, runCheck);
    onStateChange(
        state => state.settings.isSidebarCollapsed,
        isSidebarCollapsed => !isSidebarCollapsed && runCheck(),
    );
}
