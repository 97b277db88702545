import type { ReactNode } from 'react';
import { getPalette } from '../theme/palette';
import { PaletteContext, usePalette } from './PaletteContext';

interface AccentProviderProps {
    color: string;
    children: ReactNode;
}

/** Gives a subtree the accent of another Space, or of a theme that is being edited. */
export function AccentProvider({ color, children }: AccentProviderProps): ReactNode {
    const { isDark } = usePalette();
    return <PaletteContext value={getPalette(isDark, color)}>{children}</PaletteContext>;
}
