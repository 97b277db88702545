import { sanitizeFileName } from '../../src/utils/fileName';

describe('sanitizeFileName', () => {
    it.each([
        ['Work passwords.csv', 'Work passwords.csv'],
        ['仕事 🏝️.html', '仕事 🏝️.html'],
        ['../../databases/atoll.sqlite', '_.._databases_atoll.sqlite'],
        ['A/B\\C: "D"?.pdf', 'A_B_C_ _D__.pdf'],
        ['line\nbreak\0.csv', 'line_break_.csv'],
        ['invoice\u202efdp.apk', 'invoice_fdp.apk'],
        ['lone\ud83c.pdf', 'lone_.pdf'],
        [' .hidden.csv', 'hidden.csv'],
        ['.pdf', 'Untitled.pdf'],
        ['..', 'Untitled'],
        ['', 'Untitled'],
    ])('turns %j into %j', (fileName, expected) => {
        expect(sanitizeFileName(fileName)).toBe(expected);
    });

    it('truncates a long name to 255 bytes and keeps its extension', () => {
        const fileName = sanitizeFileName(`${'🌴'.repeat(300)}.pdf`);

        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
        expect(fileName).toMatch(/^🌴+\.pdf$/u);
    });
});
