import type { PropsWithChildren, ReactNode } from 'react';
import { PaletteContext } from '../context/PaletteContext';
import { useAppSelector } from '../hooks/storeHooks';
import { useIsDarkMode } from '../hooks/useIsDarkMode';
import { selectCurrentColor } from '../store/spaces/spaceSelectors';
import { getPalette } from '../theme/palette';

/** Provides the light or dark palette in the current Space's color. */
export function SpacePaletteProvider({ children }: PropsWithChildren): ReactNode {
    const palette = getPalette(useIsDarkMode(), useAppSelector(selectCurrentColor));
    return <PaletteContext value={palette}>{children}</PaletteContext>;
}
