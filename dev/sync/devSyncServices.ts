import { createHttpSyncClient } from '../../src/sync/httpSyncClient';
import type { IdTokenResult } from '../../src/types/cloudAccount';
import type { Services } from '../../src/types/services';
import { TEST_TOKEN_PATH } from './testTokenPath';

/** `?account=<name>` in the preview's URL selects the test account, and `?account=none` simulates having none. */
function getSubject(): string {
    return new URLSearchParams(location.search).get('account') || 'default';
}

async function requestIdToken(): Promise<IdTokenResult> {
    const subject = getSubject();
    if (subject === 'none') {
        return { status: 'noAccount' };
    }
    const response = await fetch(TEST_TOKEN_PATH, { method: 'POST', body: subject });
    if (!response.ok) {
        throw new Error(`Test token issuer returned HTTP status ${response.status}`);
    }
    return { status: 'issued', idToken: await response.text(), userId: subject };
}

/** The app's real HTTP client, through the proxy of `createDevSyncPlugin`, and a test cloud account. */
export function createDevSyncServices(): Pick<Services, 'cloudAccount' | 'syncClient'> {
    return {
        cloudAccount: {
            providerName: 'Test Account',
            requestIdToken,
            getCredentialState: async userId => (userId === getSubject() ? 'authorized' : 'revoked'),
        },
        syncClient: createHttpSyncClient(location.origin),
    };
}
