import Columns2 from 'lucide-react-native/icons/columns-2';
import { useState, type ReactNode } from 'react';
import { GroupedList } from '../components/GroupedList';
import { ItemRow } from '../components/ItemRow';
import { SheetFrame } from '../components/SheetFrame';
import { SiteIcon } from '../components/SiteIcon';
import { StatusMessage } from '../components/StatusMessage';
import { useAppSelector, useAppStore } from '../hooks/storeHooks';
import { selectOpenTabIds } from '../store/browsing/openTabSelectors';
import { showTab } from '../store/browsing/tabThunks';
import type { RootState } from '../store/core/types';
import { groupIntoSplitView } from '../store/splitGroups/splitGroupThunks';
import { selectTab, selectVisibleTabIds } from '../store/tabs/tabSelectors';
import type { ScreenProps } from '../types/routes';
import { formatPageTitle } from '../utils/records/tabs';
import { formatHost } from '../utils/url/url';

interface CandidateRowProps {
    tabId: string;
    onPress: () => unknown;
}

function selectCandidateTabIds(state: RootState): string[] {
    const visibleTabIds = selectVisibleTabIds(state);
    return selectOpenTabIds(state).filter(tabId => !visibleTabIds.includes(tabId));
}

function CandidateRow({ tabId, onPress }: CandidateRowProps): ReactNode {
    const tab = useAppSelector(state => selectTab(state, tabId));
    return (
        tab && (
            <ItemRow
                title={formatPageTitle(tab)}
                description={formatHost(tab.url)}
                label={`Add ${formatPageTitle(tab)}`}
                isSingleLine
                leading={<SiteIcon spaceId={tab.spaceId} url={tab.url} />}
                onPress={onPress}
            />
        )
    );
}

/** Lists the Space's other open tabs, and adds the chosen one to the page or group on screen. */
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
