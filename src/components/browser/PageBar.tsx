import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '../../context/PaletteContext';

/** A strip between the page and the address bar, for an offer or a tool that belongs to the page. */
export function PageBar({ style, ...viewProps }: ViewProps): ReactNode {
    const { surface, border } = usePalette();
    return <View {...viewProps} style={[styles.bar, { backgroundColor: surface, borderColor: border }, style]} />;
}

const styles = StyleSheet.create({
    bar: { borderTopWidth: StyleSheet.hairlineWidth },
});
