import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useBackHandler } from '../../hooks/useBackHandler';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { PageBarRow } from '../browser/PageBarRow';
import { TapTarget } from '../TapTarget';

interface BarButtonProps {
    title: string;
    isDisabled?: boolean;
    onPress: () => unknown;
}

/** A text button that grows with the font size no further than the rest of a bar. */
export function BarButton({ title, isDisabled, onPress }: BarButtonProps): ReactNode {
    return (
        <TapTarget label={title} disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
            <AppText variant="button" tone="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {title}
            </AppText>
        </TapTarget>
    );
}

/** A tool's controls in one row, followed by Done. Android's Back also calls `onDone`. */
export function ToolBarRow({ onDone, children }: PropsWithChildren<{ onDone: () => unknown }>): ReactNode {
    useBackHandler(true, onDone);
    return (
        <PageBarRow style={styles.row}>
            {children}
            <BarButton title="Done" onPress={onDone} />
        </PageBarRow>
    );
}

const styles = StyleSheet.create({
    row: { paddingLeft: SPACING.xs, paddingVertical: 2 },
    button: { justifyContent: 'center', paddingHorizontal: SPACING.md },
});
