import { sql } from 'kysely';
import { createSqliteConnection } from '../../dev/sqliteConnection';
import { createDatabase, prepareDatabase } from '../../src/storage/database';

const FIRST_MIGRATION = ['create table notes (body text)', "insert into notes values ('kept')"];

async function createVersionOneDatabase() {
    const database = createDatabase(createSqliteConnection(':memory:'));
    await prepareDatabase(database, [FIRST_MIGRATION]);
    return database;
}

describe('prepareDatabase', () => {
    it('applies only the migrations that the file lacks', async () => {
        const database = await createVersionOneDatabase();

        await prepareDatabase(database, [FIRST_MIGRATION, ['alter table notes add column rank integer']]);

        expect((await sql`select * from notes`.execute(database)).rows).toEqual([{ body: 'kept', rank: null }]);
    });

    it('rolls back a migration that fails halfway', async () => {
        const database = await createVersionOneDatabase();

        const migration = prepareDatabase(database, [FIRST_MIGRATION, ['delete from notes', 'invalid statement']]);

        await expect(migration).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
        expect((await sql`select * from notes`.execute(database)).rows).toEqual([{ body: 'kept' }]);
    });
});
