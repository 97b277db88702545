import type { Generated } from 'kysely';
import type { RecordByTable, RecordTableName } from '../../types/records';

/** SQLite stores a boolean as 0 or 1, and an array as JSON text. */
type ColumnValue<Value> = Value extends boolean ? number : Value extends unknown[] ? string : Value;

export type RecordRow<Name extends RecordTableName> = {
    [Field in keyof RecordByTable[Name]]: ColumnValue<RecordByTable[Name][Field]>;
};

interface SyncColumns {
    /** The `changeId` that the sync server is known to hold. The record is queued for sync while the two differ. */
    syncedChangeId: Generated<string | null>;
    /** That version's row as JSON, for a three-way merge. Null unless the record is live and has changed since. */
    syncBase: Generated<string | null>;
}

/** A deleted Space whose history, logins, permissions and data store are still to be wiped. */
export interface SpaceDeletionRow {
    spaceId: string;
    name: string;
    dataStoreId: string;
    /** 0 while the user has yet to confirm a deletion made on another device; nothing is wiped until then. */
    isConfirmed: number;
}

export type RecordTables = { [Name in RecordTableName]: RecordRow<Name> & SyncColumns } & {
    spaceDeletions: SpaceDeletionRow;
    /** Has exactly one row. `isPending` is 1 from a deletion until the vacuum that erases its text. */
    erasureState: { isPending: number };
};
