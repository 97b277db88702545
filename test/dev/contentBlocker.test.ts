import { shouldBlockRequest } from '../../dev/host/contentBlocker';

const AD_URL = 'https://cdn.adsafeprotected.com/tag.js';
const TRACKER_URL = 'https://static.hotjar.com/tag.js';
const NEWS_URL = 'https://news.example/';

describe("the preview's shouldBlockRequest", () => {
    it.each([
        ['off', AD_URL, false],
        ['standard', AD_URL, true],
        ['standard', TRACKER_URL, false],
        ['strict', TRACKER_URL, true],
    ])('at level %s, for %s, returns %s', (level, requestUrl, isBlocked) => {
        expect(shouldBlockRequest(requestUrl, NEWS_URL, { level, siteLevels: [] })).toBe(isBlocked);
    });

    it.each([
        ['its own site', 'https://www.adsafeprotected.com/'],
        ['a site that has an exception for it', 'https://www.reuters.com/world'],
        ['an origin that the user exempted', NEWS_URL],
    ])('allows an ad host on %s', (_description, topUrl) => {
        const policy = { level: 'strict', siteLevels: [{ origin: 'https://news.example', level: 'off' }] };

        expect(shouldBlockRequest(AD_URL, topUrl, policy)).toBe(false);
    });
});
