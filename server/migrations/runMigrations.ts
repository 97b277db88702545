import { type Migration, Migrator, type RawBuilder } from 'kysely';
import { openDatabase } from '../database';
import { ACCOUNT_LIFECYCLE } from './accountLifecycle';
import { GOOGLE_ISSUER } from './googleIssuer';
import { INITIAL_SCHEMA } from './initialSchema';

function createMigration(statements: RawBuilder<unknown>): Migration {
    return {
        async up(database) {
            await statements.execute(database);
        },
    };
}

/** A released migration never changes. */
const MIGRATIONS: Record<string, Migration> = {
    '001-initial-schema': createMigration(INITIAL_SCHEMA),
    '002-account-lifecycle': createMigration(ACCOUNT_LIFECYCLE),
    '003-google-issuer': createMigration(GOOGLE_ISSUER),
};

/** Kysely holds an advisory lock while it migrates. Servers that start at once wait for it without a timeout. */
export async function runMigrations(databaseUrl: string): Promise<void> {
    const database = openDatabase(databaseUrl, { lock_timeout: 0 });
    const migrator = new Migrator({ db: database, provider: { getMigrations: async () => MIGRATIONS } });
    const { error } = await migrator.migrateToLatest();
    await database.destroy();
    if (error) {
        throw error;
    }
}
