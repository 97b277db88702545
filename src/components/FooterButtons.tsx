import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MaxFontScaleContext } from '../context/MaxFontScaleContext';
import { MAX_BAR_FONT_SCALE, SPACING } from '../theme/tokens';
import { ButtonRow } from './ButtonRow';

/** A `ButtonRow` with the page margin, for a screen's footer. */
export function FooterButtons({ actions }: ComponentProps<typeof ButtonRow>): ReactNode {
    return (
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
            <View style={styles.footer}>
                <ButtonRow actions={actions} />
            </View>
        </MaxFontScaleContext>
    );
}

const styles = StyleSheet.create({
    footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
