import { randomUUID } from 'node:crypto';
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
    /** Identifies this account's history in its change tokens. */
    generation: number;
    idTokens: Set<string>;
}

const DEFAULT_SUBJECT = 'default';

/** Builds an unsigned JWT, which only the fake accepts. No two are equal. */
export function buildIdToken(subject = DEFAULT_SUBJECT, issuer = 'https://issuer.test') {
    const claims = Buffer.from(JSON.stringify({ iss: issuer, sub: subject })).toString('base64url');
    return `header.${claims}.${randomUUID()}`;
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
    private lastGeneration = 0;
    private errorKindByEndedToken = new Map<string, SyncRequestErrorKind>();
    private recordKeysByPushId = new Map<string | undefined, string[]>();

    async pull(idToken: string, request: PullRequest): Promise<PullResponse> {
        const previousChangeNumber = this.acceptRequest(idToken, request);
        const { pendingPushId } = request;
        const { rowsByKey, generation } = this.getAccount(readSubject(idToken));
        const rows = [...rowsByKey.values()].filter(row => row.changeNumber > previousChangeNumber);
        const page = takePage(rows);
        return {
            records: page.map(({ changeNumber: _changeNumber, ...record }) => record),
            changeToken: `${page.at(-1)?.changeNumber ?? previousChangeNumber}.${generation}`,
            hasMore: page.length < rows.length,
            serverTime: this.getServerTime(),
            storedRecordKeys: pendingPushId ? (this.recordKeysByPushId.get(pendingPushId) ?? []) : undefined,
        };
    }

    async push(idToken: string, request: PushRequest): Promise<PushResponse> {
        const pulledChangeNumber = this.acceptRequest(idToken, request);
        const subject = readSubject(idToken);
        const storedRecords = this.listRecords(subject);
        const serverTime = this.getServerTime();
        const { results, recordsToWrite } = planPush(
            request.records.map(record => v.safeParse(pushedRecordSchema, record)),
            {
                storedRecords,
                remainingRecordCount: this.maxRecordCount - storedRecords.filter(({ deleted }) => !deleted).length,
                remainingTombstoneCount: Infinity,
                serverTime,
                isInsertOnly: request.isInsertOnly ?? false,
            },
        );
        this.writeRecords(recordsToWrite, subject);
        this.recordKeysByPushId.set(request.pushId, recordsToWrite.map(getRecordKey));
        return { results, changeToken: `${pulledChangeNumber}.${this.getAccount(subject).generation}`, serverTime };
    }

    async unregisterDevice(idToken: string) {
        this.authenticateDevice(idToken).idTokens.delete(idToken);
        this.errorKindByEndedToken.set(idToken, 'unauthorized');
    }

    async deleteAccount(idToken: string) {
        const { idTokens } = this.authenticateDevice(idToken);
        idTokens.forEach(token => this.errorKindByEndedToken.set(token, 'accountDeleted'));
        this.accounts.delete(readSubject(idToken));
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
    }

    private getAccount(subject: string) {
        const account = this.accounts.get(subject) ?? {
            rowsByKey: new Map(),
            lastChangeNumber: 0,
            generation: ++this.lastGeneration,
            idTokens: new Set(),
        };
        this.accounts.set(subject, account);
        return account;
    }

    private authenticateDevice(idToken: string) {
        const errorKind = this.failure ?? this.errorKindByEndedToken.get(idToken);
        if (errorKind) {
            throw new SyncRequestError(errorKind, `Simulated failure=${errorKind}`);
        }
        const account = this.getAccount(readSubject(idToken));
        account.idTokens.add(idToken);
        return account;
    }

    /** Returns the change number that the device has pulled. */
    private acceptRequest(idToken: string, request: PullRequest | PushRequest) {
        this.requests.push(request);
        const account = this.authenticateDevice(idToken);
        const [pulledChangeNumber, generation] = request.changeToken?.split('.').map(Number) ?? [0, account.generation];
        if (generation !== account.generation) {
            throw new SyncRequestError('unknownCommit', `changeToken=${request.changeToken} is unknown`);
        }
        return pulledChangeNumber;
    }
}
