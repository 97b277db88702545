import { fromBase64url } from '@exodus/bytes/base64.js';
import { utf8toString } from '@exodus/bytes/utf8.js';
import { z } from 'zod';
import { parseUntrustedJson } from '../json';

const claimsSchema = z.object({ iss: z.string(), sub: z.string() });

/** Identifies the token's account by issuer and subject. Does not verify the token; the server does. */
export function readAccountKey(idToken: string): string {
    const claimsJson = utf8toString(fromBase64url(idToken.split('.')[1]));
    const { iss, sub } = claimsSchema.parse(parseUntrustedJson(claimsJson));
    return JSON.stringify([iss, sub]);
}
