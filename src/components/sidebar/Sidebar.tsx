import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { sidebarClosed } from '../../store/browser/browserSlice';
import { selectCurrentScope, selectScopeName } from '../../store/spaces/spaceSelectors';
import { selectOpenTabIds } from '../../store/tabs/openTabSelectors';
import { selectTab } from '../../store/tabs/tabSelectors';
import { discardTab, showTab } from '../../store/tabs/tabThunks';
import { formatPageTitle, isPrivateTab } from '../../utils/tabs';
import { IconAction } from '../IconAction';
import { ItemRow } from '../ItemRow';
import { SiteIcon } from '../SiteIcon';
import { TitleBar } from '../TitleBar';
import { SidebarSurface } from './SidebarSurface';
import { SpaceStrip } from './SpaceStrip';

interface SidebarProps {
    /** The browser's controls, which sit at the bottom of the sidebar on a dual display. */
    controls?: ReactNode;
}

function TabRow({ tabId }: { tabId: string }): ReactNode {
    const dispatch = useAppDispatch();
    const tab = useAppSelector(state => selectTab(state, tabId));
    if (!tab) {
        return null;
    }
    const title = formatPageTitle(tab);
    const openTab = (): void => {
        dispatch(showTab(tabId));
        dispatch(sidebarClosed());
    };
    return (
        <ItemRow
            title={title}
            isSingleLine
            leading={<SiteIcon spaceId={tab.spaceId} isPrivate={isPrivateTab(tab)} url={tab.url} />}
            trailing={
                <IconAction icon={X} label={`Close ${title}`} size={18} onPress={() => dispatch(discardTab(tabId))} />
            }
            onPress={openTab}
        />
    );
}

/** The Space strip and the open tabs. */
export function Sidebar({ controls }: SidebarProps): ReactNode {
    const navigation = useAppNavigation();
    const name = useAppSelector(state => selectScopeName(state, selectCurrentScope(state)));
    const tabIds = useAppSelector(selectOpenTabIds);
    return (
        <SidebarSurface>
            <SpaceStrip />
            <TitleBar title={name} />
            <ItemRow icon={Plus} title="New Tab" onPress={() => navigation.navigate('NewTabSearch')} />
            <FlatList data={tabIds} keyExtractor={tabId => tabId} renderItem={({ item }) => <TabRow tabId={item} />} />
            {controls}
        </SidebarSurface>
    );
}
