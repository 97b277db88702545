import { listTablesWithSpaceId } from '../../../src/storage/syncSpaces';
import { SPACE_TABLE_BACKUPS, TABLE_BACKUPS } from '../../../src/store/backup/tableBackups';
import { startFilledApp } from '../../fixtures/backup/filledApp';
import { readUserData } from '../../fixtures/backup/userData';
import { startTestApp } from '../../support/testApp';

it('has an entry for every table of the database', async () => {
    const { database } = await startTestApp();

    const tables = await database.introspection.getTables();

    expect(Object.keys(TABLE_BACKUPS).sort()).toEqual(tables.map(({ name }) => name).sort());
});

it('backs up every table with a spaceId column, except pending deletions', async () => {
    const { database } = await startTestApp();

    const tableNames = await listTablesWithSpaceId(database);

    expect(tableNames.filter(tableName => !SPACE_TABLE_BACKUPS.has(tableName))).toEqual(['spaceDeletions']);
});

it('has rows of every table in the app that the round-trip tests back up', async () => {
    const { app } = await startFilledApp();

    const { tables } = await readUserData(app);

    expect(Object.keys(tables).filter(tableName => tables[tableName].length === 0)).toEqual([]);
});
