import fc from 'fast-check';
import { getContrast } from '../../src/theme/color';
import { getPalette, getSidebarPalette, type Palette } from '../../src/theme/palette';

const anyColor = fc.integer({ min: 0, max: 0xffffff }).map(value => `#${value.toString(16).padStart(6, '0')}`);

function getLowestContrast(palette: Palette) {
    const { text, secondaryText, accent, danger, background, surface, fill } = palette;
    const contrasts = [text, secondaryText, accent, danger].flatMap(foreground =>
        [background, surface, fill].map(color => getContrast(foreground, color)),
    );
    return Math.min(...contrasts, getContrast(palette.textOnAccent, accent));
}

it.each([
    ['screen', getPalette],
    ['solid sidebar', (isDark: boolean, color: string) => getSidebarPalette(isDark, color, 'solid')],
    ['translucent sidebar', (isDark: boolean, color: string) => getSidebarPalette(isDark, color, 'translucent')],
])('keeps all text of the %s palette at 4.5:1 for any Space color', (_name, createAnyPalette) => {
    fc.assert(
        fc.property(fc.boolean(), anyColor, (isDark, color) => {
            expect(getLowestContrast(createAnyPalette(isDark, color))).toBeGreaterThanOrEqual(4.5);
        }),
        { seed: 1, numRuns: 1000 },
    );
});
