import type { Database } from './database';

export async function readExcludedOrigins(database: Database, spaceId: string): Promise<string[]> {
    const query = database.selectFrom('loginExclusions').select('origin').where('spaceId', '=', spaceId);
    return (await query.orderBy('origin').execute()).map(row => row.origin);
}

export async function writeExclusion(database: Database, spaceId: string, origin: string): Promise<void> {
    await database.replaceInto('loginExclusions').values({ spaceId, origin }).execute();
}

export async function deleteExclusion(database: Database, spaceId: string, origin: string): Promise<void> {
    await database.deleteFrom('loginExclusions').where('spaceId', '=', spaceId).where('origin', '=', origin).execute();
}
