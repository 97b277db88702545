import path from 'node:path';
import * as v from 'valibot';
import type { WebSocket } from 'ws';
import { SECRET_DATABASE_FILE_NAME } from '../../src/storage/secrets/secretDatabase';
import { logError } from '../../src/utils/log';
import { runCryptography } from '../cryptography/nodeCryptography';
import type { HostCommands, HostMessage } from '../protocol';
import type { DevSettings } from '../settings';
import { createSqliteConnection, createSqliteQuarantine } from '../sqliteConnection';
import { startEngine } from './engineCommands';
import { KeyValueFile } from './keyValueFile';

export interface AppSession {
    close(): Promise<void>;
}

const callSchema = v.object({ callId: v.number(), name: v.string(), parameters: v.array(v.unknown()) });

/**
 * Serves one run of the app. Closing the socket is like killing the app: its pages, private store and open
 * transaction are lost. Commands wait for `previousSessionClosed`, because Chromium locks a profile directory.
 */
export function startAppSession(
    socket: WebSocket,
    { dataDirectory, chromiumPath }: DevSettings,
    previousSessionClosed?: Promise<void>,
): AppSession {
    const sendMessage = (message: HostMessage): void => socket.send(JSON.stringify(message));
    const sqlConnection = createSqliteConnection(path.join(dataDirectory, 'atoll.sqlite'));
    const secretSqlConnection = createSqliteConnection(path.join(dataDirectory, SECRET_DATABASE_FILE_NAME));
    const keyValues = new KeyValueFile(path.join(dataDirectory, 'keyValues.json'));
    const secrets = new KeyValueFile(path.join(dataDirectory, 'secrets.json'));
    const engine = startEngine(dataDirectory, chromiumPath, sendMessage);
    const commands: HostCommands = {
        ...engine.commands,
        ...createSqliteQuarantine(sqlConnection),
        executeSql: sqlConnection.executeSql,
        getItem: async key => keyValues.getValue(key),
        setItem: async (key, value) => keyValues.setValue(key, value),
        readSecret: async secretRef => secrets.getValue(secretRef),
        writeSecret: async (secretRef, secret) => secrets.setValue(secretRef, secret),
        deleteSecret: async secretRef => secrets.deleteValue(secretRef),
        listSecretRefs: async () => secrets.listKeys(),
        executeSecretSql: secretSqlConnection.executeSql,
        quarantineSecretDatabase: createSqliteQuarantine(secretSqlConnection).quarantineDatabase,
        runCryptography,
    };
    let closePromise: Promise<void> | undefined;

    async function handleCall(text: string): Promise<void> {
        const { callId, name, parameters } = v.parse(callSchema, JSON.parse(text));
        await previousSessionClosed;
        if (closePromise) {
            return;
        }
        try {
            if (!Object.hasOwn(commands, name)) {
                throw new Error(`name=${name} is not a host command`);
            }
            const value: unknown = await Reflect.apply(commands[name as keyof HostCommands], commands, parameters);
            sendMessage({ kind: 'result', callId, value });
        } catch (error) {
            sendMessage({ kind: 'error', callId, message: (error as Error).message });
        }
    }

    async function releaseResources(): Promise<void> {
        socket.close();
        sqlConnection.close();
        secretSqlConnection.close();
        await Promise.all([previousSessionClosed, engine.close()]);
    }

    const closeSession = (): Promise<void> => (closePromise ??= releaseResources());
    socket.on('message', data => handleCall(String(data)).catch(error => logError('Malformed host call', error)));
    socket.on('error', error => logError('Preview socket failed', error));
    socket.on('close', closeSession);
    return { close: closeSession };
}
