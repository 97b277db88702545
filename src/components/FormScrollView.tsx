import { createContext, useRef, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type ScrollView, type ScrollViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '../theme/tokens';
import { AppScrollView } from './AppScrollView';

/** Holds the view of the `FormField` that has the focus. */
export const FocusedFieldContext = createContext<RefObject<View | null> | null>(null);

interface FormScrollViewProps extends Pick<ScrollViewProps, 'alwaysBounceVertical' | 'children'> {
    contentStyle: ViewStyle;
}

/** Keeps the focused `FormField` in view when the keyboard shrinks the viewport or an error extends the field. */
export function FormScrollView({ children, contentStyle, alwaysBounceVertical }: FormScrollViewProps): ReactNode {
    const scrollViewRef = useRef<ScrollView>(null);
    const contentRef = useRef<View>(null);
    const focusedFieldRef = useRef<View>(null);
    const viewport = useRef({ offset: 0, height: Infinity });

    const revealFocusedField = (): void => {
        if (!contentRef.current) {
            return;
        }
        focusedFieldRef.current?.measureLayout(contentRef.current, (_x, y, _width, height) => {
            // A field that is taller than the viewport is centered, which shows its input.
            const bottomMargin = Math.min(SPACING.sm, (viewport.current.height - height) / 2);
            const offset = y + height + bottomMargin - viewport.current.height;
            if (offset > viewport.current.offset) {
                scrollViewRef.current?.scrollTo({ y: offset, animated: false });
            }
        });
    };

    return (
        <FocusedFieldContext value={focusedFieldRef}>
            <AppScrollView
                ref={scrollViewRef}
                alwaysBounceVertical={alwaysBounceVertical}
                contentContainerStyle={styles.container}
                keyboardShouldPersistTaps="handled"
                scrollEventThrottle={16}
                onScroll={({ nativeEvent }) => {
                    viewport.current.offset = nativeEvent.contentOffset.y;
                }}
                onLayout={({ nativeEvent }) => {
                    viewport.current.height = nativeEvent.layout.height;
                    revealFocusedField();
                }}
                onContentSizeChange={revealFocusedField}>
                <View ref={contentRef} style={contentStyle}>
                    {children}
                </View>
            </AppScrollView>
        </FocusedFieldContext>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1 },
});
