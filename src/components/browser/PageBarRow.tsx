import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/tokens';
import { PageBar } from './PageBar';

/** A `PageBar` whose content is one centered row. */
export function PageBarRow({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
    return (
        <PageBar>
            <View style={[styles.row, style]}>{children}</View>
        </PageBar>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'center',
        width: '100%',
        maxWidth: MAX_CONTENT_WIDTH,
        paddingRight: SPACING.xs,
    },
});
