import { classifyAddressInput } from '../../../src/utils/url/addressInput';

describe('classifyAddressInput', () => {
    it.each([
        ['wikipedia.org', 'https://wikipedia.org/'],
        ['  news.example.co.uk/a?b=c ', 'https://news.example.co.uk/a?b=c'],
        ['HTTP://Example.org', 'http://example.org/'],
        ['example.org:80', 'http://example.org/'],
        ['münchen.de', 'https://xn--mnchen-3ya.de/'],
        ['my_blog.example.com', 'https://my_blog.example.com/'],
        ['blog-.example.com', 'https://blog-.example.com/'],
        ['nas.localdomain', 'http://nas.localdomain/'],
        ['localhost:3000', 'http://localhost:3000/'],
        ['router:8080', 'http://router:8080/'],
        ['wiki.corp', 'http://wiki.corp/'],
        ['192.0.2.7/admin', 'http://192.0.2.7/admin'],
        ['[::1]:3000', 'http://[::1]:3000/'],
        ['https://a.example\\@b.example/', 'https://a.example/@b.example/'],
    ])('reads %j as the URL %s', (text, url) => {
        expect(classifyAddressInput(text)).toEqual({ kind: 'url', url });
    });

    it.each([
        'weather',
        '1.2',
        '24/7',
        'tcp/ip stack',
        '10:30',
        'ada@example.org',
        'example.org is down',
        'site:example.org',
        'javascript: a guide',
        'https://',
    ])('reads %j as a search', text => {
        expect(classifyAddressInput(text)).toEqual({ kind: 'search', query: text, alternativeUrl: null });
    });

    it('offers a dotted word with an unknown suffix as an address too', () => {
        expect(classifyAddressInput('node.js')).toEqual({
            kind: 'search',
            query: 'node.js',
            alternativeUrl: 'http://node.js/',
        });
    });

    it('offers a single label with a path as an address too', () => {
        expect(classifyAddressInput('boatcam/live')).toMatchObject({ alternativeUrl: 'http://boatcam/live' });
    });

    it.each(['mailto:ada@example.org', 'tel:+15550100', 'slack://open'])('reads %j as an external URL', url => {
        expect(classifyAddressInput(url)).toEqual({ kind: 'externalUrl', url });
    });
});
