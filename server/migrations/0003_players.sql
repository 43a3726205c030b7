-- Up Migration

CREATE TYPE division AS ENUM ('8U', '9U', '10U', '11U', '12U', '13U', '14U');

CREATE TABLE players (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    first_name text NOT NULL CHECK (first_name <> ''),
    last_name text NOT NULL CHECK (last_name <> ''),
    birth_year smallint NOT NULL CHECK (birth_year >= 2000),
    born_after_may1 boolean NOT NULL DEFAULT false,
    division_override division,
    home_state state_code NOT NULL,
    -- First name and last initial as the owner last saved them.
    display_name text NOT NULL,
    -- The display name that a reviewer approved. Public reads use no other name column.
    public_name text,
    name_change_requested_at timestamptz,
    name_revision integer NOT NULL DEFAULT 1,
    consent_confirmed_at timestamptz NOT NULL,
    idempotency_key text,
    hidden_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now(),
    deleted_at timestamptz,
    UNIQUE (account_id, idempotency_key),
    CHECK (name_change_requested_at IS NULL OR public_name IS NOT NULL)
);
CREATE INDEX players_name_change_index ON players (name_change_requested_at, id) WHERE name_change_requested_at IS NOT NULL;
CREATE INDEX players_deleted_index ON players (deleted_at) WHERE deleted_at IS NOT NULL;
