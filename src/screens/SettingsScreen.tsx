import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Globe from 'lucide-react-native/icons/globe';
import Info from 'lucide-react-native/icons/info';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { BackupRow } from '../components/backup/BackupRow';
import { ImportLinkRow } from '../components/browserImport/ImportLinkRow';
import { ChoiceRow, type Choice } from '../components/ChoiceRow';
import { ItemRow } from '../components/ItemRow';
import { RowGroup } from '../components/RowGroup';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollBody } from '../components/ScrollBody';
import { SpaceIcon } from '../components/spaces/SpaceIcon';
import { useServices } from '../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { requestDefaultBrowserRole } from '../store/links/defaultBrowser';
import { settingsChanged } from '../store/settings/settingsSlice';
import { selectDisplayedSpaces } from '../store/spaces/spaceSelectors';
import type { ScreenProps } from '../types/routes';
import type { AutoArchiveLimit } from '../types/settings';

const AUTO_ARCHIVE_CHOICES: Choice<AutoArchiveLimit>[] = [
    { value: '12h', label: 'After 12 hours' },
    { value: '24h', label: 'After 24 hours' },
    { value: '7d', label: 'After 7 days' },
    { value: 'never', label: 'Never' },
];

const PAUSED_CHOICES: Choice<AutoArchiveLimit>[] = [
    { value: 'paused', label: 'Paused until you choose again' },
    ...AUTO_ARCHIVE_CHOICES,
];

/** Leads to every setting in the app. */
export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
    const dispatch = useAppDispatch();
    const { externalApps } = useServices();
    const spaces = useAppSelector(selectDisplayedSpaces);
    const autoArchiveLimit = useAppSelector(state => state.settings.autoArchiveLimit);

    return (
        <ScreenFrame title="Settings">
            <ScrollBody>
                <RowGroup title="All Spaces">
                    <ItemRow
                        title="Appearance"
                        icon={Paintbrush}
                        kind="link"
                        onPress={() => navigation.navigate('Appearance')}
                    />
                    <ItemRow
                        title="Search Engines"
                        icon={Search}
                        kind="link"
                        onPress={() => navigation.navigate('SearchEngines')}
                    />
                    <ChoiceRow
                        title="Archive unused tabs"
                        icon={Archive}
                        choices={autoArchiveLimit === 'paused' ? PAUSED_CHOICES : AUTO_ARCHIVE_CHOICES}
                        value={autoArchiveLimit}
                        onValueChange={limit => dispatch(settingsChanged({ autoArchiveLimit: limit }))}
                    />
                    {externalApps.canBecomeDefaultBrowser && (
                        <ItemRow
                            title="Set as Default Browser"
                            icon={Globe}
                            onPress={() => dispatch(requestDefaultBrowserRole())}
                        />
                    )}
                </RowGroup>
                <RowGroup title="Your data">
                    <ItemRow
                        title="Sync"
                        icon={RefreshCw}
                        kind="link"
                        onPress={() => navigation.navigate('SyncSettings')}
                    />
                    <BackupRow />
                    <ItemRow
                        title="Restore"
                        icon={ArchiveRestore}
                        kind="link"
                        onPress={() => navigation.navigate('Restore')}
                    />
                    <ImportLinkRow />
                </RowGroup>
                <RowGroup title="Spaces" footnote="Passwords, site settings, history and bookmarks belong to a Space.">
                    {spaces.map(({ id, name }) => (
                        <ItemRow
                            key={id}
                            title={name}
                            label={`Settings for ${name}`}
                            kind="link"
                            leading={<SpaceIcon spaceId={id} />}
                            onPress={() => navigation.navigate('SpaceSettings', { spaceId: id })}
                        />
                    ))}
                </RowGroup>
                <RowGroup>
                    <ItemRow title="About Atoll" icon={Info} kind="link" onPress={() => navigation.navigate('About')} />
                </RowGroup>
            </ScrollBody>
        </ScreenFrame>
    );
}
