import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, SectionList, StyleSheet, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { useDateFormats } from '../hooks/useDateFormats';
import type { PagedQuery } from '../hooks/usePagedQuery';
import { SPACING } from '../theme/tokens';
import { groupByDay } from '../utils/dateGroups';
import { GroupCell } from './GroupCell';
import { GroupHeading } from './GroupHeading';
import { StatusMessage, type StatusMessageProps } from './StatusMessage';

interface ListStatusProps<Item> {
    query: PagedQuery<Item>;
    /** Rows above the first day. With them, the list is not empty. */
    header?: ReactElement;
    emptyMessage: StatusMessageProps;
    /** The heading of the error state, which offers to try again. */
    failureTitle: string;
}

interface DateGroupedListProps<Item> extends ListStatusProps<Item> {
    getKey: (item: Item) => string;
    /** Milliseconds since the Unix epoch. */
    getTime: (item: Item) => number;
    /** Usually an `ItemRow`. */
    renderRow: (item: Item) => ReactNode;
}

/** What follows the rows: a failure, a spinner, or the empty state. */
function ListStatus<Item>({ query, header, emptyMessage, failureTitle }: ListStatusProps<Item>): ReactNode {
    const palette = usePalette();
    if (query.status === 'failed') {
        return (
            <StatusMessage
                icon={TriangleAlert}
                title={failureTitle}
                message="Nothing has been deleted. Try again, or reopen Atoll."
                action={{ label: 'Try Again', onPress: query.reloadItems }}
            />
        );
    }
    if (query.status === 'loading' || query.hasMore) {
        return <ActivityIndicator aria-label="Loading" color={palette.secondaryText} style={styles.spinner} />;
    }
    return query.items.length === 0 && !header ? <StatusMessage {...emptyMessage} /> : null;
}

/** A paged list under a heading for each day, with its loading, empty and error states. */
export function DateGroupedList<Item>({
    getKey,
    getTime,
    renderRow,
    ...statusProps
}: DateGroupedListProps<Item>): ReactNode {
    const { items, loadNextBatch } = statusProps.query;
    const dateFormats = useDateFormats();
    const sections = useMemo(() => groupByDay(items, getTime, Date.now(), dateFormats), [items, getTime, dateFormats]);
    return (
        <SectionList
            sections={sections}
            keyExtractor={getKey}
            renderSectionHeader={({ section }) => <GroupHeading title={section.title} />}
            renderSectionFooter={() => <View style={styles.sectionGap} />}
            renderItem={({ item, index, section }) => (
                <GroupCell isFirst={index === 0} isLast={index === section.data.length - 1}>
                    {renderRow(item)}
                </GroupCell>
            )}
            ListHeaderComponent={statusProps.header}
            ListFooterComponent={<ListStatus {...statusProps} />}
            ListFooterComponentStyle={styles.footer}
            onEndReached={loadNextBatch}
            initialNumToRender={16}
            stickySectionHeadersEnabled={false}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
    sectionGap: { height: SPACING.sm },
    footer: { flexGrow: 1 },
    spinner: { padding: SPACING.xl },
});
