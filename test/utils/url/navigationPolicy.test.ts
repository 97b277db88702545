import { decideNavigation } from '../../../src/utils/url/navigationPolicy';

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
        'intent://scan#Intent;end',
    ])('refuses %j', url => {
        expect(decideNavigation(url)).toEqual({ kind: 'refuse' });
    });

    it('loads the web fallback of an intent URL', () => {
        const url = 'intent://scan#Intent;S.browser_fallback_url=https%3A%2F%2Fexample.org%2Fapp;end';

        expect(decideNavigation(url)).toEqual({ kind: 'load', url: 'https://example.org/app' });
    });

    it('refuses an intent URL whose fallback is not http(s)', () => {
        expect(decideNavigation('intent://scan#Intent;S.browser_fallback_url=tel%3A1;end')).toEqual({ kind: 'refuse' });
    });
});
