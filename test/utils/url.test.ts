import { formatHost, getSite, stripCredentials } from '../../src/utils/url';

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
