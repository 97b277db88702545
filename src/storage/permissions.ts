import { sql } from 'kysely';
import type { ChoicesByOrigin, SiteChoices } from '../types/permissions';
import { listStoredChoices } from '../utils/permissions';
import type { Database } from './database';

export async function readSpaceChoices(database: Database, spaceId: string): Promise<ChoicesByOrigin> {
    const rows = await database
        .selectFrom('sitePermissions')
        .select(['origin', sql<string>`json_group_object(kind, value)`.as('choices')])
        .where('spaceId', '=', spaceId)
        .groupBy('origin')
        .execute();
    return new Map<string, SiteChoices>(rows.map(({ origin, choices }) => [origin, JSON.parse(choices)]));
}

/** Replaces every choice of `origin`. */
export async function writeSiteChoices(
    transaction: Database,
    spaceId: string,
    origin: string,
    choices: SiteChoices,
): Promise<void> {
    await transaction
        .deleteFrom('sitePermissions')
        .where('spaceId', '=', spaceId)
        .where('origin', '=', origin)
        .execute();
    const rows = listStoredChoices(choices).map(choice => ({ spaceId, origin, ...choice }));
    if (rows.length > 0) {
        await transaction.insertInto('sitePermissions').values(rows).execute();
    }
}

export async function deleteSpaceChoices(database: Database, spaceId: string): Promise<void> {
    await database.deleteFrom('sitePermissions').where('spaceId', '=', spaceId).execute();
}
