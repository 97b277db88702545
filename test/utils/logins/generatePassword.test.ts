import { NO_PASSWORD_CONSTRAINTS } from '../../../src/constants/passwordCharacters';
import { generatePassword } from '../../../src/utils/logins/generatePassword';

const generateWith = constraints => generatePassword({ ...NO_PASSWORD_CONSTRAINTS, ...constraints });

describe('generatePassword', () => {
    it.each([
        [{}, /^[a-zA-Z][\w!-]{19}$/],
        [{ maxLength: 64 }, /^.{20}$/],
        [{ minLength: 32 }, /^.{32}$/],
        [{ maxLength: 8 }, /^(?=.*[a-z])(?=.*[A-Z])(?=.*\d)(?=.*[-_!]).{8}$/],
        [{ rules: 'minlength: 6; maxlength: 10;', maxLength: 12 }, /^.{10}$/],
        [{ rules: 'required: lower; required: digit' }, /^(?=.*[a-z])(?=.*\d)[a-z\d]+$/],
        [{ rules: 'REQUIRED: [;,]]; allowed: Upper' }, /^(?=.*[;,\]])[A-Z;,\]]+$/],
        [{ rules: 'required: [0]; required: [&]; allowed: lower' }, /^(?=.*0)(?=.*&)[a-z0&]+$/],
        [{ rules: 'allowed: digit; max-consecutive: 1' }, /^(?!.*(.)\1)\d{20}$/],
        [{ rules: 'colour: blue; required: emoji; maxlength: many' }, /^[\w!-]{20}$/],
    ])('with %j always matches %s', (constraints, expectedPattern) => {
        const passwords = Array.from({ length: 200 }, () => generateWith(constraints));

        expect(passwords.filter(password => !expectedPattern.test(password))).toEqual([]);
    });

    it.each([
        { minLength: 12, maxLength: 8 },
        { rules: 'minlength: 999999999' },
        { rules: 'allowed: [a]; max-consecutive: 2' },
    ])('refuses %j', constraints => {
        expect(() => generateWith(constraints)).toThrow("this site's rules");
    });

    it('combines the rules with the limits of a pattern', () => {
        const constraints = { ...NO_PASSWORD_CONSTRAINTS, rules: 'required: special; allowed: lower' };

        expect(generatePassword(constraints, { length: 9, characters: 'abcD#' })).toMatch(/^(?=.*#)[abc#]{9}$/);
    });

    it('does not repeat a password', () => {
        expect(new Set(Array.from({ length: 500 }, () => generatePassword())).size).toBe(500);
    });
});
