import { generateOneTimeCode, getTotpAccountName, parseTotpSecret } from '../../../src/utils/logins/totp';

/** The seeds of RFC 6238, appendix B, in base32: "1234567890" repeated to 20, 32 and 64 bytes. */
const DIGITS_BASE32 = 'GEZDGNBVGY3TQOJQ';
const RFC_SECRETS = {
    SHA1: DIGITS_BASE32.repeat(2),
    SHA256: `${DIGITS_BASE32.repeat(3)}GEZA`,
    SHA512: `${DIGITS_BASE32.repeat(6)}GEZDGNA`,
};
const KEY = RFC_SECRETS.SHA1;

describe('generateOneTimeCode', () => {
    it.each([
        [59, '94287082', '46119246', '90693936'],
        [1111111109, '07081804', '68084774', '25091201'],
        [1111111111, '14050471', '67062674', '99943326'],
        [1234567890, '89005924', '91819424', '93441116'],
        [2000000000, '69279037', '90698825', '38618901'],
        [20000000000, '65353130', '77737706', '47863826'],
    ])("gives RFC 6238's codes at %d seconds", (seconds, ...expectedCodes) => {
        const uris = Object.entries(RFC_SECRETS).map(([algorithm, secret]) =>
            parseTotpSecret(`otpauth://totp/ada?secret=${secret}&algorithm=${algorithm}&digits=8`),
        );

        expect(uris.map(uri => generateOneTimeCode(uri!, seconds * 1000).code)).toEqual(expectedCodes);
    });

    it("expires at the end of the link's period", () => {
        const totpUri = parseTotpSecret(`otpauth://totp/ada?secret=${KEY}&period=60`)!;

        expect(generateOneTimeCode(totpUri, 61_500)).toMatchObject({ expiresAt: 120_000, periodMs: 60_000 });
    });
});

describe('parseTotpSecret', () => {
    it.each([
        ['a setup key', KEY],
        ['a key in lower-case groups', ' gezd gnbv gy3t qojq-gezd-gnbv\u00a0gy3t qojq\n'],
        ['a padded key', `${KEY}====`],
        ['a link', `otpauth://totp/Mail:ada%40example.com?secret=${KEY}&issuer=Mail`],
        ['a link with an empty label', `otpauth://totp/?secret=${KEY}`],
        ['a link with no path', `otpauth://totp?secret=${KEY}`],
        ['a link with empty parameters', `otpauth://totp/ada?digits=&secret=${KEY}&`],
        ['a link with spaces in its key', `otpauth://totp/ada?secret=${DIGITS_BASE32}%20${DIGITS_BASE32}`],
        ["a link with Apple's scheme", `apple-otpauth://totp/ada?secret=${KEY}`],
    ])('accepts %s', (_form, text) => {
        expect(generateOneTimeCode(parseTotpSecret(text)!, 59_000).code).toBe('287082');
    });

    it.each([
        ['empty text', ''],
        ['a code', '234567'],
        ['a word', 'password'],
        ['a character outside base32', `${KEY}1`],
        ['a counter-based link', `otpauth://hotp/ada?secret=${KEY}&counter=0`],
        ['a link with no secret', 'otpauth://totp/ada?issuer=Mail'],
        ['an unknown algorithm', `otpauth://totp/ada?secret=${KEY}&algorithm=MD5`],
        ['a period of zero', `otpauth://totp/ada?secret=${KEY}&period=0`],
        ["Bitwarden's Steam secret", `steam://${KEY}`],
        ["KeePassXC's Steam secret", `otpauth://totp/ada?secret=${KEY}&digits=5&encoder=steam`],
        ['text over 4,000 characters', 'A'.repeat(4_001)],
    ])('returns null for %s', (_form, text) => {
        expect(parseTotpSecret(text)).toBeNull();
    });
});

describe('getTotpAccountName', () => {
    it.each([
        [`otpauth://totp/Mail:ada%40example.com?secret=${KEY}`, 'ada@example.com'],
        [KEY, ''],
    ])('reads %s as "%s"', (text, expectedName) => {
        expect(getTotpAccountName(parseTotpSecret(text)!)).toBe(expectedName);
    });
});
