import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { selectCurrentColor, selectIsPrivateShown } from '../store/spaces/spaceSelectors';
import { createPalette } from '../theme/palette';
import { PaletteContext } from './PaletteContext';

/** Provides the system's light or dark palette in the current Space's color. Private Browsing is always dark. */
export function SpacePaletteProvider({ children }: PropsWithChildren): ReactNode {
    const isPrivate = useSelector(selectIsPrivateShown);
    const color = useSelector(selectCurrentColor);
    const isDark = useColorScheme() === 'dark' || isPrivate;
    const palette = useMemo(() => createPalette(isDark, color), [isDark, color]);
    return <PaletteContext value={palette}>{children}</PaletteContext>;
}
