import { validateLoginRecords } from '../../../src/utils/logins/loginRecords';
import { CARD_NUMBER, formatBitwardenVault, formatProtonVaults, readExport } from '../../fixtures/exportFiles';
import { ADA } from '../../fixtures/logins';
import { TOTP_KEY, TOTP_URI } from '../../fixtures/secrets';

const OTHER_ORIGIN = 'https://other.example';

async function readRecords(text: string) {
    return (await readExport(text)).parts[0].source.records;
}

async function readVault(text: string) {
    return validateLoginRecords(await readRecords(text));
}

describe("Bitwarden's JSON", () => {
    function readItem(fields: object, loginFields: object = {}) {
        const login = { username: ADA.username, password: ADA.password, uris: [{ uri: ADA.origin }], ...loginFields };
        return readVault(formatBitwardenVault([{ type: 1, name: 'Mail', notes: null, login, ...fields }]));
    }

    it('gives a login with its note and its bare setup key', async () => {
        const { logins } = await readItem({ notes: 'Recovery code' }, { totp: TOTP_KEY });

        expect(logins).toMatchObject([{ ...ADA, note: 'Recovery code', totpUri: TOTP_URI }]);
    });

    it('gives no login for a site on which the item is never filled', async () => {
        const { logins } = await readItem(
            {},
            {
                uris: [
                    { uri: OTHER_ORIGIN, match: 5 },
                    { uri: ADA.origin, match: null },
                ],
            },
        );

        expect(logins).toMatchObject([ADA]);
    });

    it.each([
        ['trashed', { deletedDate: '2024-01-01T00:00:00Z' }, {}],
        ['notLogin', { type: 2, login: undefined }, {}],
        ['noWebAddress', {}, { uris: null }],
        ['noPassword', {}, { password: null, fido2Credentials: [{}] }],
        ['unreadable', {}, { password: 1234 }],
    ])('names an item that is skipped as %s', async (reason, fields, loginFields) => {
        const { skippedRows } = await readItem(fields, loginFields);

        expect(skippedRows).toEqual([{ rowNumber: 1, title: 'Mail', reasons: [reason], hasSecret: true }]);
    });

    it('names what an imported login leaves behind', async () => {
        const { partialRows } = await readItem({ fields: [{}], passwordHistory: [{}] }, { fido2Credentials: [{}] });

        expect(partialRows).toMatchObject([{ reasons: ['customFields', 'passkey', 'oldPasswords'] }]);
    });

    it('keeps only the name of a card', async () => {
        const card = { type: 3, name: 'Visa', notes: CARD_NUMBER, card: { number: CARD_NUMBER } };

        const records = await readRecords(formatBitwardenVault([card]));

        expect(records).toMatchObject([{ title: 'Visa' }]);
        expect(JSON.stringify(records)).not.toContain(CARD_NUMBER);
    });

    it('is refused above 5,000 items', async () => {
        await expect(readExport(formatBitwardenVault(Array(5001).fill({ type: 2 })))).rejects.toThrow('5,000 items');
    });
});

describe("Proton Pass's JSON", () => {
    function createItem(contentFields: object = {}, fields: object = {}, type = 'login') {
        const content = { itemUsername: ADA.username, password: ADA.password, urls: [ADA.origin], ...contentFields };
        return { state: 1, data: { type, metadata: { name: 'Mail', note: 'Note' }, content }, ...fields };
    }

    it.each([
        ['its code', { totpUri: TOTP_URI }, { ...ADA, note: 'Note', totpUri: TOTP_URI }],
        [
            'an email address alone',
            { itemUsername: '', itemEmail: 'ada@example.com' },
            { username: 'ada@example.com', note: 'Note' },
        ],
        [
            'a username and an email address',
            { itemEmail: 'ada@example.com' },
            { username: 'ada', note: 'Note\nEmail: ada@example.com' },
        ],
        ['the username of an old export', { itemUsername: undefined, username: 'old' }, { username: 'old' }],
        [
            'autofill rules',
            {
                urls: [],
                autofillUrls: [
                    { url: OTHER_ORIGIN, mode: 2 },
                    { url: ADA.origin, mode: 1 },
                ],
            },
            ADA,
        ],
    ])('gives a login with %s', async (_description, contentFields, expectedLogin) => {
        const { logins } = await readVault(formatProtonVaults([createItem(contentFields)]));

        expect(logins).toMatchObject([expectedLogin]);
    });

    it('reads every vault', async () => {
        const { logins } = await readVault(formatProtonVaults([createItem()], [createItem({ itemUsername: 'bob' })]));

        expect(logins.map(({ username }) => username)).toEqual(['ada', 'bob']);
    });

    it.each([
        ['trashed', createItem({}, { state: 2 })],
        ['notLogin', createItem({ number: CARD_NUMBER }, {}, 'creditCard')],
    ])('names an item that is skipped as %s', async (reason, item) => {
        const { skippedRows } = await readVault(formatProtonVaults([item]));

        expect(skippedRows).toEqual([{ rowNumber: 1, title: 'Mail', reasons: [reason], hasSecret: true }]);
    });
});
