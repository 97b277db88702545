import Layers from 'lucide-react-native/icons/layers';
import { memo, useCallback, useMemo, useState, type ReactNode } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { showOrOpenUrl } from '../../store/browsing/showOrOpenUrl';
import { showTab } from '../../store/browsing/tabThunks';
import type { AppThunk } from '../../store/core/types';
import { searchOtherSpaces, type SpaceResults } from '../../store/history/otherSpaceSearch';
import { SPACING } from '../../theme/tokens';
import type { BrowserTab } from '../../types/pages';
import { AppText } from '../AppText';
import { ItemRow } from '../ItemRow';
import { RowGroup } from '../RowGroup';
import { SpaceIcon } from '../spaces/SpaceIcon';
import { PageRow } from './PageRow';
import { SearchNote } from './SearchNote';

interface OtherSpaceSearchProps {
    /** Trimmed, and not empty. */
    text: string;
    onOpenResult: (thunk: AppThunk<unknown>) => void;
}

interface SpaceSectionProps extends Pick<OtherSpaceSearchProps, 'onOpenResult'> {
    results: SpaceResults;
}

function SpaceSection({ results, onOpenResult }: SpaceSectionProps): ReactNode {
    const { spaceId, spaceName, openTabs, savedPages, historyEntries, historyStatus } = results;
    const scope = { spaceId, isPrivate: false };
    const renderTabRow = (tab: BrowserTab, note: string): ReactNode => (
        <PageRow key={tab.id} scope={scope} page={tab} note={note} onPress={() => onOpenResult(showTab(tab.id))} />
    );
    return (
        <View>
            <View style={styles.heading}>
                <SpaceIcon spaceId={spaceId} size={24} />
                <AppText role="heading" variant="button" style={styles.name}>
                    {spaceName}
                </AppText>
            </View>
            <RowGroup>
                {openTabs.map(tab => renderTabRow(tab, 'Open tab'))}
                {savedPages.map(tab => renderTabRow(tab, 'Saved'))}
                {historyEntries.map(entry => (
                    <PageRow
                        key={entry.id}
                        scope={scope}
                        page={entry}
                        note="History"
                        onPress={() => onOpenResult(showOrOpenUrl(entry.url, scope))}
                    />
                ))}
            </RowGroup>
            {historyStatus === 'failed' && (
                <SearchNote isError>Couldn't read the history of {spaceName}. Edit the text to try again.</SearchNote>
            )}
        </View>
    );
}

function OtherSpaceResults({ text, onOpenResult }: OtherSpaceSearchProps): ReactNode {
    const palette = usePalette();
    const { value: resultsBySpace } = useAsyncValue(useMemo(() => searchOtherSpaces(text), [text]));
    if (!resultsBySpace) {
        return <ActivityIndicator aria-label="Searching other Spaces" color={palette.accent} />;
    }
    if (resultsBySpace.length === 0) {
        return <SearchNote>Nothing in your other Spaces matches.</SearchNote>;
    }
    return resultsBySpace.map(results => (
        <SpaceSection key={results.spaceId} results={results} onOpenResult={onOpenResult} />
    ));
}

function RequestRowView({ onRequest }: { onRequest: () => void }): ReactNode {
    return (
        <RowGroup>
            <ItemRow icon={Layers} title="Search other Spaces" onPress={onRequest} />
        </RowGroup>
    );
}

const RequestRow = memo(RequestRowView);

/** A row that, once pressed, gives way to what the other Spaces have for `text`. Other text needs another press. */
export function OtherSpaceSearch(props: OtherSpaceSearchProps): ReactNode {
    const [search, setSearch] = useState({ text: props.text, isRequested: false });
    if (search.text !== props.text) {
        setSearch({ text: props.text, isRequested: false });
    }
    const requestSearch = useCallback(() => {
        Keyboard.dismiss();
        setSearch(({ text }) => ({ text, isRequested: true }));
    }, []);
    return search.isRequested ? (
        <OtherSpaceResults {...props} text={search.text} />
    ) : (
        <RequestRow onRequest={requestSearch} />
    );
}

const styles = StyleSheet.create({
    heading: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        padding: SPACING.xs,
        paddingVertical: SPACING.sm,
    },
    name: { flex: 1 },
});
