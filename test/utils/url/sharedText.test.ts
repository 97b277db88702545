import { MAX_URL_LENGTH } from '../../../src/constants/pageLimits';
import { findSharedUrl } from '../../../src/utils/url/sharedText';

describe('findSharedUrl', () => {
    it.each([
        [' https://a.example/x?y=1#z\n', 'https://a.example/x?y=1#z'],
        ['https://en.wikipedia.org/wiki/Apple_Inc.', 'https://en.wikipedia.org/wiki/Apple_Inc.'],
        ['example.com/page', 'https://example.com/page'],
        ['Title\nhttps://a.example/x', 'https://a.example/x'],
        ['Read https://a.example/x.', 'https://a.example/x'],
        ['Read this:HTTP://A.EXAMPLE/x!', 'http://a.example/x'],
        ['(see https://a.example/Atoll_(reef))', 'https://a.example/Atoll_(reef)'],
        ['[Atolls](https://a.example/x)', 'https://a.example/x'],
        ['Mail <https://a.example/?ids[]=1>', 'https://a.example/?ids[]=1'],
        ['“https://a.example/x”', 'https://a.example/x'],
        ['请看https://a.example/x，谢谢', 'https://a.example/x'],
        ['https://kelp.example/k7，快来看看', 'https://kelp.example/k7'],
        ['https://a.example/x。', 'https://a.example/x'],
        ['https://a.example/x；还有', 'https://a.example/x'],
        ['https://a.example/x👈点这里', 'https://a.example/x'],
        ['https://a.example快来看看', 'https://a.example/'],
        ['詳細はhttps://a.example/k7をご覧ください', 'https://a.example/k7'],
        ['ดูที่https://a.example/k7นะ', 'https://a.example/k7'],
        ['https://a.example/k7快来看看', 'https://a.example/k7'],
        ['https://a.example/question/20481を見て', 'https://a.example/question/20481'],
        ['https://a.example/index.html에서 확인하세요', 'https://a.example/index.html'],
        ['【标题】https://a.example/item?id=1复制此链接', 'https://a.example/item?id=1'],
        ['شاهد https://a.example/x، شكرا', 'https://a.example/x'],
        ['देखें https://a.example/x।', 'https://a.example/x'],
        ['See https://a.example/x—it works', 'https://a.example/x'],
        ['\u2066https://a.example/x\u2069', 'https://a.example/x'],
        ['https://a.example/x\u200b', 'https://a.example/x'],
        ['https://a.example/wiki/2024年', encodeURI('https://a.example/wiki/2024年')],
        ['https://a.example/wiki/3D打印', encodeURI('https://a.example/wiki/3D打印')],
        ['https://a.example/wiki/奥迪A4轿车', encodeURI('https://a.example/wiki/奥迪A4轿车')],
        ['https://a.example/v2资料/a.pdf', encodeURI('https://a.example/v2资料/a.pdf')],
        ['请看https://a.example/wiki/环礁', encodeURI('https://a.example/wiki/环礁')],
        ['https://a.example/wiki/C语言', encodeURI('https://a.example/wiki/C语言')],
        ['https://a.example/wiki/君の名は。', encodeURI('https://a.example/wiki/君の名は。')],
        ['See https://bücher.example/é', 'https://xn--bcher-kva.example/%C3%A9'],
        ['Try www.example.com, it works', 'https://www.example.com/'],
        ['https://a.example/ or https://b.example/', 'https://a.example/'],
        ['Not https://:80 but https://b.example/', 'https://b.example/'],
    ])('finds the link in %j', (text, expectedUrl) => {
        expect(findSharedUrl(text)).toBe(expectedUrl);
    });

    it.each([
        '',
        'See you at noon',
        'Edit notes.md today',
        'me@www.example.com',
        'https://',
        'javascript:alert(1)',
        'file:///notes.txt',
    ])('finds no link in %j', text => {
        expect(findSharedUrl(text)).toBeNull();
    });

    it('refuses a link longer than MAX_URL_LENGTH instead of truncating it', () => {
        expect(findSharedUrl(`https://a.example/${'x'.repeat(MAX_URL_LENGTH)}`)).toBeNull();
    });
});
