import {
    buildDistinctNames,
    createUnusedSpaceName,
    validateUnusedSpaceName,
} from '../../../src/utils/records/spaceNames';

describe('validateUnusedSpaceName', () => {
    it.each(['Café Noir', 'café noir', ' Café  Noir ', 'Cafe\u0301 Noir'])('refuses %j as a name in use', name => {
        expect(validateUnusedSpaceName(name, ['Café Noir'])).toBe('Another Space has this name.');
    });

    it('accepts a name that extends one in use', () => {
        expect(validateUnusedSpaceName('Work 2', ['Work'])).toBeNull();
    });
});

describe('createUnusedSpaceName', () => {
    it.each([
        ['Work', ['Personal'], 'Work'],
        ['Work', ['work'], 'Work (2)'],
        ['Work', ['Work', 'Work (2)'], 'Work (3)'],
        ['x'.repeat(40), ['x'.repeat(40)], `${'x'.repeat(36)} (2)`],
    ])('turns %j among %j into %j', (name, usedNames, expectedName) => {
        expect(createUnusedSpaceName(name, usedNames)).toBe(expectedName);
    });
});

describe('buildDistinctNames', () => {
    const spaces = [
        { id: 'a', name: 'Work' },
        { id: 'b', name: 'Work' },
        { id: 'c', name: 'Work (2)' },
    ];

    it("numbers a duplicate without taking another Space's name", () => {
        expect(Object.fromEntries(buildDistinctNames(spaces))).toEqual({ a: 'Work', b: 'Work (3)', c: 'Work (2)' });
    });

    it('does not depend on the order of the Spaces', () => {
        expect(buildDistinctNames([...spaces].reverse())).toEqual(buildDistinctNames(spaces));
    });
});
