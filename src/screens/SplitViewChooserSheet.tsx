import Columns2 from 'lucide-react-native/icons/columns-2';
import { useState, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { GroupedList } from '../components/GroupedList';
import { IconBadge } from '../components/IconBadge';
import { ItemRow } from '../components/ItemRow';
import { SheetFrame } from '../components/SheetFrame';
import { SiteIcon } from '../components/SiteIcon';
import { StatusMessage } from '../components/StatusMessage';
import { useAppSelector, useAppStore } from '../hooks/storeHooks';
import { selectOpenTabIds } from '../store/browsing/openTabSelectors';
import { showTab } from '../store/browsing/tabThunks';
import type { RootState } from '../store/core/types';
import { selectGroupTabs } from '../store/sidebar/sidebarSelectors';
import { groupIntoSplitView } from '../store/splitGroups/splitGroupThunks';
import { selectVisibleTabIds } from '../store/tabs/tabSelectors';
import type { ScreenProps } from '../types/routes';
import { formatPageTitle } from '../utils/records/tabs';
import { formatHost } from '../utils/url/url';

interface CandidateRowProps {
    tabId: string;
    onPress: () => unknown;
}

/** The first tab of a Split View group stands for the group. */
function selectCandidateTabIds(state: RootState): string[] {
    const visibleTabIds = selectVisibleTabIds(state);
    const tabIds = selectOpenTabIds(state).filter(tabId => !visibleTabIds.includes(tabId));
    return [...new Set(tabIds.map(tabId => selectGroupTabs(state, tabId)[0].id))];
}

function CandidateRow({ tabId, onPress }: CandidateRowProps): ReactNode {
    const tabs = useAppSelector(state => selectGroupTabs(state, tabId), shallowEqual);
    if (tabs.length === 0) {
        return null;
    }
    const [{ spaceId, url }] = tabs;
    const titles = tabs.map(formatPageTitle);
    const isGroup = tabs.length > 1;
    return (
        <ItemRow
            title={titles.join(' | ')}
            description={isGroup ? `In Split View: adds ${tabs.length} pages together` : formatHost(url)}
            label={`Add ${titles.join(', ')}`}
            isSingleLine
            leading={isGroup ? <IconBadge icon={Columns2} /> : <SiteIcon spaceId={spaceId} url={url} />}
            onPress={onPress}
        />
    );
}

/** Lists the Space's other open tabs and groups, and adds the chosen one to the page or group on screen. */
export function SplitViewChooserSheet({ navigation }: ScreenProps<'SplitViewChooser'>): ReactNode {
    const { dispatch, getState } = useAppStore();
    // Read once, so that the list does not change while the sheet fades out.
    const [tabIds] = useState(() => selectCandidateTabIds(getState()));

    const addTab = async (tabId: string): Promise<void> => {
        navigation.popToTop();
        if (await dispatch(groupIntoSplitView([...selectVisibleTabIds(getState()), tabId]))) {
            dispatch(showTab(tabId));
        }
    };

    return (
        <SheetFrame title="Add to Split View" subtitle="Choose an open tab" onClose={navigation.goBack}>
            <GroupedList
                items={tabIds}
                keyExtractor={tabId => tabId}
                ListEmptyComponent={
                    <StatusMessage
                        icon={Columns2}
                        title="No other open tabs"
                        message="Open another page in this Space, then add it here."
                    />
                }
                renderRow={tabId => <CandidateRow tabId={tabId} onPress={() => addTab(tabId)} />}
            />
        </SheetFrame>
    );
}
