import { sql } from 'kysely';
import { createSqliteConnection } from '../../dev/sqliteConnection';
import { createDatabase, prepareDatabase } from '../../src/storage/database';
import { captureWarnings } from '../support/expectedWarnings';

const FIRST_MIGRATION = ['create table notes (body text)', "insert into notes values ('kept')"];

async function createVersionOneDatabase(connection = createSqliteConnection(':memory:')) {
    const database = createDatabase(connection);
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

describe('a failed transaction', () => {
    it('rejects with its own error when a full disk has already rolled it back', async () => {
        const database = await createVersionOneDatabase();
        await sql`pragma max_page_count = 4`.execute(database);

        const write = database
            .transaction()
            .execute(transaction => sql`insert into notes values (${'x'.repeat(100_000)})`.execute(transaction));

        await expect(write).rejects.toMatchObject({ code: 'SQLITE_FULL' });
    });

    it('is rolled back before the next statement when its rollback fails too', async () => {
        captureWarnings();
        const connection = createSqliteConnection(':memory:');
        const database = await createVersionOneDatabase(connection);
        const diskError = new Error('disk I/O error');

        const write = database.transaction().execute(async transaction => {
            await sql`delete from notes`.execute(transaction);
            jest.spyOn(connection, 'executeSql').mockRejectedValueOnce(diskError).mockRejectedValueOnce(diskError);
        });

        await expect(write).rejects.toBe(diskError);
        expect((await sql`select * from notes`.execute(database)).rows).toEqual([{ body: 'kept' }]);
    });
});
