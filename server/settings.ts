import * as v from 'valibot';
import { createIntegerSchema } from '../src/utils/integerSchema';
import { parseUntrustedJson } from '../src/utils/json';
import { isSecureUrl } from '../src/utils/sync/syncTransport';
import { describeIssues } from './describeIssues';

const NOT_SET_MESSAGE = 'is not set';

const requiredString = v.pipe(v.string(), v.nonEmpty(NOT_SET_MESSAGE));
const numericText = v.pipe(requiredString, v.transform(Number));
const positiveInteger = v.pipe(numericText, createIntegerSchema(1));

const identityProviderSchema = v.object(
    {
        issuer: requiredString,
        audience: requiredString,
        jwksUrl: v.pipe(requiredString, v.check(isSecureUrl, 'must use https, or http on loopback')),
    },
    NOT_SET_MESSAGE,
);

const environmentSchema = v.object(
    {
        DATABASE_URL: requiredString,
        PORT: v.pipe(numericText, createIntegerSchema(0, 65_535)),
        IDENTITY_PROVIDERS: v.pipe(
            requiredString,
            v.transform(parseUntrustedJson),
            v.array(identityProviderSchema, 'must be a JSON array of { issuer, audience, jwksUrl }'),
            v.nonEmpty(),
        ),
        HOST: v.optional(requiredString, '127.0.0.1'),
        TRUSTED_PROXIES: v.optional(requiredString, 'loopback'),
        MAX_RECORDS_PER_ACCOUNT: v.optional(positiveInteger, '250000'),
        MAX_TOMBSTONES_PER_ACCOUNT: v.optional(positiveInteger, '250000'),
        MAX_REQUESTS_PER_MINUTE: v.optional(positiveInteger, '600'),
    },
    NOT_SET_MESSAGE,
);

const settingsSchema = v.pipe(
    environmentSchema,
    v.transform(environment => ({
        databaseUrl: environment.DATABASE_URL,
        port: environment.PORT,
        identityProviders: environment.IDENTITY_PROVIDERS,
        host: environment.HOST,
        trustedProxies: environment.TRUSTED_PROXIES,
        maxRecordsPerAccount: environment.MAX_RECORDS_PER_ACCOUNT,
        maxTombstonesPerAccount: environment.MAX_TOMBSTONES_PER_ACCOUNT,
        maxRequestsPerMinute: environment.MAX_REQUESTS_PER_MINUTE,
    })),
);

export type IdentityProvider = v.InferOutput<typeof identityProviderSchema>;

export type ServerSettings = v.InferOutput<typeof settingsSchema>;

/** Throws an error that names every missing or invalid environment variable. */
export function parseSettings(environment: Record<string, string | undefined>): ServerSettings {
    const result = v.safeParse(settingsSchema, environment);
    if (!result.success) {
        throw new Error(describeIssues(result.issues));
    }
    return result.output;
}
