import { colord } from 'colord';
import type { ThemeColors } from '../../constants/themeTemplates';

/** Returns the colors that the user can change: the emblem's parts, then the sidebar. */
export function listThemeColors({ emblemColors, sidebarColor }: ThemeColors): string[] {
    return [...emblemColors, sidebarColor];
}

/** Returns only the field that changes. `colorIndex` is an index into `listThemeColors`. */
export function buildColorEdit({ emblemColors }: ThemeColors, colorIndex: number, color: string): Partial<ThemeColors> {
    return colorIndex < emblemColors.length
        ? { emblemColors: emblemColors.map((previousColor, index) => (index === colorIndex ? color : previousColor)) }
        : { sidebarColor: color };
}

export function haveSameColors(first: ThemeColors, second: ThemeColors): boolean {
    return listThemeColors(first).join() === listThemeColors(second).join();
}

/** Returns `#RRGGBB` in upper case, or null unless `text` is three or six hexadecimal digits with an optional `#`. */
export function parseHexColor(text: string): string | null {
    const digits = /^#?([\da-f]{3}|[\da-f]{6})$/i.exec(text.trim())?.[1];
    return digits ? colord(`#${digits}`).toHex().toUpperCase() : null;
}
