import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { SPACING } from '../theme/tokens';
import { ItemRow, type ItemRowProps } from './ItemRow';

interface SwitchRowProps extends Pick<ItemRowProps, 'title' | 'description' | 'icon' | 'isDisabled'> {
    value: boolean;
    onValueChange: (value: boolean) => void;
}

/** A row with the system's switch. */
export function SwitchRow({ value, onValueChange, isDisabled, ...rowProps }: SwitchRowProps): ReactNode {
    const palette = usePalette();
    return (
        <ItemRow
            {...rowProps}
            trailing={
                <Switch
                    aria-label={rowProps.title}
                    value={value}
                    disabled={isDisabled}
                    onValueChange={onValueChange}
                    hitSlop={SPACING.md}
                    thumbColor="#FFFFFF"
                    trackColor={{ false: palette.secondaryText, true: palette.accent }}
                    style={styles.control}
                />
            }
        />
    );
}

const styles = StyleSheet.create({
    control: { alignSelf: 'center', marginHorizontal: SPACING.md },
});
