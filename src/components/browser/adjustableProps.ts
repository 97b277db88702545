import type { AccessibilityProps } from 'react-native';

const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Makes a view that stands for a gesture adjustable with a screen reader. */
export function createAdjustableProps(
    label: string,
    valueText: string,
    onAdjust: (step: -1 | 1) => unknown,
): AccessibilityProps {
    return {
        accessible: true,
        accessibilityRole: 'adjustable',
        'aria-label': label,
        'aria-valuetext': valueText,
        accessibilityActions: ADJUSTMENT_ACTIONS,
        onAccessibilityAction: ({ nativeEvent }) => onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
    };
}
