import BookOpenText from 'lucide-react-native/icons/book-open-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useAppDispatch } from '../../hooks/storeHooks';
import { closeReader } from '../../store/pageTools/readerThunks';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ToolPanelRow } from './ToolPanelRow';

interface ReaderBarProps {
    pageId: string;
}

/** Says that a page is in Reader, and ends it. */
export function ReaderBar({ pageId }: ReaderBarProps): ReactNode {
    const dispatch = useAppDispatch();
    const palette = usePalette();
    return (
        <ToolPanelRow onDone={() => dispatch(closeReader(pageId))}>
            <View style={styles.title}>
                <BookOpenText size={20} color={palette.secondaryText} />
                <AppText variant="button" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                    Reader
                </AppText>
            </View>
        </ToolPanelRow>
    );
}

const styles = StyleSheet.create({
    title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingLeft: SPACING.md },
});
