import { createRemoteJWKSet, decodeJwt, errors, jwtVerify } from 'jose';
import { normalizeIssuer } from '../src/utils/sync/syncIdToken';
import { HttpError } from './httpError';
import type { IdentityProvider } from './settings';

export interface Identity {
    issuer: string;
    subject: string;
}

/** Resolves null for an invalid token, and throws HTTP 503 if the provider's signing keys cannot be fetched. */
export type IdTokenVerifier = (idToken: string) => Promise<Identity | null>;

const INVALID_TOKEN_ERRORS = [
    errors.JOSEAlgNotAllowed,
    errors.JOSENotSupported,
    errors.JWKSMultipleMatchingKeys,
    errors.JWKSNoMatchingKey,
    errors.JWSInvalid,
    errors.JWSSignatureVerificationFailed,
    errors.JWTClaimValidationFailed,
    errors.JWTExpired,
    errors.JWTInvalid,
];

export function createIdTokenVerifier(identityProviders: readonly IdentityProvider[]): IdTokenVerifier {
    const providers = identityProviders.map(provider => ({
        issuer: normalizeIssuer(provider.issuer),
        audience: provider.audience,
        keySet: createRemoteJWKSet(new URL(provider.jwksUrl)),
    }));

    return async idToken => {
        try {
            // The unverified claims only select the provider.
            const { iss = '', aud } = decodeJwt(idToken);
            const provider = providers.find(
                ({ issuer, audience }) => issuer === normalizeIssuer(iss) && [aud].flat().includes(audience),
            );
            if (!provider) {
                return null;
            }
            const { issuer, audience, keySet } = provider;
            const { payload } = await jwtVerify(idToken, keySet, {
                issuer: iss,
                audience,
                algorithms: ['RS256', 'ES256'],
                requiredClaims: ['exp'],
            });
            return payload.sub ? { issuer, subject: payload.sub } : null;
        } catch (error) {
            if (INVALID_TOKEN_ERRORS.some(errorClass => error instanceof errorClass)) {
                return null;
            }
            throw new HttpError(
                503,
                'identityProviderUnavailable',
                "The identity provider's JWKS could not be fetched",
            );
        }
    };
}
