import { fromBase64url } from '@exodus/bytes/base64.js';
import { utf8toString } from '@exodus/bytes/utf8.js';
import * as v from 'valibot';
import { parseUntrustedJson } from '../json';

const claimsSchema = v.object({ iss: v.string(), sub: v.string() });

/** Google documents two spellings of its issuer. */
export function normalizeIssuer(issuer: string): string {
    return issuer === 'accounts.google.com' ? 'https://accounts.google.com' : issuer;
}

/** Identifies the token's account by issuer and subject. Does not verify the token; the server does. */
export function readAccountKey(idToken: string): string {
    const claimsJson = utf8toString(fromBase64url(idToken.split('.')[1]));
    const { iss, sub } = v.parse(claimsSchema, parseUntrustedJson(claimsJson));
    return JSON.stringify([normalizeIssuer(iss), sub]);
}
