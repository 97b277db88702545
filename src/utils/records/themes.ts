import { colord } from 'colord';
import type { ThemeColors } from '../../constants/themeTemplates';

/** Returns the colors that the user can change: the emblem's parts, then the sidebar. */
export function listThemeColors({ emblemColors, sidebarColor }: ThemeColors): string[] {
    return [...emblemColors, sidebarColor];
}

/** `colorIndex` is an index into `listThemeColors`. */
export function replaceThemeColor(theme: ThemeColors, colorIndex: number, color: string): ThemeColors {
    const colors = listThemeColors(theme).map((previousColor, index) => (index === colorIndex ? color : previousColor));
    return {
        templateName: theme.templateName,
        emblemColors: colors.slice(0, -1),
        sidebarColor: colors[colors.length - 1],
    };
}

export function haveSameColors(first: ThemeColors, second: ThemeColors): boolean {
    return listThemeColors(first).join() === listThemeColors(second).join();
}

/** Returns `#RRGGBB` in upper case, or null unless `text` is three or six hexadecimal digits with an optional `#`. */
export function parseHexColor(text: string): string | null {
    const digits = /^#?([\da-f]{3}|[\da-f]{6})$/i.exec(text.trim())?.[1];
    return digits ? colord(`#${digits}`).toHex().toUpperCase() : null;
}
