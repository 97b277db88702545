import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';

export interface TitleBarProps {
    title: string;
    subtitle?: string;
    variant?: 'title' | 'heading';
    leading?: ReactNode;
    trailing?: ReactNode;
}

/** The header of a screen or sheet. */
export function TitleBar({ title, subtitle, variant = 'title', leading, trailing }: TitleBarProps): ReactNode {
    return (
        <View style={styles.bar}>
            {leading}
            <View style={[styles.titles, !leading && styles.inset]}>
                <AppText role="heading" variant={variant} numberOfLines={1}>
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
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', minHeight: 60, padding: SPACING.xs },
    titles: { flex: 1 },
    inset: { paddingLeft: SPACING.md },
});
