import { BUILT_IN_SEARCH_ENGINES } from '../../src/constants/searchEngines';
import { buildSearchUrl, validateSearchEngine } from '../../src/utils/searchEngines';

const VALID_DRAFT = { name: 'Docs', template: 'https://docs.example/?q=%s' };

function validateDraft(fields: Partial<typeof VALID_DRAFT>) {
    return validateSearchEngine({ ...VALID_DRAFT, ...fields }, BUILT_IN_SEARCH_ENGINES);
}

describe('buildSearchUrl', () => {
    it.each([
        ['a b', 'a%20b'],
        ['$& $1', '%24%26%20%241'],
        ['c++ #1 a=b', 'c%2B%2B%20%231%20a%3Db'],
        ['100%s', '100%25s'],
        ['é😀', '%C3%A9%F0%9F%98%80'],
    ])('encodes %s as %s', (query, expectedValue) => {
        expect(buildSearchUrl(VALID_DRAFT.template, query)).toBe(`https://docs.example/?q=${expectedValue}`);
    });

    it('encodes a lone surrogate as the replacement character', () => {
        expect(buildSearchUrl(VALID_DRAFT.template, '\ud83d')).toBe('https://docs.example/?q=%EF%BF%BD');
    });
});

describe('validateSearchEngine', () => {
    it.each([' https://docs.example/?q=%s\n', 'HTTPS://docs.example/%s', 'https://docs.example:8443/#%s'])(
        'accepts the template %j',
        template => {
            expect(validateDraft({ template })).toEqual({ name: null, template: null });
        },
    );

    it.each([
        ['https://docs.example/', /Put %s in/],
        ['http://docs.example/?q=%s', /https/],
        ['httpsx://docs.example/?q=%s', /https/],
        ['https://docs example/?q=%s', /valid/],
        ['https://docs.example/\n?q=%s', /valid/],
        ['https://%s.example/', /after the site's name/],
        ['https://user:secret@docs.example/?q=%s', /password/],
    ])('rejects the template %j', (template, expectedError) => {
        expect(validateDraft({ template }).template).toMatch(expectedError);
    });

    it.each([
        ['  ', /Enter a name/],
        ['x'.repeat(41), /40 characters/],
        ['google', /has this name/],
    ])('rejects the name %j', (name, expectedError) => {
        expect(validateDraft({ name }).name).toMatch(expectedError);
    });
});
