import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { RADIUS } from '../theme/tokens';

interface GroupCellProps {
    isFirst: boolean;
    isLast: boolean;
    children: ReactNode;
}

/** One row's share of a group's surface and border. A virtualized list wraps each of its rows in one. */
export function GroupCell({ isFirst, isLast, children }: GroupCellProps): ReactNode {
    const { surface, border } = usePalette();
    return (
        <View
            style={[
                styles.cell,
                isFirst && styles.first,
                isLast && styles.last,
                { backgroundColor: surface, borderColor: border },
            ]}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    cell: { borderWidth: StyleSheet.hairlineWidth, borderTopWidth: 0, overflow: 'hidden' },
    first: {
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopLeftRadius: RADIUS.large,
        borderTopRightRadius: RADIUS.large,
    },
    last: { borderBottomLeftRadius: RADIUS.large, borderBottomRightRadius: RADIUS.large },
});
