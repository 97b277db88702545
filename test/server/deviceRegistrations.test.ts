import { createHash, randomUUID } from 'node:crypto';
import { UnsecuredJWT } from 'jose';
import { startTestTokenIssuer } from '../../dev/sync/testTokenIssuer';
import { buildWireRecord } from '../fixtures/wireRecords';
import { startTestServer, type TestServer } from './support/testServer';

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

let server: TestServer;

const pullPage = idToken => server.client.pull(idToken, { changeToken: null });
const hashToken = idToken => createHash('sha256').update(idToken).digest('hex');
const expectUnauthorized = idToken => expect(pullPage(idToken)).rejects.toMatchObject({ kind: 'unauthorized' });

/** Registers a device, then moves the server process's clock past the token's expiry. */
async function registerAndExpireToken() {
    const idToken = await server.createAccountToken();
    await pullPage(idToken);
    jest.useFakeTimers({
        now: Date.now() + 3_600_000,
        doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate', 'setTimeout', 'clearTimeout'],
    });
    return idToken;
}

function backdateRegistration(idToken, column, age) {
    const sql = `UPDATE device_registrations SET ${column} = ${column} - $1::interval WHERE token_hash = $2`;
    return server.database.query(sql, [age, hashToken(idToken)]);
}

beforeAll(async () => {
    server = await startTestServer();
});
afterEach(() => jest.useRealTimers());
afterAll(() => server.close());

describe('first use of a token', () => {
    it.each([
        ['a wrong issuer', { iss: 'https://other.test' }],
        ['a wrong audience', { aud: 'other-app' }],
        ['a past expiry', { exp: 1 }],
        ['no expiry', { exp: undefined }],
        ['no subject', { sub: undefined }],
    ])('answers 401 to %s', async (_description, claims) => {
        await expectUnauthorized(await server.issuer.issueToken('alice', claims));
    });

    it('answers 401 to a wrong signature', async () => {
        const otherIssuer = await startTestTokenIssuer();
        await otherIssuer.close();

        await expectUnauthorized(await otherIssuer.issueToken('alice'));
    });

    it('answers 401 to an unsigned token', async () => {
        const { issuer, audience } = server.issuer.identityProvider;
        const token = new UnsecuredJWT({ iss: issuer, aud: audience, sub: 'alice' }).setExpirationTime('1h');

        await expectUnauthorized(token.encode());
    });

    it.each(['', 'not-a-jwt'])('answers 401 to the malformed token "%s"', async idToken => {
        await expectUnauthorized(idToken);
    });

    it('answers 503 when the JWKS is unavailable', async () => {
        const provider = { ...server.issuer.identityProvider, jwksUrl: `${server.issuer.url}/missing` };
        const { client } = await server.startInstance({ IDENTITY_PROVIDERS: JSON.stringify([provider]) });

        const response = client.pull(await server.createAccountToken(), { changeToken: null });

        await expect(response).rejects.toThrow('HTTP status 503');
    });

    it.each(GOOGLE_ISSUERS)(
        "treats both spellings of Google's issuer as one account when configured with %s",
        async issuer => {
            const providers = [{ ...server.issuer.identityProvider, issuer }];
            const { client } = await server.startInstance({ IDENTITY_PROVIDERS: JSON.stringify(providers) });
            const subject = randomUUID();
            const idTokens = await Promise.all(GOOGLE_ISSUERS.map(iss => server.issuer.issueToken(subject, { iss })));

            await client.push(idTokens[0], { changeToken: null, records: [buildWireRecord()] });

            expect((await client.pull(idTokens[1], { changeToken: null })).records).toHaveLength(1);
        },
    );

    it('treats one subject of two issuers as two accounts', async () => {
        const providers = [server.issuer.identityProvider, { ...server.issuer.identityProvider, issuer: 'other' }];
        const { client } = await server.startInstance({ IDENTITY_PROVIDERS: JSON.stringify(providers) });
        const pullRecords = async claims =>
            (await client.pull(await server.issuer.issueToken('bob', claims), { changeToken: null })).records;

        await client.push(await server.issuer.issueToken('bob'), { changeToken: null, records: [buildWireRecord()] });

        expect(await pullRecords({ iss: 'other' })).toHaveLength(0);
        expect(await pullRecords({})).toHaveLength(1);
    });
});

describe('a device registration', () => {
    it("outlasts the token's expiry", async () => {
        const idToken = await registerAndExpireToken();

        expect(await pullPage(idToken)).toMatchObject({ records: [] });
    });

    it.each([
        ['last_used_at', '61 days'],
        ['created_at', '367 days'],
    ])('expires when %s is %s old', async (column, age) => {
        const idToken = await registerAndExpireToken();

        await backdateRegistration(idToken, column, age);

        await expectUnauthorized(idToken);
    });

    it('restarts its idle period at each request', async () => {
        const idToken = await registerAndExpireToken();
        await backdateRegistration(idToken, 'last_used_at', '59 days');
        await pullPage(idToken);

        await backdateRegistration(idToken, 'last_used_at', '59 days');

        expect(await pullPage(idToken)).toMatchObject({ records: [] });
    });

    it('revokes its device when deleted', async () => {
        const idToken = await registerAndExpireToken();

        await server.database.query('DELETE FROM device_registrations WHERE token_hash = $1', [hashToken(idToken)]);

        await expectUnauthorized(idToken);
    });
});
