import urlParser from 'whatwg-url/lib/url-state-machine';
import { getDocumentOrigin } from '../../../src/utils/permissions';
import { formatHost, getHttpOrigin, getSite, stripCredentials } from '../../../src/utils/url/url';

it.each([
    ['https://www.example.org/path', 'example.org'],
    ['http://localhost:8080/', 'localhost:8080'],
    ['https://bücher.example/', 'xn--bcher-kva.example'],
    ['https://bank.example@other.example/', 'other.example'],
    ['about:blank', 'about:blank'],
])('formatHost shows %s as %s', (url, expectedHost) => {
    expect(formatHost(url)).toBe(expectedHost);
});

it.each([
    ['mail.example.co.uk', 'example.co.uk'],
    ['ada.github.io', 'ada.github.io'],
    ['127.0.0.1', '127.0.0.1'],
])('getSite maps %s to %s', (hostname, expectedSite) => {
    expect(getSite(hostname)).toBe(expectedSite);
});

it('stripCredentials removes the username and password only', () => {
    expect(stripCredentials('https://ada:secret@example.org/@ada')).toBe('https://example.org/@ada');
});

describe('a very long URL', () => {
    const padding = 'a'.repeat(100_000);

    afterEach(() => jest.restoreAllMocks());

    describe.each([
        ['path', `https://example.org/@${padding}`],
        ['password', `https://bank.example:${padding}@example.org/`],
        ['host', `https://${padding}.example/`],
    ])('with its length in the %s', (_part, url) => {
        it.each([formatHost, getHttpOrigin, getDocumentOrigin, stripCredentials])(
            'does not reach the parser through %p',
            readUrl => {
                const parseURL = jest.spyOn(urlParser, 'parseURL');

                readUrl(url);

                expect(parseURL.mock.calls.some(([text]) => text.includes(padding))).toBe(false);
            },
        );
    });

    it('cannot hide its host behind its credentials', () => {
        expect(formatHost(`https://bank.example:${padding}@example.org/`)).toBe('example.org');
    });
});

it('getHttpOrigin ends the host at a backslash', () => {
    expect(getHttpOrigin('https://a.example\\@b.example/')).toBe('https://a.example');
});
