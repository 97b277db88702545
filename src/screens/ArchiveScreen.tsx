import Archive from 'lucide-react-native/icons/archive';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { ActionButton } from '../components/ActionButton';
import { ArchiveRow } from '../components/archive/ArchiveRow';
import { DateGroupedList } from '../components/DateGroupedList';
import { ScreenFrame } from '../components/ScreenFrame';
import { SearchField } from '../components/SearchField';
import { useDialogs } from '../context/DialogsContext';
import { useAppDispatch } from '../hooks/storeHooks';
import { useArchiveEntries } from '../hooks/useArchiveEntries';
import { useRouteSpace } from '../hooks/useRouteSpace';
import { clearArchive } from '../store/archive/archiveThunks';
import type { ArchiveEntry } from '../types/archive';
import type { ScreenProps } from '../types/routes';

const EMPTY_ARCHIVE_MESSAGE = {
    icon: Archive,
    title: 'Nothing archived',
    message: 'Tabs you finish with in this Space are kept here. Choose in Settings when unused tabs are archived.',
};
const NO_MATCH_MESSAGE = { icon: SearchX, title: 'No matching tabs', message: 'Try fewer or different words.' };

const getEntryKey = (entry: ArchiveEntry): string => entry.id;
const getEntryTime = (entry: ArchiveEntry): number => entry.archivedAt;

/** One Space's archived tabs, by the day they were archived. */
export function ArchiveScreen({ route }: ScreenProps<'Archive'>): ReactNode {
    const { spaceId } = route.params;
    const dispatch = useAppDispatch();
    const dialogs = useDialogs();
    const space = useRouteSpace(spaceId);
    const [query, setQuery] = useState('');
    const entries = useArchiveEntries(spaceId, query);
    if (!space) {
        return null;
    }
    const isSearching = query.trim() !== '';

    const askToClear = async (): Promise<void> => {
        const isConfirmed = await dialogs.askConfirmation({
            title: `Clear the Archive of ${space.name}?`,
            message: "Every archived tab in this Space is deleted. This can't be undone. History isn't affected.",
            confirmLabel: 'Clear Archive',
            isDestructive: true,
        });
        if (isConfirmed) {
            await dispatch(clearArchive(spaceId));
        }
    };

    return (
        <ScreenFrame
            title="Archive"
            subtitle={space.name}
            trailing={
                // During a search, Clear could be mistaken for deleting only the matches.
                <ActionButton
                    label="Clear…"
                    variant="plain"
                    isDisabled={isSearching || entries.items.length === 0}
                    onPress={askToClear}
                />
            }>
            <SearchField label="Search the Archive" value={query} onChangeText={setQuery} />
            <DateGroupedList
                query={entries}
                getKey={getEntryKey}
                getTime={getEntryTime}
                renderRow={entry => <ArchiveRow spaceId={spaceId} entry={entry} />}
                emptyMessage={isSearching ? NO_MATCH_MESSAGE : EMPTY_ARCHIVE_MESSAGE}
                failureTitle="Couldn't read the Archive"
            />
        </ScreenFrame>
    );
}
