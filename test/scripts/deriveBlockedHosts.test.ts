import { deriveBlockedHosts } from '../../scripts/blocklists/deriveBlockedHosts';

describe('deriveBlockedHosts', () => {
    it.each([
        '||ads.example.com^',
        '||ADS.Example.com^\r',
        '||ads.example.com^$third-party',
        '||ads.example.com^$script,third-party,xmlhttprequest',
    ])('takes the host of %j', rule => {
        expect(deriveBlockedHosts(rule, [])).toEqual(['ads.example.com']);
    });

    it.each([
        '! ||ads.example.com^',
        'example.com##.banner',
        '||example.com/ads/',
        '||example.com^*/ads.js',
        '||ads.*.example.com^',
        '||com^',
        '||example.com^$popup',
        '||example.com^$image',
        '||example.com^$~third-party',
        '||example.com^$domain=news.example',
        '||example.com^$script,xmlhttprequest,domain=news.example',
        '||example.com^$third-party,domain=~news.example',
        '@@||example.com^',
    ])('takes no host from %j', rule => {
        expect(deriveBlockedHosts(rule, [])).toEqual([]);
    });

    it.each([
        '@@||ads.example.com^',
        '@@||ads.example.com/player.js$script',
        '@@||example.com^',
        '@@||login.ads.example.com^',
    ])('leaves out a host that has the exception %j', exception => {
        expect(deriveBlockedHosts('||ads.example.com^', [exception])).toEqual([]);
    });

    it.each([
        '@@||ads.example.com^$domain=news.example',
        '@@||ads.example.com^$~third-party',
        '@@||ads.example.com^$popup',
        '@@||ads.example.com/logo.png$image,third-party',
        '@@||example.com/player.js',
        '@@||downloads.example.com^',
    ])('keeps a host despite the exception %j', exception => {
        expect(deriveBlockedHosts('||ads.example.com^', [exception])).toEqual(['ads.example.com']);
    });

    it('sorts the hosts and lists each once', () => {
        expect(deriveBlockedHosts('||b.example^\n||a.example^\n||b.example^', [])).toEqual(['a.example', 'b.example']);
    });

    it('omits a host that its parent domain covers', () => {
        expect(deriveBlockedHosts('||cdn.ads.example^\n||ads.example^', [])).toEqual(['ads.example']);
    });
});
