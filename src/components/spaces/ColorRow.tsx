import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { RADIUS } from '../../theme/tokens';
import { ItemRow } from '../ItemRow';
import { ColorEditor } from './ColorEditor';

interface ColorRowProps {
    title: string;
    color: string;
    isExpanded: boolean;
    onPress: () => void;
    onChangeColor: (color: string | null) => void;
}

/** One color of a theme, with its editor beneath it while expanded. */
export function ColorRow({ color, onChangeColor, ...rowProps }: ColorRowProps): ReactNode {
    const palette = usePalette();
    return (
        <>
            <ItemRow
                {...rowProps}
                description={color}
                kind="disclosure"
                leading={<View style={[styles.swatch, { backgroundColor: color, borderColor: palette.border }]} />}
            />
            {rowProps.isExpanded && <ColorEditor initialColor={color} onChangeColor={onChangeColor} />}
        </>
    );
}

const styles = StyleSheet.create({
    swatch: { width: 32, height: 32, borderWidth: 1, borderRadius: RADIUS.pill },
});
