import Archive from 'lucide-react-native/icons/archive';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import History from 'lucide-react-native/icons/history';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { selectCurrentScope } from '../../store/spaces/spaceSelectors';
import { SidebarActionBar, type BarAction } from './SidebarActionBar';

/** Leads to New Space, Settings and, outside Private Browsing, to the Space's Archive and History. */
export function SidebarFooter(): ReactNode {
    const navigation = useAppNavigation();
    const { spaceId, isPrivate } = useAppSelector(selectCurrentScope);
    const spaceActions: BarAction[] = [
        { title: 'Archive', icon: Archive, onPress: () => navigation.navigate('Archive', { spaceId }) },
        { title: 'History', icon: History, onPress: () => navigation.navigate('History', { spaceId }) },
    ];
    const appActions: BarAction[] = [
        { title: 'New Space', icon: CirclePlus, onPress: () => navigation.navigate('SpaceEditor', {}) },
        { title: 'Settings', icon: Settings, onPress: () => navigation.navigate('Settings') },
    ];
    return <SidebarActionBar actions={isPrivate ? appActions : [...spaceActions, ...appActions]} />;
}
