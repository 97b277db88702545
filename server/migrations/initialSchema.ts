import { sql } from 'kysely';

export const INITIAL_SCHEMA = sql`
    CREATE TABLE accounts (
        id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
        issuer text NOT NULL,
        subject text NOT NULL,
        last_change_number bigint NOT NULL DEFAULT 0,
        last_commit_id uuid NOT NULL DEFAULT '00000000-0000-0000-0000-000000000000',
        record_count integer NOT NULL DEFAULT 0,
        UNIQUE (issuer, subject)
    );

    CREATE TABLE device_registrations (
        token_hash text PRIMARY KEY,
        account_id bigint NOT NULL REFERENCES accounts ON DELETE CASCADE,
        created_at timestamptz NOT NULL DEFAULT now(),
        last_used_at timestamptz NOT NULL DEFAULT now()
    );
    CREATE INDEX ON device_registrations (account_id);

    CREATE TABLE commits (
        account_id bigint NOT NULL REFERENCES accounts ON DELETE CASCADE,
        id uuid NOT NULL,
        last_change_number bigint NOT NULL,
        PRIMARY KEY (id, account_id),
        UNIQUE (account_id, last_change_number)
    );

    CREATE TABLE records (
        account_id bigint NOT NULL REFERENCES accounts ON DELETE CASCADE,
        type text NOT NULL,
        id text NOT NULL,
        change_number bigint NOT NULL,
        updated_at bigint NOT NULL,
        change_id text NOT NULL,
        deleted boolean NOT NULL,
        payload_version integer NOT NULL,
        payload text NOT NULL,
        PRIMARY KEY (account_id, id, type),
        UNIQUE (account_id, change_number)
    );
`;
