import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../context/PaletteContext';
import { SPACING } from '../../theme/tokens';
import { SearchResults, type SearchResultsProps } from './SearchResults';

/** The results that cover the page while the user types in the address bar. */
export function AddressSuggestions(props: Omit<SearchResultsProps, 'target'>): ReactNode {
    const palette = usePalette();
    const { left, right } = useSafeAreaInsets();
    return (
        <View style={[styles.cover, { backgroundColor: palette.background, paddingLeft: left, paddingRight: right }]}>
            <SearchResults {...props} target="currentTab" />
        </View>
    );
}

const styles = StyleSheet.create({
    cover: { ...StyleSheet.absoluteFill, paddingTop: SPACING.sm },
});
