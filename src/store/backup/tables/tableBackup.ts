import { sql, type Insertable, type Selectable } from 'kysely';
import { validate as isUuid } from 'uuid';
import * as v from 'valibot';
import type { Database, DatabaseSchema } from '../../../storage/database';
import { insertNewRows, readRowBatches, type TableName, type TableQuery } from '../../../storage/tableBatches';
import type { SecretStore } from '../../../types/persistence';
import type { RecordLists } from '../../../types/records';
import { createIntegerSchema } from '../../../utils/integerSchema';
import { changeIdSchema } from '../../../utils/sync/syncProtocol';
import { isStorableUrl } from '../../../utils/url/url';
import type { SpaceContentCounts } from '../../spaces/spaceDataOwner';

export interface BackupSource {
    spaceId: string;
    /** Holds the Space still while it is read. */
    transaction: Database;
    /** Resolves null for a secret that is unreadable, and counts it for the user. */
    readSecret(secretRef: string): Promise<string | null>;
}

export interface RestoreTarget {
    /** The new Space. It does not exist yet. */
    spaceId: string;
    /** Maps a record's id in the file to its new one, which is the same on every call. */
    getNewId(id: string): string;
}

interface ItemSource<Item> {
    /** Validates an item from a file. A field that an earlier release did not write needs a default. */
    schema: v.GenericSchema<unknown, Item>;
    getCountKey?(item: Item): keyof SpaceContentCounts | undefined;
    readItems(source: BackupSource, onItems: (items: Item[]) => Promise<void>): Promise<void>;
}

/** For a table that is local to the device. Its rows are written before their Space. */
export interface LocalTableBackup<Item> extends ItemSource<Item> {
    /** Resolves the number of items that it skipped, because they conflict with stored rows. */
    writeItems(
        items: Item[],
        target: RestoreTarget & { database: Database; secretStore: SecretStore },
    ): Promise<number>;
}

export type SpaceRecords = Pick<RecordLists, 'tabs' | 'folders' | 'splitGroups'>;

/** For a table that syncs. Its records are part of the commit that adds their Space. */
export interface RecordTableBackup<Item> extends ItemSource<Item> {
    buildRecords(items: Item[], target: RestoreTarget): Partial<SpaceRecords>;
}

export type TableBackup = LocalTableBackup<object> | RecordTableBackup<object>;

export type TableRow<Name extends TableName> = Selectable<DatabaseSchema[Name]>;

/** A schema for each field of `Row` except `spaceId` and `Omitted`, so that a new column is a type error. */
export type FieldSchemas<Row, Omitted extends keyof Row = never> = {
    [Field in Exclude<keyof Row, Omitted | 'spaceId'>]: v.GenericSchema<unknown, Row[Field]>;
};

/** `v.uuid` accepts any version and variant, but other devices skip a record with an invalid one. */
export const recordIdSchema = v.pipe(v.string(), v.check<string>(isUuid));
export const timeSchema = createIntegerSchema(0, Date.UTC(9999, 0));
export const urlSchema = v.pipe(v.string(), v.check(isStorableUrl));
export const originSchema = v.pipe(v.string(), v.regex(/^https?:\/\/[^\s/?#@\\A-Z]{1,1000}$/));

/** A restored record keeps its stamp, so that sync can tell whether the file or the account has the newer version. */
export const stampFields = { updatedAt: v.optional(timeSchema, 0), changeId: v.optional(changeIdSchema, '') };

export function buildSpaceQuery(tableName: TableName, columnNames: string[], spaceId: string): TableQuery {
    return { tableName, columns: columnNames.map(name => sql.id(name)), condition: sql`spaceId = ${spaceId}` };
}

/** Defines the backup of a local table whose rows are copied as they are, under the new `spaceId`. */
export function definePlainBackup<Name extends TableName>(
    tableName: Name,
    fields: FieldSchemas<TableRow<Name>>,
    countKey?: keyof SpaceContentCounts,
): LocalTableBackup<object> {
    return {
        schema: v.object(fields as v.ObjectEntries),
        getCountKey: () => countKey,
        readItems: ({ transaction, spaceId }, onItems) =>
            readRowBatches(transaction, buildSpaceQuery(tableName, Object.keys(fields), spaceId), onItems),
        writeItems(items, { database, spaceId }) {
            const rows: object[] = items.map(item => ({ ...item, spaceId }));
            return insertNewRows(database, tableName, rows as Insertable<DatabaseSchema[Name]>[]);
        },
    };
}
