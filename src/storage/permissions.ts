import { sql } from 'kysely';
import type { ChoicesByOrigin, SiteChoices } from '../types/permissions';
import { groupByKey } from '../utils/collections';
import { listStoredChoices } from '../utils/permissions';
import type { Database } from './database';

/** A Space with no choice has no entry. */
export async function readChoicesBySpaceId(
    database: Database,
    spaceIds: string[],
): Promise<Map<string, ChoicesByOrigin>> {
    const rows = await database
        .selectFrom('sitePermissions')
        .select(['spaceId', 'origin', sql<string>`json_group_object(kind, value)`.as('choices')])
        .where('spaceId', 'in', spaceIds)
        .groupBy(['spaceId', 'origin'])
        .execute();
    const choicesBySpaceId = new Map<string, ChoicesByOrigin>();
    for (const [spaceId, spaceRows] of groupByKey(rows, row => row.spaceId)) {
        choicesBySpaceId.set(spaceId, new Map(spaceRows.map(({ origin, choices }) => [origin, JSON.parse(choices)])));
    }
    return choicesBySpaceId;
}

export async function readSpaceChoices(database: Database, spaceId: string): Promise<ChoicesByOrigin> {
    return (await readChoicesBySpaceId(database, [spaceId])).get(spaceId) ?? new Map();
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
