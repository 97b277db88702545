import type { LinkRule } from '../types/links';
import type { Database } from './database';

/** Reads the rules of every Space, because choosing a Space for a link compares them all. */
export function readLinkRules(database: Database): Promise<LinkRule[]> {
    return database.selectFrom('linkRules').selectAll().orderBy('host').orderBy('pathPrefix').execute();
}

/** Replaces any Space's rule for the same pattern. */
export async function writeLinkRule(database: Database, rule: LinkRule): Promise<void> {
    await database.replaceInto('linkRules').values(rule).execute();
}

export async function deleteLinkRule(database: Database, rule: LinkRule): Promise<void> {
    await database
        .deleteFrom('linkRules')
        .where(({ and }) => and(rule))
        .execute();
}

export async function deleteSpaceLinkRules(database: Database, spaceId: string): Promise<void> {
    await database.deleteFrom('linkRules').where('spaceId', '=', spaceId).execute();
}
