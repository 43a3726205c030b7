-- Up Migration

CREATE TYPE media_kind AS ENUM ('photo', 'video');
CREATE TYPE media_status AS ENUM ('uploading', 'ready', 'failed');

-- The foreign keys do not cascade: a row is the only record of its files, so the purge removes the files first.
CREATE TABLE media (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL REFERENCES accounts,
    home_run_id uuid REFERENCES home_runs,
    position smallint CHECK (position BETWEEN 0 AND 3),
    kind media_kind NOT NULL,
    status media_status NOT NULL DEFAULT 'uploading',
    failure_code text,
    -- Size of the converted file; 0 until it exists.
    bytes integer NOT NULL CHECK (bytes >= 0),
    width integer,
    height integer,
    duration_s real,
    idempotency_key text,
    hidden_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now(),
    deleted_at timestamptz,
    CHECK (status <> 'ready' OR (width IS NOT NULL AND height IS NOT NULL)),
    CHECK (home_run_id IS NULL OR status = 'ready')
);
-- The key of a failed or deleted upload can be used again.
CREATE UNIQUE INDEX media_idempotency_index ON media (account_id, idempotency_key) WHERE status <> 'failed' AND deleted_at IS NULL;
CREATE INDEX media_account_index ON media (account_id);
CREATE INDEX media_home_run_index ON media (home_run_id, position);
CREATE INDEX media_deleted_index ON media (deleted_at) WHERE deleted_at IS NOT NULL;
