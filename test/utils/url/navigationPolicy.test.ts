import { decideNavigation, findIntentFallbackUrl } from '../../../src/utils/url/navigationPolicy';

describe('decideNavigation', () => {
    it('loads an https URL', () => {
        expect(decideNavigation('https://example.org')).toEqual({ kind: 'load', url: 'https://example.org/' });
    });

    it('asks before another scheme', () => {
        expect(decideNavigation('tel:+15550100')).toEqual({ kind: 'askToOpenApp', url: 'tel:+15550100' });
    });

    it.each([
        'file:///data/notes.txt',
        'content://media/1',
        ' Java\nScript:print()',
        'data:text/html,hi',
        'FIDO:/0123',
        'intent:/0123#Intent;scheme=%46ido;end',
        'intent:fido:/0123#Intent;end',
        'intent://media/1#Intent;scheme=shop;scheme=content;end',
    ])('refuses %j', url => {
        expect(decideNavigation(url)).toEqual({ kind: 'refuse' });
    });

    it('asks before an intent URL', () => {
        const url = 'intent://scan#Intent;scheme=shop;end';

        expect(decideNavigation(url)).toEqual({ kind: 'askToOpenApp', url });
    });
});

describe('findIntentFallbackUrl', () => {
    it.each([
        ['intent://scan#Intent;S.browser_fallback_url=https%3A%2F%2Fexample.org%2Fapp;end', 'https://example.org/app'],
        ['intent://scan#Intent;S.browser_fallback_url=tel%3A1;end', null],
        ['intent://scan#Intent;S.browser_fallback_url=%;end', null],
        ['intent://scan#Intent;end', null],
        ['shop://scan;S.browser_fallback_url=https%3A%2F%2Fexample.org', null],
    ])('reads %j as %j', (url, expectedUrl) => {
        expect(findIntentFallbackUrl(url)).toBe(expectedUrl);
    });
});
