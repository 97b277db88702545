import { randomUUID } from 'node:crypto';
import Fastify from 'fastify';
import { exportJWK, generateKeyPair, type JWTPayload, SignJWT } from 'jose';
import type { IdentityProvider } from '../../server/settings';
import { TEST_TOKEN_PATH } from './testTokenPath';

const ISSUER = 'https://issuer.atoll.test';
const AUDIENCE = 'atoll-dev';
const ALGORITHM = 'ES256';
const TOKEN_LIFETIME_SECONDS = 600;

export interface TestTokenIssuer {
    url: string;
    identityProvider: IdentityProvider;
    /** `claims` override those of a valid token. */
    issueToken(subject: string, claims?: JWTPayload): Promise<string>;
    close(): Promise<void>;
}

/** Stands in for Apple and Google: signs ID tokens with a per-run key, and serves its JWKS on loopback. */
export async function startTestTokenIssuer(): Promise<TestTokenIssuer> {
    const { privateKey, publicKey } = await generateKeyPair(ALGORITHM);

    function issueToken(subject: string, claims: JWTPayload = {}): Promise<string> {
        const exp = Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SECONDS;
        return new SignJWT({ iss: ISSUER, aud: AUDIENCE, sub: subject, exp, jti: randomUUID(), ...claims })
            .setProtectedHeader({ alg: ALGORITHM })
            .sign(privateKey);
    }

    const app = Fastify();
    app.get('/jwks', async () => ({ keys: [await exportJWK(publicKey)] }));
    app.post<{ Body: string }>(TEST_TOKEN_PATH, request => issueToken(request.body));
    const url = await app.listen({ host: '127.0.0.1', port: 0 });

    return {
        url,
        identityProvider: { issuer: ISSUER, audience: AUDIENCE, jwksUrl: `${url}/jwks` },
        issueToken,
        close: () => app.close(),
    };
}
