import { sql } from 'kysely';

/** Adds ended registrations, a separate count of tombstones, and what each push stored. */
export const ACCOUNT_LIFECYCLE = sql`
    ALTER TABLE device_registrations
        ALTER account_id DROP NOT NULL,
        ADD claims_hash text,
        ADD end_reason text,
        ADD CHECK ((account_id IS NULL) = (end_reason IS NOT NULL));
    CREATE INDEX ON device_registrations (claims_hash);
    CREATE INDEX ON device_registrations (created_at) WHERE account_id IS NULL;

    ALTER TABLE accounts ADD tombstone_count integer NOT NULL DEFAULT 0;
    UPDATE accounts SET (record_count, tombstone_count) = (
        SELECT count(*) FILTER (WHERE NOT deleted), count(*) FILTER (WHERE deleted)
        FROM records WHERE account_id = accounts.id
    );
    CREATE INDEX tombstones_in_pruning_order ON records (account_id, (type = 'spaces'), change_number) WHERE deleted;

    ALTER TABLE commits ADD push_id uuid, ADD record_keys text[] NOT NULL DEFAULT '{}';
`;
