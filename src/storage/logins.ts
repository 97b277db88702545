import { CompiledQuery, type SelectQueryBuilder, sql } from 'kysely';
import type { LoginAccount, SavedLogin } from '../types/logins';
import { getAccountKey } from '../utils/logins/loginMatching';
import { buildLoginSearchText, splitLoginSearchWords } from '../utils/logins/loginSearch';
import { extractSite } from '../utils/url/urlHost';
import type { Database, DatabaseSchema } from './database';
import { formatInsertClause } from './insertClause';
import type { LoginRow } from './schema/loginTables';
import { buildValueList } from './valueList';

export interface RowRange {
    offset: number;
    limit: number;
}

type LoginQuery = SelectQueryBuilder<DatabaseSchema, 'logins', object>;

const LOGIN_COLUMNS = [
    'id',
    'spaceId',
    'origin',
    'username',
    'secretRef',
    'previousSecretRef',
    'noteSecretRef',
    'totpSecretRef',
    'isDraft',
    'passwordChangedAt',
    'lastUsedAt',
] as const;

const ROW_COLUMNS = [...LOGIN_COLUMNS, 'site', 'searchText'] as const;

function encodeLogin(login: SavedLogin): LoginRow {
    return {
        ...login,
        isDraft: Number(login.isDraft),
        site: extractSite(login.origin),
        searchText: buildLoginSearchText(login),
    };
}

/** Every read starts here, so that none can leave out the Space. Each word of `searchQuery` must match. */
function buildLoginQuery(database: Database, spaceId: string, searchQuery = ''): LoginQuery {
    const words = splitLoginSearchWords(searchQuery);
    return database
        .selectFrom('logins')
        .where('spaceId', '=', spaceId)
        .where(({ and }) => and(words.map(word => sql<boolean>`instr(searchText, ${word})`)));
}

async function executeLoginQuery(query: LoginQuery): Promise<SavedLogin[]> {
    const rows = await query
        .select(LOGIN_COLUMNS)
        .orderBy(sql`site, origin, username, isDraft`)
        .execute();
    return rows.map(row => ({ ...row, isDraft: row.isDraft === 1 }));
}

/** Reads the matching logins in list order: those in `range`, or all of them. */
export function readLogins(
    database: Database,
    spaceId: string,
    searchQuery = '',
    range?: RowRange,
): Promise<SavedLogin[]> {
    const query = buildLoginQuery(database, spaceId, searchQuery);
    return executeLoginQuery(range ? query.offset(range.offset).limit(range.limit) : query);
}

export function readLoginsById(database: Database, spaceId: string, ids: readonly string[]): Promise<SavedLogin[]> {
    return executeLoginQuery(buildLoginQuery(database, spaceId).where('id', 'in', buildValueList(ids)));
}

/** Reads the logins that share a registrable domain with one of `origins`. */
export function readSiteLogins(database: Database, spaceId: string, origins: readonly string[]): Promise<SavedLogin[]> {
    const sites = buildValueList(origins.map(extractSite));
    return executeLoginQuery(buildLoginQuery(database, spaceId).where('site', 'in', sites));
}

/** Reads the logins, without drafts, for the sites of `accounts`, keyed by `getAccountKey`. */
export async function readLoginsByAccount(
    database: Database,
    spaceId: string,
    accounts: readonly LoginAccount[],
): Promise<Map<string, SavedLogin>> {
    const logins = await readSiteLogins(
        database,
        spaceId,
        accounts.map(account => account.origin),
    );
    return new Map(logins.filter(login => !login.isDraft).map(login => [getAccountKey(login), login]));
}

async function countQueryRows(query: LoginQuery): Promise<number> {
    const countQuery = query.select(({ fn }) => fn.countAll<number>().as('rowCount'));
    return (await countQuery.executeTakeFirstOrThrow()).rowCount;
}

export function countLogins(database: Database, spaceId: string): Promise<number> {
    return countQueryRows(buildLoginQuery(database, spaceId));
}

/** Counts the logins whose current password is one of `secretRefs`. */
export function countLoginsBySecretRef(
    database: Database,
    spaceId: string,
    secretRefs: readonly string[],
): Promise<number> {
    return countQueryRows(buildLoginQuery(database, spaceId).where('secretRef', 'in', buildValueList(secretRefs)));
}

/** Inserts or updates `logins` in one statement. */
export async function writeLoginRows(database: Database, logins: readonly SavedLogin[]): Promise<void> {
    if (logins.length === 0) {
        return;
    }
    const insertClause = formatInsertClause('logins', ROW_COLUMNS, logins.length);
    const assignments = ROW_COLUMNS.map(column => `${column} = excluded.${column}`);
    await database.executeQuery(
        CompiledQuery.raw(
            `insert ${insertClause} on conflict (id) do update set ${assignments}`,
            logins.map(encodeLogin).flatMap(row => ROW_COLUMNS.map(column => row[column])),
        ),
    );
}

export async function updateLoginRows(
    database: Database,
    spaceId: string,
    ids: readonly string[],
    fields: Partial<Pick<LoginRow, 'spaceId' | 'lastUsedAt'>>,
): Promise<void> {
    await database
        .updateTable('logins')
        .set(fields)
        .where('spaceId', '=', spaceId)
        .where('id', 'in', buildValueList(ids))
        .execute();
}

export async function deleteLoginRows(database: Database, spaceId: string, ids: readonly string[]): Promise<void> {
    await database.deleteFrom('logins').where('spaceId', '=', spaceId).where('id', 'in', buildValueList(ids)).execute();
}

export async function deleteSpaceLoginRows(database: Database, spaceId: string): Promise<void> {
    await database.deleteFrom('logins').where('spaceId', '=', spaceId).execute();
    await database.deleteFrom('loginExclusions').where('spaceId', '=', spaceId).execute();
}
