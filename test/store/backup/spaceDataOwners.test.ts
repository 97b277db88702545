import { listTablesWithSpaceId } from '../../../src/storage/syncSpaces';
import { SPACE_DATA_OWNERS } from '../../../src/store/backup/spaceDataOwners';
import { startTestApp } from '../../support/testApp';

it('has an owner for every table with a spaceId column', async () => {
    const { database } = await startTestApp();
    const ownedTableNames = SPACE_DATA_OWNERS.flatMap(owner => owner.tableNames);

    const tableNames = await listTablesWithSpaceId(database);

    expect(tableNames).toContain('logins');
    expect(tableNames.filter(tableName => !ownedTableNames.includes(tableName))).toEqual([]);
});
