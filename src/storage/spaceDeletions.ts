import type { Space } from '../types/records';
import type { Database } from './database';
import type { SpaceDeletionRow } from './schema/recordTables';

export async function writeSpaceDeletion(
    database: Database,
    space: Pick<Space, 'id' | 'name' | 'dataStoreId'>,
    isConfirmed: boolean,
): Promise<void> {
    const { id: spaceId, name, dataStoreId } = space;
    await database
        .replaceInto('spaceDeletions')
        .values({ spaceId, name, dataStoreId, isConfirmed: Number(isConfirmed) })
        .execute();
}

export function readSpaceDeletions(database: Database): Promise<SpaceDeletionRow[]> {
    return database.selectFrom('spaceDeletions').selectAll().execute();
}

/** Reads the deletions from other devices that the user can still reverse. */
export function readUnconfirmedDeletions(database: Database): Promise<SpaceDeletionRow[]> {
    return database.selectFrom('spaceDeletions').selectAll().where('isConfirmed', '=', 0).execute();
}

export async function removeSpaceDeletion(database: Database, spaceId: string): Promise<void> {
    await database.deleteFrom('spaceDeletions').where('spaceId', '=', spaceId).execute();
}
