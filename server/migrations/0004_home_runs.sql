-- Up Migration

CREATE TYPE game_type AS ENUM ('game', 'practice');
CREATE TYPE home_run_status AS ENUM ('pending', 'approved', 'rejected', 'hidden');
CREATE TYPE pin_source AS ENUM ('satellite', 'grid');

CREATE TABLE home_runs (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    player_id uuid NOT NULL REFERENCES players ON DELETE CASCADE,
    ballpark_id uuid NOT NULL REFERENCES ballparks,
    date date NOT NULL,
    game_type game_type NOT NULL,
    plate_lat double precision NOT NULL CHECK (plate_lat BETWEEN -90 AND 90),
    plate_lng double precision NOT NULL CHECK (plate_lng BETWEEN -180 AND 180),
    land_lat double precision NOT NULL CHECK (land_lat BETWEEN -90 AND 90),
    land_lng double precision NOT NULL CHECK (land_lng BETWEEN -180 AND 180),
    pin_source pin_source NOT NULL DEFAULT 'satellite',
    distance_ft smallint NOT NULL CHECK (distance_ft BETWEEN 100 AND 450),
    division division NOT NULL,
    state state_code NOT NULL,
    status home_run_status NOT NULL DEFAULT 'pending',
    reject_reason text,
    revision integer NOT NULL DEFAULT 1,
    -- When the fix was captured, and when the server received it. The position is never stored.
    check_in_at timestamptz,
    check_in_received_at timestamptz,
    check_in_distance_m double precision CHECK (check_in_distance_m BETWEEN 0 AND 300),
    is_witnessed boolean NOT NULL DEFAULT false,
    verified boolean NOT NULL GENERATED ALWAYS AS (check_in_at IS NOT NULL AND is_witnessed) STORED,
    -- Copy of `players.hidden_at IS NOT NULL`, so that the leaderboard indexes need no join.
    is_player_hidden boolean NOT NULL DEFAULT false,
    -- The one predicate that decides public visibility.
    is_public boolean NOT NULL GENERATED ALWAYS AS (status = 'approved' AND NOT is_player_hidden AND deleted_at IS NULL) STORED,
    idempotency_key text,
    -- Millisecond precision, so that a JavaScript Date holds the exact sort key.
    submitted_at timestamptz(3) NOT NULL DEFAULT now(),
    approved_at timestamptz,
    deleted_at timestamptz,
    CHECK ((status = 'rejected') = (reject_reason IS NOT NULL)),
    CHECK ((status IN ('approved', 'hidden')) = (approved_at IS NOT NULL)),
    CHECK (num_nulls(check_in_at, check_in_received_at, check_in_distance_m) IN (0, 3))
);
CREATE UNIQUE INDEX home_runs_idempotency_index ON home_runs (account_id, idempotency_key) WHERE idempotency_key IS NOT NULL;
CREATE INDEX home_runs_account_index ON home_runs (account_id, submitted_at, id);
CREATE INDEX home_runs_player_index ON home_runs (player_id, date, submitted_at, id);
CREATE INDEX home_runs_ballpark_index ON home_runs (ballpark_id, (-distance_ft), date, submitted_at, id);
CREATE INDEX home_runs_pending_index ON home_runs (submitted_at, id) INCLUDE (account_id)
    WHERE status = 'pending' AND deleted_at IS NULL;
CREATE INDEX home_runs_deleted_index ON home_runs (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE witness_requests (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    home_run_id uuid NOT NULL REFERENCES home_runs ON DELETE CASCADE,
    request_number smallint NOT NULL CHECK (request_number BETWEEN 1 AND 3),
    phone_hash text NOT NULL,
    token_hash text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL,
    confirmed_at timestamptz,
    voided_at timestamptz,
    UNIQUE (home_run_id, request_number)
);
