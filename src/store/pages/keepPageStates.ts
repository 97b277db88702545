import { findAbsentTabIds } from '../../storage/tabIds';
import type { Space, Tab } from '../../types/records';
import { logError } from '../../utils/log';
import type { EffectContext } from '../core/effectContext';
import type { AppThunk } from '../core/types';
import { changesCommitted } from '../records/recordsReducer';
import { selectSpaces } from '../spaces/spaceSelectors';
import { applyPageSetting } from './applyPageSetting';

function deleteOrphanedStates({ id: spaceId, dataStoreId }: Space): AppThunk<Promise<void>> {
    return async (_dispatch, _getState, { database, services: { webEngine } }) => {
        const tabIds = await webEngine.listPageStates(dataStoreId);
        if (tabIds.length > 0) {
            await webEngine.deletePageStates(dataStoreId, await findAbsentTabIds(database, spaceId, tabIds));
        }
    };
}

/**
 * Has the engine keep each tab's back/forward list and scroll position, under the tab's id, until the tab is deleted
 * or moves to another Space. The launch repeats an erasure that a kill interrupted.
 */
export function keepPageStates(context: EffectContext): void {
    const { dispatch, getState, onAction, services } = context;
    let previousTabs = getState().records.tabs;

    function eraseStates(): void {
        for (const space of selectSpaces(getState())) {
            dispatch(deleteOrphanedStates(space)).catch(error => logError('Failed to erase saved page states', error));
        }
    }

    /** An archived tab is not in memory, and only sync can move one. */
    function mayHaveLeftSpace({ id, spaceId, deleted }: Tab, isFromSync: boolean): boolean {
        const previousTab = previousTabs.get(id);
        return deleted || (previousTab ? previousTab.spaceId !== spaceId : isFromSync);
    }

    applyPageSetting(
        context,
        (_state, { isPrivate, tabId }) => (isPrivate ? null : tabId),
        (pageId, stateId) => services.webEngine.setPageStateId(pageId, stateId),
    );
    onAction(changesCommitted, ({ changes, origin }) => {
        if (changes.tabs?.some(tab => mayHaveLeftSpace(tab, origin === 'sync'))) {
            eraseStates();
        }
        previousTabs = getState().records.tabs;
    });
    eraseStates();
}
