import fc from 'fast-check';
import { buildPageSearchText, matchesAllWords, splitSearchWords } from '../../src/utils/textSearch';

function matchesPage(query: string, title: string, url = 'https://site.example/') {
    return matchesAllWords(buildPageSearchText(title, url), splitSearchWords(query));
}

describe('matching a title', () => {
    it.each([
        ['plan QUARTERLY', 'Quarterly plan'],
        ['cafe', 'CAFÉ'],
        ['café', 'Cafe\u0301'],
        ['strasse', 'Straße'],
        ['lodz', 'Łódź'],
        ['istanbul isik', 'İSTANBUL ışık'],
        ['duong viet', 'Đường Việt'],
        ['οδος', 'ΟΔΌΣ'],
        ['οδοσ', 'οδός'],
        ['елка', 'Ёлка'],
        ['שלום', 'שָׁלוֹם'],
        ['احمد', 'أَحْمَد'],
        ['カタカナ abc', 'ｶﾀｶﾅ ＡＢＣ'],
        ['天気\u3000東京', '東京の天気'],
        ['10%25', 'Why 10%25 is 10'],
        ["what's", 'What’s new'],
    ])('finds %s in %s', (query, title) => {
        expect(matchesPage(query, title)).toBe(true);
    });

    it('requires every word', () => {
        expect(matchesPage('quarterly budget', 'Quarterly plan')).toBe(false);
    });

    it('keeps Devanagari words with different vowels apart', () => {
        expect(matchesPage('दिल', 'दाल')).toBe(false);
    });

    it('finds any title by its own text', () => {
        const titles = fc.string({ unit: 'binary' });

        fc.assert(fc.property(titles, title => expect(matchesPage(title, title)).toBe(true)));
    });
});

describe('matching a URL', () => {
    it.each([
        ['москва', 'https://ru.example/wiki/%D0%9C%D0%BE%D1%81%D0%BA%D0%B2%D0%B0'],
        ['munchen', 'https://xn--mnchen-3ya.example/'],
        ['https://www.site.example/caf%C3%A9', 'https://www.site.example/caf%C3%A9'],
        ['%E9t', 'https://site.example/%E9t%E9'],
    ])('finds %s in %s', (query, url) => {
        expect(matchesPage(query, '', url)).toBe(true);
    });

    it('finds any URL when it is pasted whole', () => {
        const urls = fc.webUrl({ withQueryParameters: true });

        fc.assert(fc.property(urls, url => expect(matchesPage(url, '', url)).toBe(true)));
    });

    it('ignores the scheme, which every page has', () => {
        expect(matchesPage('http', 'Home')).toBe(false);
    });
});
