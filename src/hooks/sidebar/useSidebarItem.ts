import { useWindowDimensions, type ViewStyle } from 'react-native';
import { MAX_TWO_LINE_FONT_SCALE } from '../../constants/sidebar';
import type { MenuItem } from '../../context/DialogsContext';
import { usePalette } from '../../context/PaletteContext';
import { useServices } from '../../context/ServicesContext';
import { selectIsMultiSelecting } from '../../store/sidebar/sidebarSelectors';
import { multiSelectStarted } from '../../store/sidebar/sidebarSlice';
import { useAppDispatch, useAppSelector } from '../storeHooks';

/** The corners and border of a row or tile, from the appearance settings. */
export function useItemShape(): ViewStyle {
    const palette = usePalette();
    const borderRadius = useAppSelector(state => state.settings.tabCornerRadius);
    const hasBorders = useAppSelector(state => state.settings.borders);
    return { borderRadius, borderWidth: 1, borderColor: hasBorders ? palette.border : 'transparent' };
}

/** The action of a long-press on a row or tile: enters multi-select with that item checked. */
export function useSelectAction(itemId: string): MenuItem {
    const dispatch = useAppDispatch();
    const { haptics } = useServices();
    return {
        label: 'Select',
        onPress() {
            haptics.playFeedback('impact');
            dispatch(multiSelectStarted([itemId]));
        },
    };
}

/** The number of lines for a row's name. It wraps in multi-select, whose controls narrow it, if two lines fit. */
export function useNameLineCount(): number {
    const { fontScale } = useWindowDimensions();
    return useAppSelector(selectIsMultiSelecting) && fontScale <= MAX_TWO_LINE_FONT_SCALE ? 2 : 1;
}
