import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { ButtonRow } from './ButtonRow';

/** A `ButtonRow` with the page margin, for a screen's footer. */
export function FooterButtons({ actions }: ComponentProps<typeof ButtonRow>): ReactNode {
    return (
        <View style={styles.footer}>
            <ButtonRow actions={actions} />
        </View>
    );
}

const styles = StyleSheet.create({
    footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
