import type { ChoicesByOrigin, SiteChoices } from '../types/permissions';
import { listStoredChoices } from '../utils/permissions';
import type { Database } from './database';

export async function readSpaceChoices(database: Database, spaceId: string): Promise<ChoicesByOrigin> {
    const query = database.selectFrom('sitePermissions').select(['origin', 'kind', 'value']);
    const choicesByOrigin = new Map<string, SiteChoices>();
    for (const { origin, kind, value } of await query.where('spaceId', '=', spaceId).execute()) {
        const choices = choicesByOrigin.get(origin) ?? {};
        choices[kind] = value;
        choicesByOrigin.set(origin, choices);
    }
    return choicesByOrigin;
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
