import { StyleSheet } from 'react-native';
import { MAX_ROW_FONT_SCALE, ROW_HEIGHT } from '../../constants/sidebar';
import { SPACING } from '../../theme/tokens';

export const ROW_ICON_SIZE = 22;

export const ROW_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_ROW_FONT_SCALE } as const;

export const rowStyles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        height: ROW_HEIGHT - 2,
        marginVertical: 1,
        marginHorizontal: SPACING.sm,
    },
    content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: SPACING.sm },
    title: { flex: 1 },
});
