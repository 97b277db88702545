import * as v from 'valibot';
import { planPush } from '../../server/planPush';
import type {
    PullRequest,
    PullResponse,
    PushRequest,
    PushResponse,
    SyncClient,
    WireRecord,
} from '../../src/types/syncClient';
import { getRecordKey, takePage, pushedRecordSchema } from '../../src/utils/sync/syncProtocol';
import { SyncRequestError, type SyncRequestErrorKind } from '../../src/utils/sync/syncRequestError';

interface Account {
    /** In order of `changeNumber`. */
    rowsByKey: Map<string, WireRecord & { changeNumber: number }>;
    lastChangeNumber: number;
}

const DEFAULT_SUBJECT = 'default';

/** Builds an unsigned JWT, which only the fake accepts. */
export function buildIdToken(subject = DEFAULT_SUBJECT) {
    const claims = Buffer.from(JSON.stringify({ iss: 'https://issuer.test', sub: subject })).toString('base64url');
    return `header.${claims}.signature`;
}

function readSubject(idToken: string): string {
    return JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url').toString()).sub;
}

/** A sync server in memory. Devices that share an instance sync with each other. */
export class FakeSyncClient implements SyncClient {
    /** While set, every request fails with this kind of error. */
    failure: SyncRequestErrorKind | null = null;
    maxRecordCount = Infinity;
    getServerTime = () => Date.now();
    readonly requests: (PullRequest | PushRequest)[] = [];

    private accounts = new Map<string, Account>();
    private generation = 0;

    async pull(idToken: string, request: PullRequest): Promise<PullResponse> {
        const previousChangeNumber = this.acceptRequest(request);
        const { rowsByKey } = this.getAccount(readSubject(idToken));
        const rows = [...rowsByKey.values()].filter(row => row.changeNumber > previousChangeNumber);
        const page = takePage(rows);
        return {
            records: page.map(({ changeNumber: _changeNumber, ...record }) => record),
            changeToken: `${page.at(-1)?.changeNumber ?? previousChangeNumber}.${this.generation}`,
            hasMore: page.length < rows.length,
            serverTime: this.getServerTime(),
        };
    }

    async push(idToken: string, request: PushRequest): Promise<PushResponse> {
        const pulledChangeNumber = this.acceptRequest(request);
        const subject = readSubject(idToken);
        const storedRecords = this.listRecords(subject);
        const serverTime = this.getServerTime();
        const { results, recordsToWrite } = planPush(
            request.records.map(record => v.safeParse(pushedRecordSchema, record)),
            {
                storedRecords,
                remainingRecordCount: this.maxRecordCount - storedRecords.length,
                serverTime,
                isInsertOnly: request.isInsertOnly ?? false,
            },
        );
        this.writeRecords(recordsToWrite, subject);
        return { results, changeToken: `${pulledChangeNumber}.${this.generation}`, serverTime };
    }

    listRecords(subject = DEFAULT_SUBJECT): WireRecord[] {
        return [...this.getAccount(subject).rowsByKey.values()].map(
            ({ changeNumber: _changeNumber, ...record }) => record,
        );
    }

    /** Stores `records` as if another device had pushed them, for example to cause a conflict. */
    writeRecords(records: WireRecord[], subject = DEFAULT_SUBJECT) {
        const account = this.getAccount(subject);
        for (const record of records) {
            account.lastChangeNumber += 1;
            account.rowsByKey.delete(getRecordKey(record));
            account.rowsByKey.set(getRecordKey(record), { ...record, changeNumber: account.lastChangeNumber });
        }
    }

    /** Loses every record and invalidates every change token. */
    restoreEmptyBackup() {
        this.accounts.clear();
        this.generation += 1;
    }

    private getAccount(subject: string) {
        const account = this.accounts.get(subject) ?? { rowsByKey: new Map(), lastChangeNumber: 0 };
        this.accounts.set(subject, account);
        return account;
    }

    /** Returns the change number that the device has pulled. */
    private acceptRequest(request: PullRequest | PushRequest) {
        this.requests.push(request);
        if (this.failure) {
            throw new SyncRequestError(this.failure, `Simulated failure=${this.failure}`);
        }
        const [pulledChangeNumber, generation] = request.changeToken?.split('.').map(Number) ?? [0, this.generation];
        if (generation !== this.generation) {
            throw new SyncRequestError('unknownCommit', `changeToken=${request.changeToken} is unknown`);
        }
        return pulledChangeNumber;
    }
}
