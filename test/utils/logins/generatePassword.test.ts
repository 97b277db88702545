import { generatePassword } from '../../../src/utils/logins/generatePassword';

describe('generatePassword', () => {
    it.each([
        [null, 20],
        [64, 20],
        [12, 12],
    ])('for maxLength=%s returns %i characters', (maxLength, expectedLength) => {
        expect(generatePassword(maxLength)).toHaveLength(expectedLength);
    });

    it('always includes both cases, a digit and a symbol', () => {
        const passwords = Array.from({ length: 500 }, () => generatePassword(8));

        expect(passwords.filter(password => !/(?=.*[a-z])(?=.*[A-Z])(?=.*\d)(?=.*[-_!])/.test(password))).toEqual([]);
    });

    it('does not repeat a password', () => {
        expect(new Set(Array.from({ length: 500 }, () => generatePassword())).size).toBe(500);
    });
});
