import { useMemo, type ReactNode } from 'react';
import { PaletteContext, usePalette } from '../../context/PaletteContext';
import type { BrowserTab } from '../../types/pages';
import { isPrivateTab, isSavedTab } from '../../utils/tabs';
import { SiteIcon } from '../SiteIcon';

interface TabIconProps {
    tab: BrowserTab;
    size: number;
}

/** A saved page keeps the icon of its saved site, as it keeps its title. */
export function TabIcon({ tab, size }: TabIconProps): ReactNode {
    const palette = usePalette();
    // A dark monogram does not stand out from the Space's color.
    const lightPalette = useMemo(() => ({ ...palette, isDark: false }), [palette]);
    const savedUrl = isSavedTab(tab) ? tab.savedUrl : null;
    return (
        <PaletteContext value={lightPalette}>
            <SiteIcon spaceId={tab.spaceId} isPrivate={isPrivateTab(tab)} url={savedUrl ?? tab.url} size={size} />
        </PaletteContext>
    );
}
