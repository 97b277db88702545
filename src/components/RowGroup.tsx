import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { GroupCell } from './GroupCell';
import { GroupHeading } from './GroupHeading';

interface RowGroupProps {
    title?: string;
    footnote?: string;
    children: ReactNode;
}

/** Rows on one rounded surface, with a hairline between each two. */
export function RowGroup({ title, footnote, children }: RowGroupProps): ReactNode {
    const rows = Children.toArray(children).filter(isValidElement);
    return (
        <View>
            {title ? <GroupHeading title={title} /> : null}
            {rows.map((row, index) => (
                <GroupCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
                    {row}
                </GroupCell>
            ))}
            {footnote ? (
                <AppText variant="caption" tone="secondaryText" style={styles.footnote}>
                    {footnote}
                </AppText>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    footnote: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.sm },
});
