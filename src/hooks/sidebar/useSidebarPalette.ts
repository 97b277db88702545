import { useMemo } from 'react';
import { usePalette } from '../../context/PaletteContext';
import { selectCurrentColor } from '../../store/spaces/spaceSelectors';
import { createSidebarPalette, type Palette } from '../../theme/palette';
import { useAppSelector } from '../storeHooks';

/** The palette that the sidebar provides to its content. */
export function useSidebarPalette(): Palette {
    const { isDark } = usePalette();
    const color = useAppSelector(selectCurrentColor);
    const material = useAppSelector(state => state.settings.sidebarMaterial);
    return useMemo(() => createSidebarPalette(isDark, color, material), [isDark, color, material]);
}
