-- Up Migration

CREATE TYPE account_role AS ENUM ('parent', 'guardian', 'coach');
CREATE TYPE device_platform AS ENUM ('ios', 'android');

CREATE TABLE accounts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Cleared on deletion, so that the number can register again before the purge.
    phone text UNIQUE CHECK (phone ~ '^\+[1-9][0-9]{6,14}$'),
    role account_role,
    adult_confirmed_at timestamptz,
    terms_accepted_at timestamptz,
    is_reviewer boolean NOT NULL DEFAULT false,
    push_enabled boolean NOT NULL DEFAULT true,
    suspended_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now(),
    deleted_at timestamptz,
    CHECK ((phone IS NULL) = (deleted_at IS NOT NULL))
);
CREATE INDEX accounts_deleted_index ON accounts (deleted_at) WHERE deleted_at IS NOT NULL;

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    token_hash text NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_account_index ON sessions (account_id);

-- A push token belongs to a session, so revoking the session removes it.
CREATE TABLE devices (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    token text NOT NULL UNIQUE,
    platform device_platform NOT NULL
);

CREATE TABLE sign_in_codes (
    phone_hash text PRIMARY KEY,
    code_hash text NOT NULL,
    failure_count smallint NOT NULL DEFAULT 0 CHECK (failure_count BETWEEN 0 AND 5),
    locked_until timestamptz,
    expires_at timestamptz NOT NULL
);

-- The layout is the one that rate-limiter-flexible expects; `expire` is in Unix milliseconds.
CREATE TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
);
