import type { ReactNode } from 'react';
import { StyleSheet, View, type Text } from 'react-native';
import { MaxFontScaleContext } from '../context/MaxFontScaleContext';
import { useScreenReaderFocus } from '../hooks/useScreenReaderFocus';
import { MAX_BAR_FONT_SCALE, SPACING, TEXT_VARIANTS } from '../theme/tokens';
import { AppText } from './AppText';

/** The largest size at which a two-word title fits between Back and Save on a small phone. */
const MAX_TITLE_FONT_SIZE = 25;

export interface TitleBarProps {
    title: string;
    subtitle?: string;
    variant?: 'title' | 'heading';
    /** Moves the screen reader's focus to the title, for a panel that opens over other content. */
    takesFocus?: boolean;
    leading?: ReactNode;
    trailing?: ReactNode;
}

/** The header of a screen or sheet. */
export function TitleBar({
    title,
    subtitle,
    variant = 'title',
    takesFocus,
    leading,
    trailing,
}: TitleBarProps): ReactNode {
    const titleRef = useScreenReaderFocus<Text>(takesFocus ? title : null);
    return (
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
            <View style={styles.bar}>
                {leading}
                <View style={[styles.titles, !leading && styles.inset]}>
                    <AppText
                        ref={titleRef}
                        accessible
                        role="heading"
                        variant={variant}
                        numberOfLines={1}
                        maxFontSizeMultiplier={MAX_TITLE_FONT_SIZE / TEXT_VARIANTS[variant].fontSize}>
                        {title}
                    </AppText>
                    {subtitle ? (
                        <AppText variant="caption" tone="secondaryText" numberOfLines={1}>
                            {subtitle}
                        </AppText>
                    ) : null}
                </View>
                {trailing}
            </View>
        </MaxFontScaleContext>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', minHeight: 60, padding: SPACING.xs },
    titles: { flex: 1 },
    inset: { paddingLeft: SPACING.md },
});
