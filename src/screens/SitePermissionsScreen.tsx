import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMemo, useState, type ReactNode } from 'react';
import { ActionButton } from '../components/ActionButton';
import { GroupedList } from '../components/GroupedList';
import { IconAction } from '../components/IconAction';
import { ItemRow } from '../components/ItemRow';
import { ScreenFrame } from '../components/ScreenFrame';
import { SearchField } from '../components/SearchField';
import { SiteIcon } from '../components/SiteIcon';
import { StatusMessage, type StatusMessageProps } from '../components/StatusMessage';
import { useDialogs } from '../context/DialogsContext';
import { useAppSelector } from '../hooks/storeHooks';
import { useRevocationGuard } from '../hooks/useRevocationGuard';
import { useRouteSpace } from '../hooks/useRouteSpace';
import { selectSiteEntries } from '../store/permissions/permissionSelectors';
import { resetAllSiteSettings, resetSiteSettings } from '../store/permissions/siteSettingsThunks';
import { selectPagesWithGrant } from '../store/prompts/revokePermissions';
import type { ScreenProps } from '../types/routes';
import { formatCount } from '../utils/formatCount';
import { formatRequester, summarizeChoices } from '../utils/permissionLabels';
import { filterSiteEntries, type SiteEntry } from '../utils/permissionSearch';

const NO_SITES_STATUS: StatusMessageProps = {
    icon: SlidersHorizontal,
    title: 'No site settings yet',
    message:
        'A site appears here when you choose “Remember for this site”, or change its Site Settings in the page menu.',
};

const NO_MATCHES_STATUS: StatusMessageProps = {
    icon: SearchX,
    title: 'No matching sites',
    message: 'Check the spelling, or search for part of the address.',
};

/** Every site with a stored choice in one Space. */
export function SitePermissionsScreen({ navigation, route }: ScreenProps<'SitePermissions'>): ReactNode {
    const { spaceId } = route.params;
    const scope = { spaceId, isPrivate: false };
    const dialogs = useDialogs();
    const guardRevocation = useRevocationGuard();
    const space = useRouteSpace(spaceId);
    const entries = useAppSelector(state => selectSiteEntries(state, spaceId));
    const [query, setQuery] = useState('');
    const matchingEntries = useMemo(() => filterSiteEntries(entries, query), [entries, query]);
    const hasEntries = entries.length > 0;
    if (!space) {
        return null;
    }

    const confirmAndResetAll = async (): Promise<void> => {
        const isConfirmed = await dialogs.askConfirmation({
            title: `Reset ${formatCount(entries.length, 'site')} in ${space.name}?`,
            message: 'Sites will have to ask for permissions again. You stay signed in to them.',
            confirmLabel: 'Reset',
            isDestructive: true,
        });
        if (isConfirmed) {
            await guardRevocation(resetAllSiteSettings(scope), state => selectPagesWithGrant(state, scope));
        }
    };
    const renderEntry = ({ origin, choices }: SiteEntry): ReactNode => (
        <ItemRow
            title={formatRequester(origin)}
            description={summarizeChoices(choices)}
            leading={<SiteIcon spaceId={spaceId} url={origin} size={32} />}
            onPress={() => navigation.navigate('SiteSettings', { ...scope, origin })}
            trailing={
                <IconAction
                    icon={RotateCcw}
                    size={18}
                    tone="secondaryText"
                    label={`Reset ${formatRequester(origin)}`}
                    onPress={() =>
                        guardRevocation(resetSiteSettings(scope, origin), state =>
                            selectPagesWithGrant(state, scope, origin),
                        )
                    }
                />
            }
        />
    );

    return (
        <ScreenFrame
            title="Site Settings"
            subtitle={space.name}
            trailing={hasEntries && <ActionButton label="Reset All" variant="plain" onPress={confirmAndResetAll} />}>
            {hasEntries && <SearchField label="Search sites" value={query} onChangeText={setQuery} />}
            <GroupedList
                items={matchingEntries}
                keyExtractor={({ origin }) => origin}
                renderRow={renderEntry}
                ListEmptyComponent={<StatusMessage {...(hasEntries ? NO_MATCHES_STATUS : NO_SITES_STATUS)} />}
            />
        </ScreenFrame>
    );
}
