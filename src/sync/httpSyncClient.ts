import * as v from 'valibot';
import type { SyncClient } from '../types/syncClient';
import { parseJsonAs } from '../utils/json';
import { pullResponseSchema, pushResponseSchema } from '../utils/sync/syncProtocol';
import { SyncRequestError, type SyncRequestErrorKind } from '../utils/sync/syncRequestError';
import { isSecureUrl } from '../utils/sync/syncTransport';
import { getHttpOrigin } from '../utils/url/url';

export const REQUEST_TIMEOUT_MS = 15_000;

const ERROR_KIND_BY_STATUS: Partial<Record<number, SyncRequestErrorKind>> = {
    401: 'unauthorized',
    409: 'unknownCommit',
};

const emptyResponseSchema = v.object({});
const accountDeletedSchema = v.object({ code: v.literal('accountDeleted') });

function getErrorKind(status: number, bodyText: string): SyncRequestErrorKind {
    return parseJsonAs(accountDeletedSchema, bodyText) ? 'accountDeleted' : (ERROR_KIND_BY_STATUS[status] ?? 'refused');
}

async function sendRequest(url: string, idToken: string, body: object): Promise<{ response: Response; text: string }> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
        const response = await fetch(url, {
            method: 'POST',
            headers: {
                Authorization: `Bearer ${idToken}`,
                'Cache-Control': 'no-store',
                'Content-Type': 'application/json',
            },
            body: JSON.stringify(body),
            credentials: 'omit',
            signal: controller.signal,
        });
        return { response, text: await response.text() };
    } catch {
        throw controller.signal.aborted
            ? new SyncRequestError('timeout', `No response within ${REQUEST_TIMEOUT_MS} ms`)
            : new SyncRequestError('unreachable', 'Connection to the sync server failed');
    } finally {
        clearTimeout(timer);
    }
}

async function postJson<Result>(
    url: string,
    idToken: string,
    body: object,
    schema: v.GenericSchema<unknown, Result>,
): Promise<Result> {
    const { response, text } = await sendRequest(url, idToken, body);
    // React Native's fetch always follows redirects. Both platforms drop Authorization on one to another origin.
    if (getHttpOrigin(response.url) !== getHttpOrigin(url)) {
        throw new SyncRequestError('refused', 'Request was redirected to another origin');
    }
    if (!response.ok) {
        throw new SyncRequestError(getErrorKind(response.status, text), `HTTP status ${response.status}`);
    }
    const result = parseJsonAs(schema, text);
    if (result === undefined) {
        throw new SyncRequestError('refused', 'Response body does not match the protocol schema');
    }
    return result;
}

/** Throws unless `serverUrl` is https, or http on loopback, because every request carries the ID token. */
export function createHttpSyncClient(serverUrl: string): SyncClient {
    if (!isSecureUrl(serverUrl)) {
        throw new Error(`serverUrl=${serverUrl} must use https, or http on loopback`);
    }
    const baseUrl = serverUrl.replace(/\/$/, '');
    return {
        pull: (idToken, request) => postJson(`${baseUrl}/sync/pull`, idToken, request, pullResponseSchema),
        push: (idToken, request) => postJson(`${baseUrl}/sync/push`, idToken, request, pushResponseSchema),
        unregisterDevice: idToken => postJson(`${baseUrl}/sync/unregister`, idToken, {}, emptyResponseSchema),
        deleteAccount: idToken => postJson(`${baseUrl}/sync/delete-account`, idToken, {}, emptyResponseSchema),
    };
}
