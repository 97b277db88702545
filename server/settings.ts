import { z } from 'zod';
import { isSecureUrl } from '../src/utils/sync/syncTransport';

const requiredString = z.string({ error: 'is not set' }).min(1, 'is not set');
const positiveInteger = z.coerce.number<string>().int().positive();

const identityProviderSchema = z.object({
    issuer: requiredString,
    audience: requiredString,
    jwksUrl: requiredString.refine(isSecureUrl, 'must use https, or http on loopback'),
});

const jsonText = requiredString.transform((text, context): unknown => {
    try {
        return JSON.parse(text);
    } catch {
        context.addIssue('must be a JSON array of { issuer, audience, jwksUrl }');
        return z.NEVER;
    }
});

const settingsSchema = z
    .object({
        DATABASE_URL: requiredString,
        PORT: requiredString.pipe(z.coerce.number<string>().int().min(0).max(65_535)),
        IDENTITY_PROVIDERS: jsonText.pipe(z.array(identityProviderSchema).min(1)),
        HOST: requiredString.default('127.0.0.1'),
        TRUSTED_PROXIES: requiredString.default('loopback'),
        MAX_RECORDS_PER_ACCOUNT: positiveInteger.default(250_000),
        MAX_REQUESTS_PER_MINUTE: positiveInteger.default(600),
    })
    .transform(environment => ({
        databaseUrl: environment.DATABASE_URL,
        port: environment.PORT,
        identityProviders: environment.IDENTITY_PROVIDERS,
        host: environment.HOST,
        trustedProxies: environment.TRUSTED_PROXIES,
        maxRecordsPerAccount: environment.MAX_RECORDS_PER_ACCOUNT,
        maxRequestsPerMinute: environment.MAX_REQUESTS_PER_MINUTE,
    }));

export type IdentityProvider = z.infer<typeof identityProviderSchema>;

export type ServerSettings = z.infer<typeof settingsSchema>;

/** Throws an error that names every missing or invalid environment variable. */
export function parseSettings(environment: Record<string, string | undefined>): ServerSettings {
    const result = settingsSchema.safeParse(environment);
    if (!result.success) {
        throw new Error(result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`).join('\n'));
    }
    return result.data;
}
