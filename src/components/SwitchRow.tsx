import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { SPACING } from '../theme/tokens';
import { ItemRow, type ItemRowProps } from './ItemRow';

interface SwitchRowProps extends Pick<ItemRowProps, 'title' | 'description' | 'icon' | 'isDisabled'> {
    value: boolean;
    onValueChange: (value: boolean) => void;
}

/** A row with the system's switch. A tap anywhere on the row toggles it. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps): ReactNode {
    const palette = usePalette();
    return (
        <ItemRow
            {...rowProps}
            kind="switch"
            isChecked={value}
            onPress={() => onValueChange(!value)}
            trailing={
                <View aria-hidden style={styles.control}>
                    <Switch
                        value={value}
                        disabled={rowProps.isDisabled}
                        onValueChange={onValueChange}
                        thumbColor="#FFFFFF"
                        trackColor={{ false: palette.secondaryText, true: palette.accent }}
                    />
                </View>
            }
        />
    );
}

const styles = StyleSheet.create({
    control: { marginHorizontal: SPACING.md },
});
