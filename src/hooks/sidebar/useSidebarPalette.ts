import { selectCurrentColor } from '../../store/spaces/spaceSelectors';
import { getSidebarPalette, type Palette } from '../../theme/palette';
import { useAppSelector } from '../storeHooks';
import { useIsDarkMode } from '../useIsDarkMode';

/** The palette that the sidebar provides to its content. */
export function useSidebarPalette(): Palette {
    const color = useAppSelector(selectCurrentColor);
    const material = useAppSelector(state => state.settings.sidebarMaterial);
    return getSidebarPalette(useIsDarkMode(), color, material);
}
