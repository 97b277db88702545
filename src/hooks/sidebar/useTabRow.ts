import Bookmark from 'lucide-react-native/icons/bookmark';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { shallowEqual } from 'react-redux';
import type { MenuItem } from '../../context/DialogsContext';
import { selectHasLeftSavedUrl } from '../../store/browsing/shownPageSelectors';
import type { AppThunk } from '../../store/core/types';
import { selectTabIdsWithPage } from '../../store/pages/pageSelectors';
import { closeTappedRow, openRow } from '../../store/sidebar/rowThunks';
import { replaceSavedUrl, returnToSavedUrl } from '../../store/sidebar/savedPageThunks';
import { selectGroupTabs } from '../../store/sidebar/sidebarSelectors';
import { selectVisibleTabIds } from '../../store/tabs/tabSelectors';
import type { BrowserTab } from '../../types/pages';
import { formatPageTitle, isPrivateTab, isSavedTab } from '../../utils/records/tabs';
import { usePeekControls } from '../browser/usePeekControls';
import { useAppDispatch, useAppSelector } from '../storeHooks';

interface TabRowContent {
    tabs: BrowserTab[];
    title: string;
    /** The accessibility label. */
    label: string;
    isCurrent: boolean;
    /** True for a saved page that opens with other pages in Split View. */
    opensGroup: boolean;
    openTab: () => void;
    /** Null for a saved page that is not open. */
    closeAction: MenuItem | null;
    /** Empty unless the row is a saved page that has navigated away. */
    savedUrlActions: MenuItem[];
}

/** The actions for a saved page that has navigated away. */
export function listSavedUrlActions(dispatch: (thunk: AppThunk<unknown>) => unknown, tabId: string): MenuItem[] {
    return [
        { label: 'Back to saved page', icon: Undo2, onPress: () => dispatch(returnToSavedUrl(tabId)) },
        { label: 'Save current page instead', icon: Bookmark, onPress: () => dispatch(replaceSavedUrl(tabId)) },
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
    const peek = usePeekControls();
    const groupTabs = useAppSelector(state => selectGroupTabs(state, tabId), areTabsEquivalent);
    const isCurrent = useAppSelector(state => selectVisibleTabIds(state).includes(tabId));
    const tab = groupTabs.find(({ id }) => id === tabId);
    const isSaved = tab !== undefined && isSavedTab(tab);
    const isOpen = useAppSelector(state => !isSaved || selectTabIdsWithPage(state).includes(tabId));
    const hasLeftSavedUrl = useAppSelector(state => isSaved && selectHasLeftSavedUrl(state, tabId));
    if (!tab) {
        return null;
    }
    const tabs = isSaved ? [tab] : groupTabs;
    const titles = tabs.map(formatPageTitle);
    const label = tabs.length > 1 ? `Split View: ${titles.join(', ')}` : titles[0];
    const closeVerb = isSaved || isPrivateTab(tab) ? 'Close' : 'Archive';
    const closeRow = (): unknown => peek.requestTabsClose([tabId], () => dispatch(closeTappedRow(tabId)));
    return {
        tabs,
        title: titles.join(' | '),
        label,
        isCurrent,
        opensGroup: isSaved && groupTabs.length > 1,
        openTab: () => dispatch(openRow(tabId)),
        closeAction: isOpen ? { label: `${closeVerb} ${label}`, onPress: closeRow } : null,
        savedUrlActions: hasLeftSavedUrl ? listSavedUrlActions(dispatch, tabId) : [],
    };
}
