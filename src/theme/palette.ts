import { lruMemoize } from '@reduxjs/toolkit';
import type { Appearance } from '../types/settings';
import { ensureContrast, getTextColor, isDarkColor, mixColors, setAlpha } from './color';

export interface Palette {
    isDark: boolean;
    background: string;
    /** Groups, dialogs, fields and a selected row. */
    surface: string;
    /** Secondary buttons, tracks and icon badges. */
    fill: string;
    border: string;
    scrim: string;
    text: string;
    secondaryText: string;
    danger: string;
    /** The Space's color, adjusted to be readable as text. */
    accent: string;
    textOnAccent: string;
    /** The background of the browser's bars: a neutral tinted with the Space's color. */
    chrome: string;
}

export type TextTone = 'text' | 'secondaryText' | 'accent' | 'danger' | 'textOnAccent';

const LIGHT_NEUTRALS = {
    isDark: false,
    background: '#F4F5F7',
    surface: '#FFFFFF',
    fill: '#E8EAEE',
    border: '#DADEE4',
    scrim: 'rgba(12, 14, 18, 0.42)',
    text: '#12151A',
    secondaryText: '#565C66',
    danger: '#BE2830',
};

const DARK_NEUTRALS = {
    isDark: true,
    background: '#0D0F12',
    surface: '#181B20',
    fill: '#24282F',
    border: '#31363E',
    scrim: 'rgba(0, 0, 0, 0.62)',
    text: '#EDEFF2',
    secondaryText: '#9CA3AE',
    danger: '#FF7B7F',
};

const CACHED_PALETTE_COUNT = 16;

function createPalette(isDark: boolean, spaceColor: string): Palette {
    const neutrals = isDark ? DARK_NEUTRALS : LIGHT_NEUTRALS;
    const chrome = mixColors(neutrals.surface, spaceColor, isDark ? 0.22 : 0.16);
    const backgrounds = [neutrals.fill, chrome];
    const accent = ensureContrast(spaceColor, backgrounds);
    return {
        ...neutrals,
        chrome,
        accent,
        textOnAccent: getTextColor(accent),
        secondaryText: ensureContrast(neutrals.secondaryText, backgrounds),
        danger: ensureContrast(neutrals.danger, backgrounds),
    };
}

/** The neutral palette, with `spaceColor` as its one accent. */
export const getPalette = lruMemoize(createPalette, { maxSize: CACHED_PALETTE_COUNT });

/**
 * Dark mode deepens the color to avoid glare. The translucent material thins it to a tint of the neutral, and has no
 * alpha: without a blur, a page's text would show through the labels.
 */
function getSidebarBackground(isDarkMode: boolean, spaceColor: string, isTranslucent: boolean): string {
    const { background } = isDarkMode ? DARK_NEUTRALS : LIGHT_NEUTRALS;
    if (isTranslucent) {
        return mixColors(spaceColor, background, isDarkMode && !isDarkColor(spaceColor) ? 0.88 : 0.78);
    }
    return isDarkMode ? mixColors(spaceColor, background, isDarkColor(spaceColor) ? 0.45 : 0.7) : spaceColor;
}

function createSidebarPalette(
    isDarkMode: boolean,
    spaceColor: string,
    material: Appearance['sidebarMaterial'],
): Palette {
    const background = getSidebarBackground(isDarkMode, spaceColor, material === 'translucent');
    const isDark = isDarkColor(background);
    const text = getTextColor(background);
    // Under white text on a saturated color, a lighter surface would cost contrast, so it is darker instead.
    const surface =
        isDark && !isDarkMode
            ? mixColors(background, '#000000', 0.24)
            : mixColors(background, '#FFFFFF', isDark ? 0.12 : 0.5);
    return {
        isDark,
        background,
        surface,
        fill: surface,
        border: setAlpha(text, 0.22),
        scrim: (isDarkMode ? DARK_NEUTRALS : LIGHT_NEUTRALS).scrim,
        text,
        secondaryText: ensureContrast(mixColors(text, background, 0.28), [background, surface]),
        danger: text,
        accent: text,
        textOnAccent: background,
        chrome: background,
    };
}

/** The palette of the sidebar, which `spaceColor` fills. */
export const getSidebarPalette = lruMemoize(createSidebarPalette, { maxSize: CACHED_PALETTE_COUNT });
