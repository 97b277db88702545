import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState, type ReactNode } from 'react';
import { ActionButton } from '../components/ActionButton';
import { DateGroupedList } from '../components/DateGroupedList';
import { HistoryRow } from '../components/history/HistoryRow';
import { ScreenFrame } from '../components/ScreenFrame';
import { SearchField } from '../components/SearchField';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { usePagedQuery, type BatchLoader } from '../hooks/usePagedQuery';
import { useRouteSpace } from '../hooks/useRouteSpace';
import { readHistoryBatch } from '../store/history/historyThunks';
import type { HistoryEntry } from '../types/history';
import type { ScreenProps } from '../types/routes';

const NO_HISTORY_MESSAGE = {
    icon: History,
    title: 'No history yet',
    message: 'Pages you visit in this Space appear here, and in no other Space.',
};
const NO_MATCH_MESSAGE = { icon: SearchX, title: 'No matching pages', message: 'Try fewer or different words.' };

const getEntryKey = (entry: HistoryEntry): string => String(entry.id);
const getEntryTime = (entry: HistoryEntry): number => entry.lastVisitAt;

/** One Space's visited pages, by the day of their last visit. */
export function HistoryScreen({ navigation, route }: ScreenProps<'History'>): ReactNode {
    const { spaceId } = route.params;
    const dispatch = useAppDispatch();
    const space = useRouteSpace(spaceId);
    const [query, setQuery] = useState('');
    const deletionCount = useAppSelector(state => state.history.deletionCount);
    const loadBatch = useCallback<BatchLoader<HistoryEntry>>(
        ({ limit, lastItem }) => dispatch(readHistoryBatch(spaceId, query, limit, lastItem)),
        [dispatch, spaceId, query],
    );
    const entries = usePagedQuery(loadBatch, deletionCount);

    return (
        <ScreenFrame
            title="History"
            subtitle={space?.name}
            trailing={
                <ActionButton
                    label="Clear…"
                    variant="plain"
                    onPress={() => navigation.navigate('ClearHistory', { spaceId })}
                />
            }>
            <SearchField label="Search history" value={query} onChangeText={setQuery} />
            <DateGroupedList
                query={entries}
                getKey={getEntryKey}
                getTime={getEntryTime}
                renderRow={entry => <HistoryRow spaceId={spaceId} entry={entry} />}
                emptyMessage={query.trim() === '' ? NO_HISTORY_MESSAGE : NO_MATCH_MESSAGE}
                failureTitle="Couldn't read your history"
            />
        </ScreenFrame>
    );
}
