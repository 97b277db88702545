import { ensureContrast, getTextColor, isDarkColor, mixColors, setAlpha } from './color';

export interface Palette {
    isDark: boolean;
    background: string;
    /** Groups, dialogs, fields and a selected row. */
    surface: string;
    /** Secondary buttons, tracks and pressed rows. */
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

/** The neutral palette, with `spaceColor` as its one accent. */
export function createPalette(isDark: boolean, spaceColor: string): Palette {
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

/** The palette of the sidebar, which `spaceColor` fills. Dark mode deepens the color to avoid glare. */
export function createSidebarPalette(isDarkMode: boolean, spaceColor: string): Palette {
    const darkeningRatio = isDarkColor(spaceColor) ? 0.45 : 0.7;
    const background = isDarkMode ? mixColors(spaceColor, DARK_NEUTRALS.background, darkeningRatio) : spaceColor;
    const text = getTextColor(background);
    const surface = ensureContrast(mixColors(background, '#FFFFFF', isDarkColor(background) ? 0.14 : 0.5), [text]);
    // Where a lighter surface would cost contrast, raised elements are darker than the background instead.
    const raisedColor = isDarkColor(background) && !isDarkMode ? mixColors(background, '#000000', 0.24) : surface;
    return {
        isDark: isDarkColor(background),
        background,
        surface: raisedColor,
        fill: raisedColor,
        border: setAlpha(text, 0.22),
        scrim: (isDarkMode ? DARK_NEUTRALS : LIGHT_NEUTRALS).scrim,
        text,
        secondaryText: ensureContrast(mixColors(text, background, 0.28), [background, raisedColor]),
        danger: text,
        accent: text,
        textOnAccent: background,
        chrome: background,
    };
}
