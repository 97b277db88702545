import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';

interface GroupHeadingProps {
    title: string;
}

/** The small heading above a group of rows. */
export function GroupHeading({ title }: GroupHeadingProps): ReactNode {
    return (
        <AppText role="heading" variant="overline" tone="secondaryText" style={styles.heading}>
            {title}
        </AppText>
    );
}

const styles = StyleSheet.create({
    heading: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
});
