import { randomUUID } from 'node:crypto';
import { buildWireRecord } from '../fixtures/wireRecords';
import { startTestServer, type TestServer } from './support/testServer';

let server: TestServer;
let subject: string;
let phoneToken: string;
let tabletToken: string;

const pullPage = (idToken: string) => server.client.pull(idToken, { changeToken: null });
const pushRecord = (idToken: string, payload: string) =>
    server.client.push(idToken, { changeToken: null, records: [buildWireRecord({ payload })] });

/** Changes only the unused low bits of the signature's last base64url character. */
function reencodeSignature(idToken: string) {
    return idToken.slice(0, -1) + String.fromCharCode(idToken.charCodeAt(idToken.length - 1) + 1);
}

async function readDatabaseText() {
    const { rows } = await server.database.query("SELECT schema_to_xml('public', true, false, '') AS text");
    return rows[0].text;
}

beforeAll(async () => {
    server = await startTestServer();
});
beforeEach(async () => {
    subject = randomUUID();
    phoneToken = await server.issuer.issueToken(subject);
    tabletToken = await server.issuer.issueToken(subject);
    await pushRecord(phoneToken, `payload of ${subject}`);
    await pullPage(tabletToken);
});
afterAll(() => server.close());

it.each(['unregisterDevice', 'deleteAccount'] as const)('refuses %s without a valid token', async methodName => {
    await expect(server.client[methodName](`${phoneToken}x`)).rejects.toMatchObject({ kind: 'unauthorized' });

    expect((await pullPage(phoneToken)).records).toHaveLength(1);
});

describe('unregistering a device', () => {
    it("leaves the account's records and other devices", async () => {
        await server.client.unregisterDevice(phoneToken);

        expect((await pullPage(tabletToken)).records).toHaveLength(1);
    });

    it('refuses its token under another encoding of the signature', async () => {
        await server.client.unregisterDevice(phoneToken);

        await expect(pullPage(reencodeSignature(phoneToken))).rejects.toMatchObject({ kind: 'unauthorized' });
        expect((await pullPage(reencodeSignature(tabletToken))).records).toHaveLength(1);
    });

    it('keeps the ended registration for a year', async () => {
        await server.client.unregisterDevice(phoneToken);
        await server.database.query(
            "UPDATE device_registrations SET created_at = now() - interval '367 days' WHERE account_id IS NULL",
        );

        await pullPage(await server.createAccountToken());

        const { rows } = await server.database.query('SELECT FROM device_registrations WHERE account_id IS NULL');
        expect(rows).toEqual([]);
    });
});

describe('deleting an account', () => {
    it('leaves neither its subject nor its payloads in any table', async () => {
        expect(await readDatabaseText()).toContain(subject);

        await server.client.deleteAccount(phoneToken);

        expect(await readDatabaseText()).not.toContain(subject);
    });

    it('tells its other devices, whose requests create no account', async () => {
        await server.client.deleteAccount(phoneToken);

        await expect(pushRecord(tabletToken, '{}')).rejects.toMatchObject({ kind: 'accountDeleted' });
        expect(await readDatabaseText()).not.toContain(subject);
    });

    it('lets a new sign-in start an empty account', async () => {
        await server.client.deleteAccount(phoneToken);

        expect(await pullPage(await server.issuer.issueToken(subject))).toMatchObject({ records: [] });
    });

    it('leaves another account', async () => {
        await server.client.deleteAccount(await server.createAccountToken());

        expect((await pullPage(phoneToken)).records).toHaveLength(1);
    });
});
