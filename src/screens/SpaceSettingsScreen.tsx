import Archive from 'lucide-react-native/icons/archive';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Download from 'lucide-react-native/icons/download';
import FileDown from 'lucide-react-native/icons/file-down';
import History from 'lucide-react-native/icons/history';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import Palette from 'lucide-react-native/icons/palette';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode } from 'react';
import { RetentionRow } from '../components/history/RetentionRow';
import { ItemRow } from '../components/ItemRow';
import { RowGroup } from '../components/RowGroup';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollBody } from '../components/ScrollBody';
import { DeleteSpaceRow } from '../components/spaces/DeleteSpaceRow';
import { SpaceBrowsingRows } from '../components/spaces/SpaceBrowsingRows';
import { SpaceIcon } from '../components/spaces/SpaceIcon';
import { SystemAutofillRow } from '../components/spaces/SystemAutofillRow';
import { useAppDispatch } from '../hooks/storeHooks';
import { useRouteSpace } from '../hooks/useRouteSpace';
import { updateSpace } from '../store/spaces/spaceThunks';
import type { ScreenProps } from '../types/routes';

const LINK_ROWS = {
    Passwords: { title: 'Passwords', icon: KeyRound },
    History: { title: 'History', icon: History },
    Archive: { title: 'Archive', icon: Archive },
    SitePermissions: { title: 'Site Settings', icon: SlidersHorizontal },
    LinkRules: { title: 'Link Rules', icon: Link },
    Import: { title: 'Import from Another Browser', icon: FileDown },
    Bookmarks: { title: 'Import or Export Bookmarks', icon: Bookmark },
};

/** Everything that belongs to one Space. */
export function SpaceSettingsScreen({ navigation, route }: ScreenProps<'SpaceSettings'>): ReactNode {
    const { spaceId } = route.params;
    const dispatch = useAppDispatch();
    const space = useRouteSpace(spaceId);
    if (!space) {
        return null;
    }

    const renderLink = (routeName: keyof typeof LINK_ROWS): ReactNode => (
        <ItemRow {...LINK_ROWS[routeName]} kind="link" onPress={() => navigation.navigate(routeName, { spaceId })} />
    );
    return (
        <ScreenFrame title="Space Settings">
            <ScrollBody>
                <RowGroup>
                    <ItemRow
                        title={space.name}
                        label="Edit Space"
                        description="Edit name and icon"
                        kind="link"
                        leading={<SpaceIcon spaceId={spaceId} size={52} />}
                        onPress={() => navigation.navigate('SpaceEditor', { spaceId })}
                    />
                    <ItemRow
                        title="Theme Studio"
                        icon={Palette}
                        kind="link"
                        onPress={() => navigation.navigate('ThemeStudio', { spaceId })}
                    />
                </RowGroup>
                <RowGroup title="Kept in this Space">
                    {renderLink('Passwords')}
                    {renderLink('History')}
                    {renderLink('Archive')}
                    <ItemRow
                        title="Downloads"
                        icon={Download}
                        kind="link"
                        onPress={() => navigation.navigate('Downloads', { spaceId, isPrivate: false })}
                    />
                </RowGroup>
                <RetentionRow spaceId={spaceId} />
                <SpaceBrowsingRows fields={space} onChangeFields={fields => dispatch(updateSpace(spaceId, fields))}>
                    {renderLink('SitePermissions')}
                    {renderLink('LinkRules')}
                </SpaceBrowsingRows>
                <SystemAutofillRow spaceId={spaceId} />
                <RowGroup title="Import and export">
                    {renderLink('Import')}
                    {renderLink('Bookmarks')}
                </RowGroup>
                <DeleteSpaceRow spaceId={spaceId} spaceName={space.name} />
            </ScrollBody>
        </ScreenFrame>
    );
}
