import { createContext, useContext } from 'react';
import { THEME_TEMPLATES } from '../constants/themeTemplates';
import { getPalette, type Palette } from '../theme/palette';

/** A subtree with colors of its own, such as the sidebar, provides another palette. */
export const PaletteContext = createContext<Palette>(getPalette(false, THEME_TEMPLATES[0].sidebarColor));

export function usePalette(): Palette {
    return useContext(PaletteContext);
}
