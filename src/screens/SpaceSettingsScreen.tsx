import Archive from 'lucide-react-native/icons/archive';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import FileDown from 'lucide-react-native/icons/file-down';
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

const DATA_LINKS = [
    { routeName: 'Passwords', title: 'Passwords', icon: KeyRound },
    { routeName: 'SitePermissions', title: 'Site Settings', icon: SlidersHorizontal },
    { routeName: 'LinkRules', title: 'Link Rules', icon: Link },
    { routeName: 'History', title: 'History', icon: Clock },
    { routeName: 'Archive', title: 'Archive', icon: Archive },
    { routeName: 'Bookmarks', title: 'Import or Export Bookmarks', icon: Bookmark },
    { routeName: 'Import', title: 'Import from Another Browser', icon: FileDown },
] as const;

/** Everything that belongs to one Space. */
export function SpaceSettingsScreen({ navigation, route }: ScreenProps<'SpaceSettings'>): ReactNode {
    const { spaceId } = route.params;
    const dispatch = useAppDispatch();
    const space = useRouteSpace(spaceId);
    if (!space) {
        return null;
    }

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
                    {DATA_LINKS.map(({ routeName, ...rowProps }) => (
                        <ItemRow
                            key={routeName}
                            {...rowProps}
                            kind="link"
                            onPress={() => navigation.navigate(routeName, { spaceId })}
                        />
                    ))}
                    <ItemRow
                        title="Downloads"
                        icon={Download}
                        kind="link"
                        onPress={() => navigation.navigate('Downloads', { spaceId, isPrivate: false })}
                    />
                </RowGroup>
                <SpaceBrowsingRows fields={space} onChangeFields={fields => dispatch(updateSpace(spaceId, fields))} />
                <SystemAutofillRow spaceId={spaceId} />
                <RetentionRow spaceId={spaceId} />
                <DeleteSpaceRow spaceId={spaceId} spaceName={space.name} />
            </ScrollBody>
        </ScreenFrame>
    );
}
