import { sql } from 'kysely';

/**
 * Stores Google's issuer in one spelling. Of a user's two accounts, the one with that spelling takes the other's
 * records, by the conflict rule, and its devices. Their change tokens name no commit of it, so they resync.
 */
export const GOOGLE_ISSUER = sql`
    CREATE TEMPORARY TABLE account_merges ON COMMIT DROP AS
    SELECT source.id AS source_id, target.id AS target_id,
        source.last_change_number AS source_change_count, target.last_change_number AS target_change_count
    FROM accounts AS source JOIN accounts AS target USING (subject)
    WHERE source.issuer = 'accounts.google.com' AND target.issuer = 'https://accounts.google.com';

    INSERT INTO records (account_id, type, id, change_number, updated_at, change_id, deleted, payload_version, payload)
    SELECT target_id, type, id, target_change_count + change_number,
        updated_at, change_id, deleted, payload_version, payload
    FROM records JOIN account_merges ON account_id = source_id
    ON CONFLICT (account_id, id, type) DO UPDATE SET
        change_number = excluded.change_number,
        updated_at = excluded.updated_at,
        change_id = excluded.change_id,
        deleted = excluded.deleted,
        payload_version = excluded.payload_version,
        payload = excluded.payload
    WHERE (excluded.updated_at / 86400000, excluded.deleted, excluded.updated_at, excluded.change_id COLLATE "C")
        > (records.updated_at / 86400000, records.deleted, records.updated_at, records.change_id COLLATE "C");

    UPDATE accounts SET
        last_change_number = target_change_count + source_change_count,
        (record_count, tombstone_count) = (
            SELECT count(*) FILTER (WHERE NOT deleted), count(*) FILTER (WHERE deleted)
            FROM records WHERE account_id = target_id
        )
    FROM account_merges WHERE id = target_id;

    UPDATE device_registrations SET account_id = target_id FROM account_merges WHERE account_id = source_id;
    DELETE FROM accounts USING account_merges WHERE id = source_id;
    UPDATE accounts SET issuer = 'https://accounts.google.com' WHERE issuer = 'accounts.google.com';
`;
