import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import mixPlugin from 'colord/plugins/mix';

extend([a11yPlugin, mixPlugin]);

const MIN_TEXT_CONTRAST = 4.5;
const CONTRAST_STEP_COUNT = 20;

/** `ratio` 0 gives `baseColor`, and 1 gives `addedColor`. */
export function mixColors(baseColor: string, addedColor: string, ratio: number): string {
    return colord(baseColor).mix(addedColor, ratio).toHex();
}

export function setAlpha(color: string, alpha: number): string {
    return colord(color).alpha(alpha).toRgbString();
}

export function getContrast(firstColor: string, secondColor: string): number {
    return colord(firstColor).contrast(secondColor);
}

export function isDarkColor(color: string): boolean {
    return getContrast(color, '#FFFFFF') >= getContrast(color, '#000000');
}

/** White or black, whichever contrasts more. One of them reaches 4.5:1 on any color. */
export function getTextColor(background: string): string {
    return isDarkColor(background) ? '#FFFFFF' : '#000000';
}

/** Lightens or darkens `color`, keeping its hue, until it reaches 4.5:1 on each of `backgrounds`. */
export function ensureContrast(color: string, backgrounds: readonly string[]): string {
    const limitColor = getTextColor(backgrounds[0]);
    const { h, s, l } = colord(color).toHsl();
    const lightnessRange = colord(limitColor).toHsl().l - l;
    for (let step = 0; step < CONTRAST_STEP_COUNT; step++) {
        const candidate = colord({ h, s, l: l + (lightnessRange * step) / CONTRAST_STEP_COUNT }).toHex();
        if (backgrounds.every(background => getContrast(candidate, background) >= MIN_TEXT_CONTRAST)) {
            return candidate;
        }
    }
    return limitColor;
}
