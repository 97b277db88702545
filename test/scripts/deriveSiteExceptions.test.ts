import { deriveSiteExceptions } from '../../scripts/blocklists/deriveSiteExceptions';

const BLOCKED_HOSTS = ['ads.example.com'];

describe('deriveSiteExceptions', () => {
    it.each([
        ['@@||ads.example.com^$domain=news.test', 'news.test ads.example.com'],
        ['@@||ads.example.com/player.js$script,domain=news.test', 'news.test ads.example.com'],
        ['@@||video.ads.example.com^$domain=news.test', 'news.test video.ads.example.com'],
        ['@@||example.com^$domain=news.test', 'news.test example.com'],
    ])('turns %j into %j', (rule, expectedLine) => {
        expect(deriveSiteExceptions([rule], BLOCKED_HOSTS)).toEqual([expectedLine]);
    });

    it.each([
        '||ads.example.com^$domain=news.test',
        '@@||ads.example.com^',
        '@@||ads.example.com^$domain=~news.test',
        '@@||ads.example.com^$domain=news.*',
        '@@||ads.example.com^$popup,domain=news.test',
        '@@||ads.example.com^$~third-party,domain=news.test',
        '@@||example.com/player.js$domain=news.test',
        '@@||cdn.example.com^$domain=news.test',
    ])('takes no pair from %j', rule => {
        expect(deriveSiteExceptions([rule], BLOCKED_HOSTS)).toEqual([]);
    });

    it('lists each site of a rule once, sorted', () => {
        const rules = ['@@||ads.example.com/a.js$domain=b.test|a.test', '@@||ads.example.com/b.js$domain=b.test'];

        expect(deriveSiteExceptions(rules, BLOCKED_HOSTS)).toEqual([
            'a.test ads.example.com',
            'b.test ads.example.com',
        ]);
    });
});
