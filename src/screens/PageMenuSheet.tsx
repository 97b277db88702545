import Download from 'lucide-react-native/icons/download';
import History from 'lucide-react-native/icons/history';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import type { ReactNode } from 'react';
import { IconAction } from '../components/IconAction';
import { ItemRow } from '../components/ItemRow';
import { ActionGrid, type GridAction } from '../components/pageTools/ActionGrid';
import { PageToolGrid } from '../components/pageTools/PageToolGrid';
import { TabActions } from '../components/pageTools/TabActions';
import { RowGroup } from '../components/RowGroup';
import { ScrollBody } from '../components/ScrollBody';
import { SheetFrame } from '../components/SheetFrame';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { selectCurrentPage } from '../store/pages/pageSelectors';
import { privateBrowsingShown } from '../store/selection/privateTabsSlice';
import { selectCurrentScope, selectScopeName } from '../store/spaces/spaceSelectors';
import type { ScreenProps } from '../types/routes';
import { formatPageTitle } from '../utils/records/tabs';
import { formatHost } from '../utils/url/url';

/** The toolbar's menu: the current page's tools, if there is a page, and shortcuts to the rest of the app. */
export function PageMenuSheet({ navigation }: ScreenProps<'PageMenu'>): ReactNode {
    const dispatch = useAppDispatch();
    const page = useAppSelector(selectCurrentPage);
    const { spaceId, isPrivate } = useAppSelector(selectCurrentScope);
    const scopeName = useAppSelector(state => selectScopeName(state, { spaceId, isPrivate }));

    const openSettings = (): void => navigation.replace('Settings');
    const openNewTab = (): void => navigation.replace('NewTabSearch');
    const openPrivateTab = (): void => {
        dispatch(privateBrowsingShown());
        openNewTab();
    };
    const privateTabShortcut: GridAction = { title: 'New Private Tab', icon: VenetianMask, onPress: openPrivateTab };
    const downloadsShortcut: GridAction = {
        title: 'Downloads',
        icon: Download,
        onPress: () => navigation.replace('Downloads', { spaceId, isPrivate }),
    };
    const shortcuts: GridAction[] = isPrivate
        ? [privateTabShortcut, downloadsShortcut]
        : [
              privateTabShortcut,
              { title: 'History', icon: History, onPress: () => navigation.replace('History', { spaceId }) },
              downloadsShortcut,
              { title: 'Passwords', icon: KeyRound, onPress: () => navigation.replace('Passwords', { spaceId }) },
          ];
    // With the page's tools and the tab's actions, the menu fits a small phone only if the shortcuts take one line.
    const headerActions = page && (
        <>
            {!isPrivate && <IconAction icon={Plus} label="New Tab" tone="secondaryText" onPress={openNewTab} />}
            <IconAction icon={Settings} label="Settings" tone="secondaryText" onPress={openSettings} />
        </>
    );

    return (
        <SheetFrame
            title={page?.failure ? formatHost(page.failure.url) : page ? formatPageTitle(page) : 'Menu'}
            subtitle={scopeName}
            trailing={headerActions}
            onClose={navigation.goBack}>
            <ScrollBody>
                {page && <PageToolGrid key={page.id} page={page} />}
                <TabActions />
                {page && !isPrivate ? (
                    <ActionGrid actions={shortcuts} />
                ) : (
                    <RowGroup>
                        {!isPrivate && <ItemRow icon={Plus} title="New Tab" onPress={openNewTab} />}
                        {shortcuts.map(shortcut => (
                            <ItemRow key={shortcut.title} {...shortcut} />
                        ))}
                        {!page && <ItemRow icon={Settings} title="Settings" onPress={openSettings} />}
                    </RowGroup>
                )}
            </ScrollBody>
        </SheetFrame>
    );
}
