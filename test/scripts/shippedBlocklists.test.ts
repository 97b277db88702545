import { readFileSync } from 'node:fs';
import path from 'node:path';
import { hasParentIn } from '../../scripts/blocklists/deriveBlockedHosts';

const MAX_WEBKIT_RULE_COUNT = 150_000;

function readLines(fileName) {
    return readFileSync(path.join(__dirname, '../../assets/blocklists', fileName), 'utf8')
        .trimEnd()
        .split('\n');
}

function isBlocked(blockedHosts, host) {
    return blockedHosts.has(host) || hasParentIn(blockedHosts, host);
}

const standardHosts = new Set(readLines('ads.txt'));
const strictHosts = new Set([...standardHosts, ...readLines('trackers.txt')]);

describe('the shipped host lists', () => {
    it.each([
        'securepubads.g.doubleclick.net',
        'pagead2.googlesyndication.com',
        'ib.adnxs.com',
        'c.amazon-adsystem.com',
        'ads.pubmatic.com',
        'fastlane.rubiconproject.com',
    ])('block the ad host %s at the standard level', host => {
        expect(isBlocked(standardHosts, host)).toBe(true);
    });

    it.each([
        'www.google-analytics.com',
        'www.googletagmanager.com',
        'static.hotjar.com',
        'www.clarity.ms',
        'api.mixpanel.com',
    ])('block the tracker host %s at the strict level only', host => {
        expect(isBlocked(strictHosts, host)).toBe(true);
        expect(isBlocked(standardHosts, host)).toBe(false);
    });

    it.each([
        'accounts.google.com',
        'apis.google.com',
        'www.google.com',
        'www.gstatic.com',
        'identitytoolkit.googleapis.com',
        'appleid.apple.com',
        'appleid.cdn-apple.com',
        'login.microsoftonline.com',
        'login.live.com',
        'aadcdn.msftauth.net',
        'www.facebook.com',
        'connect.facebook.net',
        'github.com',
        'www.linkedin.com',
        'login.yahoo.com',
        'www.amazon.com',
        'www.paypal.com',
        'login.salesforce.com',
        'id.atlassian.com',
        'slack.com',
        'login.okta.com',
        'cdn.auth0.com',
        'www.recaptcha.net',
        'js.hcaptcha.com',
        'challenges.cloudflare.com',
    ])('allow the sign-in host %s', host => {
        expect(isBlocked(strictHosts, host)).toBe(false);
    });
});

describe.each(['ads.txt', 'trackers.txt'])('%s', fileName => {
    it('has one lower-case host on each line', () => {
        expect(readLines(fileName).filter(line => !/^[a-z\d_-]+(\.[a-z\d_-]+)+$/.test(line))).toEqual([]);
    });

    it('fits in one WebKit content rule list', () => {
        expect(readLines(fileName).length).toBeLessThan(MAX_WEBKIT_RULE_COUNT);
    });
});

describe('exceptions.txt', () => {
    it('has one lower-case site and host on each line', () => {
        expect(readLines('exceptions.txt').filter(line => !/^[a-z\d._-]+ [a-z\d._-]+$/.test(line))).toEqual([]);
    });

    it.each(['bbc.com', 'reuters.com'])('allows %s a host that the standard level blocks', site => {
        const pairs = readLines('exceptions.txt').map(line => line.split(' '));

        expect(pairs.some(([pairSite, host]) => pairSite === site && isBlocked(standardHosts, host))).toBe(true);
    });
});
