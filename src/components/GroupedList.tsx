import type { ReactNode } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { renderAppScrollView } from './AppScrollView';
import { GroupCell } from './GroupCell';

interface GroupedListProps<Item> extends Omit<FlatListProps<Item>, 'data' | 'renderItem'> {
    items: readonly Item[];
    renderRow: (item: Item) => ReactNode;
}

/** A virtualized list whose rows form one group. */
export function GroupedList<Item>({ items, renderRow, ...listProps }: GroupedListProps<Item>): ReactNode {
    return (
        <FlatList
            data={items}
            renderScrollComponent={renderAppScrollView}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            renderItem={({ item, index }) => (
                <GroupCell isFirst={index === 0} isLast={index === items.length - 1}>
                    {renderRow(item)}
                </GroupCell>
            )}
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
});
