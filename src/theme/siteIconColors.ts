/** Sites design their favicons for a light tab strip, so the tile is white in dark mode too. */
export const FAVICON_BACKGROUND = '#FFFFFF';

/** The tints are muted, so that they do not compete with the Space's color. Each pair reaches 4.5:1 at every hue. */
export function getMonogramColors(hue: number, isDark: boolean): { backgroundColor: string; color: string } {
    return isDark
        ? { backgroundColor: `hsl(${hue}, 22%, 27%)`, color: `hsl(${hue}, 60%, 86%)` }
        : { backgroundColor: `hsl(${hue}, 42%, 90%)`, color: `hsl(${hue}, 45%, 26%)` };
}
