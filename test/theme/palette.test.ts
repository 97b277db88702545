import fc from 'fast-check';
import { THEME_TEMPLATES } from '../../src/constants/themeTemplates';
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

describe.each([false, true])('the translucent sidebar with isDark=%s', isDark => {
    it('is opaque', () => {
        expect(getSidebarPalette(isDark, '#0E6F78', 'translucent').chrome).toMatch(/^#[0-9a-f]{6}$/i);
    });

    it.each(THEME_TEMPLATES)('differs from the solid one in $templateName', ({ sidebarColor }) => {
        const translucentColor = getSidebarPalette(isDark, sidebarColor, 'translucent').chrome;
        const solidColor = getSidebarPalette(isDark, sidebarColor, 'solid').chrome;

        expect(getContrast(translucentColor, solidColor)).toBeGreaterThan(1.2);
    });
});
