import {
    findLongestMatch,
    formatLinkPattern,
    listLinkPatterns,
    parseLinkPattern,
} from '../../../src/utils/url/linkPatterns';

function findMatch(patternTexts: string[], url: string) {
    const match = findLongestMatch(
        patternTexts.map(text => parseLinkPattern(text)!),
        url,
    );
    return match && formatLinkPattern(match);
}

describe('findLongestMatch', () => {
    it.each([
        ['example.com', 'http://www.example.com/'],
        ['example.com', 'https://acme.example.com/a'],
        ['example.com', 'https://example.com./a'],
        ['example.com/acme', 'https://example.com/acme?tab=1'],
        ['example.com/acme', 'https://example.com/ACME/issues/7'],
        ['bücher.de/é', 'https://xn--bcher-kva.de/%C3%A9/1'],
        ['localhost:3000', 'http://localhost:3000/'],
    ])('matches %s to %s', (patternText, url) => {
        expect(findMatch([patternText], url)).toBeDefined();
    });

    it.each([
        ['example.com', 'https://notexample.com/'],
        ['example.com', 'https://example.com.other.example/'],
        ['example.com', 'https://example.com@other.example/'],
        ['example.com', 'https://example.com:8443/'],
        ['example.com/acme', 'https://example.com/acme-old'],
        ['example.com/acme', 'https://example.com/?next=/acme'],
    ])('does not match %s to %s', (patternText, url) => {
        expect(findMatch([patternText], url)).toBeUndefined();
    });

    it('prefers the longer path', () => {
        expect(findMatch(['a.com/x', 'a.com/x/y', 'a.com'], 'https://a.com/x/y/z')).toBe('a.com/x/y');
    });

    it('prefers the longer host to the longer path', () => {
        expect(findMatch(['acme.a.com', 'a.com/tickets'], 'https://acme.a.com/tickets')).toBe('acme.a.com');
    });
});

describe('parseLinkPattern', () => {
    it.each([
        '',
        '/acme',
        '*.a.com',
        'a.com/*',
        'a.com/?org=1',
        'ada@a.com',
        'ftp://a.com',
        `a.com/${'x'.repeat(512)}`,
    ])('refuses %j', text => {
        expect(parseLinkPattern(text)).toBeNull();
    });
});

describe('listLinkPatterns', () => {
    it('lists the host and up to three path segments', () => {
        expect(listLinkPatterns('https://a.com/mail/u/1/x?y').map(formatLinkPattern)).toEqual([
            'a.com',
            'a.com/mail',
            'a.com/mail/u',
            'a.com/mail/u/1',
        ]);
    });

    it('omits the patterns that would lose to the current match', () => {
        const patterns = listLinkPatterns('https://a.com/x/y', { host: 'a.com', pathPrefix: '/x' });

        expect(patterns.map(formatLinkPattern)).toEqual(['a.com/x', 'a.com/x/y']);
    });
});
