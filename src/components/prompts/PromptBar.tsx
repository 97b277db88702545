import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { PageBarRow } from '../browser/PageBarRow';

interface PromptBarProps {
    title: string;
    /** A host or a file name. It is truncated from the left, because its end identifies it. */
    detail: string;
    leading: ReactNode;
    children?: ReactNode;
}

/** A two-line status above the address bar, followed by any controls. */
export function PromptBar({ title, detail, leading, children }: PromptBarProps): ReactNode {
    useAnnouncement(title);
    return (
        <PageBarRow style={styles.row}>
            {leading}
            <View style={styles.texts}>
                <AppText variant="button" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                    {title}
                </AppText>
                <AppText
                    variant="caption"
                    tone="secondaryText"
                    numberOfLines={1}
                    ellipsizeMode="head"
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                    {detail}
                </AppText>
            </View>
            {children}
        </PageBarRow>
    );
}

const styles = StyleSheet.create({
    row: { paddingLeft: SPACING.lg },
    texts: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
