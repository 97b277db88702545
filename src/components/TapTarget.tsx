import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/tokens';

export interface ScreenReaderAction {
    label: string;
    onPress: () => unknown;
}

export interface TapTargetProps extends Omit<PressableProps, 'style'> {
    /** The accessibility label. */
    label: string;
    /** The alternatives to this control's gestures. */
    screenReaderActions?: ScreenReaderAction[];
    style?: StyleProp<ViewStyle>;
}

/** The base of every control: labelled, at least 44 points square, and dimmed while pressed or disabled. */
export function TapTarget({ label, screenReaderActions, style, ...pressableProps }: TapTargetProps): ReactNode {
    return (
        <Pressable
            role="button"
            aria-label={label}
            accessibilityActions={screenReaderActions?.map(action => ({ name: action.label, label: action.label }))}
            onAccessibilityAction={({ nativeEvent }) =>
                screenReaderActions?.find(action => action.label === nativeEvent.actionName)?.onPress()
            }
            {...pressableProps}
            style={({ pressed }) => [
                styles.target,
                style,
                pressed && styles.pressed,
                pressableProps.disabled && styles.disabled,
            ]}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.35 },
});
