import Bookmark from 'lucide-react-native/icons/bookmark';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { shallowEqual } from 'react-redux';
import type { MenuItem } from '../../context/DialogsContext';
import type { AppThunk } from '../../store/core/types';
import { selectTabIdsWithPage } from '../../store/pages/pageSelectors';
import { closeRow, openRow } from '../../store/sidebar/rowThunks';
import { replaceSavedUrl, returnToSavedUrl } from '../../store/sidebar/savedPageThunks';
import { selectRowTabs } from '../../store/sidebar/sidebarSelectors';
import { selectVisibleTabIds } from '../../store/tabs/tabSelectors';
import type { BrowserTab } from '../../types/pages';
import { formatPageTitle, hasLeftSavedUrl, isPrivateTab, isSavedTab } from '../../utils/records/tabs';
import { useAppDispatch, useAppSelector } from '../storeHooks';

interface TabRowContent {
    tabs: BrowserTab[];
    title: string;
    /** The accessibility label. */
    label: string;
    isCurrent: boolean;
    openTab: () => void;
    /** Null for a saved page that is not open. */
    closeAction: MenuItem | null;
    /** Empty unless the row is a saved page that has navigated away. */
    savedUrlActions: MenuItem[];
}

export function listSavedUrlActions(dispatch: (thunk: AppThunk<unknown>) => unknown, tab: BrowserTab): MenuItem[] {
    if (!hasLeftSavedUrl(tab)) {
        return [];
    }
    return [
        { label: 'Back to saved page', icon: Undo2, onPress: () => dispatch(returnToSavedUrl(tab.id)) },
        { label: 'Save current page instead', icon: Bookmark, onPress: () => dispatch(replaceSavedUrl(tab.id)) },
    ];
}

/** Ignores `lastVisitedAt`, so that a visit does not render the row again. */
function areTabsEquivalent(first: BrowserTab[], second: BrowserTab[]): boolean {
    const isEquivalent = (tab: BrowserTab, index: number): boolean =>
        tab === second[index] || shallowEqual({ ...tab, lastVisitedAt: 0 }, { ...second[index], lastVisitedAt: 0 });
    return first.length === second.length && first.every(isEquivalent);
}

/** What the row or tile of a tab or Split View group shows and does. Null once the tab is gone. */
export function useTabRow(tabId: string): TabRowContent | null {
    const dispatch = useAppDispatch();
    const tabs = useAppSelector(state => selectRowTabs(state, tabId), areTabsEquivalent);
    const isCurrent = useAppSelector(state => selectVisibleTabIds(state).includes(tabId));
    const isOpen = useAppSelector(state =>
        tabs.some(tab => !isSavedTab(tab) || selectTabIdsWithPage(state).includes(tab.id)),
    );
    if (tabs.length === 0) {
        return null;
    }
    const titles = tabs.map(formatPageTitle);
    const label = tabs.length > 1 ? `Split View: ${titles.join(', ')}` : titles[0];
    const closeVerb = tabs.some(isPrivateTab) || tabs.some(isSavedTab) ? 'Close' : 'Archive';
    return {
        tabs,
        title: titles.join(' | '),
        label,
        isCurrent,
        openTab: () => dispatch(openRow(tabId)),
        closeAction: isOpen ? { label: `${closeVerb} ${label}`, onPress: () => dispatch(closeRow(tabId)) } : null,
        savedUrlActions: tabs.length === 1 ? listSavedUrlActions(dispatch, tabs[0]) : [],
    };
}
