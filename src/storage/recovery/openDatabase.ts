import { sql } from 'kysely';
import type { SqlConnection } from '../../types/persistence';
import type { Services } from '../../types/services';
import { logError } from '../../utils/log';
import { isCorruptionError, isInvalidRowError } from '../../utils/sqliteErrors';
import { createDatabase, prepareDatabase, readFormatVersion, type Database } from '../database';
import { MIGRATIONS } from '../migrations';
import { readStoredItem } from '../settings';
import { salvageDatabase } from './salvageDatabase';

const NEEDS_CHECK_KEY = 'needsIntegrityCheck';

/** A launch reads few of the file's pages. This connection has the next launch check them all once it meets damage. */
export function createMonitoredConnection({ sqlConnection, keyValueStore }: Services): SqlConnection {
    return {
        async executeSql(statement, parameters) {
            try {
                return await sqlConnection.executeSql(statement, parameters);
            } catch (error) {
                if (isCorruptionError(error)) {
                    await keyValueStore
                        .setItem(NEEDS_CHECK_KEY, 'true')
                        .catch(writeError => logError(`Failed to store ${NEEDS_CHECK_KEY}`, writeError));
                }
                throw error;
            }
        },
    };
}

/** Reads the whole file. Resolves false if the check itself cannot run, for example on a full disk. */
export async function isDatabaseDamaged(database: Database): Promise<boolean> {
    try {
        const { rows } = await sql<{ integrity_check: string }>`pragma integrity_check(1)`.execute(database);
        return rows[0].integrity_check !== 'ok';
    } catch (error) {
        return isCorruptionError(error) || isInvalidRowError(error);
    }
}

/** Readies the database. An empty one beside a quarantined one is a recovery that has yet to copy its rows. */
export async function openDatabase(database: Database, services: Services): Promise<void> {
    const { databaseQuarantine, keyValueStore, secretStore } = services;
    if ((await readFormatVersion(database)) === 0 && (await databaseQuarantine.hasQuarantinedDatabase())) {
        const source = createDatabase({ executeSql: databaseQuarantine.executeQuarantinedSql });
        await salvageDatabase(source, database, secretStore);
    }
    await prepareDatabase(database, MIGRATIONS);
    if ((await readStoredItem(keyValueStore, NEEDS_CHECK_KEY)) === 'true') {
        if (await isDatabaseDamaged(database)) {
            throw new Error('The database failed its integrity check');
        }
        await keyValueStore.setItem(NEEDS_CHECK_KEY, 'false');
    }
}
