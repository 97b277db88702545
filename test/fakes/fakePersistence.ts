import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createSqliteConnection, createSqliteQuarantine, nodeFileOperations } from '../../dev/sqliteConnection';
import type { KeyValueStore, SecretStore, SqlValue } from '../../src/types/persistence';
import type { FakeDataStores } from './fakeWebEngine';

/** What a device keeps when the app's process ends. */
export interface FakeDisk {
    databasePath: string;
    keyValues: Map<string, string>;
    secrets: Map<string, string>;
    dataStores: FakeDataStores;
}

export function createFakeDisk(): FakeDisk {
    const databasePath = path.join(mkdtempSync(path.join(tmpdir(), 'atoll-test-')), 'atoll.sqlite');
    return { databasePath, keyValues: new Map(), secrets: new Map(), dataStores: new Map() };
}

/** Counts storage operations, and fails every one after a chosen number, as if the process were killed there. */
export function createFaultInjector() {
    let remainingStepCount = Infinity;
    return {
        beginStep() {
            remainingStepCount -= 1;
            if (remainingStepCount < 0) {
                throw new Error('Injected storage failure');
            }
        },
        failAfterSteps(stepCount: number) {
            remainingStepCount = stepCount;
        },
        hasFailed: () => remainingStepCount < 0,
    };
}

/** Real SQLite, and in-memory key-value and secret stores. Each operation calls `beginStep` first. */
export function createFakePersistence(disk: FakeDisk, beginStep: () => void) {
    async function runStep<Result>(operation: () => Result | Promise<Result>) {
        beginStep();
        return operation();
    }
    const sqlite = createSqliteConnection(disk.databasePath);
    const sqlConnection = {
        executeSql: (sql: string, parameters: readonly SqlValue[]) => runStep(() => sqlite.executeSql(sql, parameters)),
        close: sqlite.close,
    };
    const databaseQuarantine = createSqliteQuarantine(sqlite, {
        hasFile: nodeFileOperations.hasFile,
        moveFile: (sourcePath, targetPath) => runStep(() => nodeFileOperations.moveFile(sourcePath, targetPath)),
        deleteFile: filePath => runStep(() => nodeFileOperations.deleteFile(filePath)),
    });
    const keyValueStore: KeyValueStore = {
        getItem: key => runStep(() => disk.keyValues.get(key) ?? null),
        async setItem(key, value) {
            await runStep(() => disk.keyValues.set(key, value));
        },
    };
    const secretStore: SecretStore = {
        readSecret: secretRef => runStep(() => disk.secrets.get(secretRef) ?? null),
        async writeSecret(secretRef, secret) {
            await runStep(() => disk.secrets.set(secretRef, secret));
        },
        async deleteSecret(secretRef) {
            await runStep(() => disk.secrets.delete(secretRef));
        },
    };
    return { sqlConnection, databaseQuarantine, keyValueStore, secretStore };
}
