import { parseSettings } from '../../server/settings';

const provider = { issuer: 'https://issuer.test', audience: 'atoll', jwksUrl: 'https://issuer.test/jwks' };
const environment = { DATABASE_URL: 'postgres:///atoll', PORT: '8080', IDENTITY_PROVIDERS: JSON.stringify([provider]) };

it('reads the required settings', () => {
    expect(parseSettings(environment)).toMatchObject({
        databaseUrl: 'postgres:///atoll',
        port: 8080,
        identityProviders: [provider],
    });
});

it('names every missing setting', () => {
    expect(() => parseSettings({})).toThrow(
        'DATABASE_URL: is not set\nPORT: is not set\nIDENTITY_PROVIDERS: is not set',
    );
});

it.each([
    ['PORT', 'http', 'PORT: '],
    ['IDENTITY_PROVIDERS', 'apple', 'IDENTITY_PROVIDERS: must be a JSON array'],
    ['IDENTITY_PROVIDERS', JSON.stringify([{ ...provider, audience: undefined }]), '0.audience: is not set'],
    ['IDENTITY_PROVIDERS', JSON.stringify([{ ...provider, jwksUrl: 'http://issuer.test' }]), 'must use https'],
])('rejects %s=%s', (name, value, expectedMessage) => {
    expect(() => parseSettings({ ...environment, [name]: value })).toThrow(expectedMessage);
});
