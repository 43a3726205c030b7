-- Up Migration

CREATE TYPE case_target_type AS ENUM ('homeRun', 'media', 'player', 'removalRequest');
CREATE TYPE hide_cause AS ENUM ('reports', 'reviewer');
CREATE TYPE report_reason AS ENUM ('wrong distance', 'inappropriate', 'identity', 'other');
CREATE TYPE report_state AS ENUM ('open', 'actioned', 'dismissed');

CREATE INDEX accounts_suspended_index ON accounts (id) WHERE suspended_at IS NOT NULL;

-- One row per reported target or removal request. It outlives its reports, so a target stays in the queue while it is
-- hidden, also after the reporters have deleted their accounts.
CREATE TABLE report_cases (
    target_id uuid PRIMARY KEY,
    target_type case_target_type NOT NULL,
    -- The target and the rows that contain it.
    player_id uuid REFERENCES players ON DELETE CASCADE,
    home_run_id uuid REFERENCES home_runs ON DELETE CASCADE,
    media_id uuid REFERENCES media ON DELETE CASCADE,
    revision integer NOT NULL DEFAULT 1,
    hidden_by hide_cause,
    opened_at timestamptz(3) NOT NULL DEFAULT now(),
    resolved_at timestamptz,
    priority smallint NOT NULL GENERATED ALWAYS AS (CASE WHEN target_type = 'removalRequest' THEN 0 ELSE 1 END) STORED,
    CHECK (target_type = 'removalRequest' OR (player_id IS NOT NULL AND target_id = coalesce(media_id, home_run_id, player_id))),
    CHECK (hidden_by IS DISTINCT FROM 'reports' OR resolved_at IS NULL)
);
CREATE INDEX report_cases_queue_index ON report_cases (priority, opened_at, target_id) WHERE resolved_at IS NULL;
CREATE INDEX report_cases_player_index ON report_cases (player_id);
CREATE INDEX report_cases_home_run_index ON report_cases (home_run_id);
CREATE INDEX report_cases_media_index ON report_cases (media_id);

CREATE TABLE reports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    target_id uuid NOT NULL REFERENCES report_cases ON DELETE CASCADE,
    reporter_account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    reason report_reason NOT NULL,
    note text CHECK (note <> ''),
    state report_state NOT NULL DEFAULT 'open',
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX reports_open_index ON reports (target_id, reporter_account_id) WHERE state = 'open';
CREATE INDEX reports_target_index ON reports (target_id, reporter_account_id);
CREATE INDEX reports_reporter_index ON reports (reporter_account_id);

CREATE TABLE removal_requests (
    id uuid PRIMARY KEY REFERENCES report_cases ON DELETE CASCADE,
    -- The home run that `link` names. Deleting it keeps the request, which is about the player.
    home_run_id uuid REFERENCES home_runs ON DELETE SET NULL,
    link text NOT NULL CHECK (length(link) <= 500),
    description text NOT NULL CHECK (length(description) <= 2000),
    contact text NOT NULL CHECK (length(contact) <= 200)
);
CREATE INDEX removal_requests_home_run_index ON removal_requests (home_run_id);

CREATE TABLE blocks (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    player_id uuid NOT NULL REFERENCES players ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (account_id, player_id)
);
CREATE INDEX blocks_player_index ON blocks (player_id);

CREATE TYPE decision_subject AS ENUM ('homeRun', 'media', 'player', 'removalRequest', 'nameChange', 'account');
CREATE TYPE decision_action AS ENUM (
    'approve', 'reject', 'remove', 'hide', 'dismiss', 'restore', 'suspend', 'unsuspend', 'grantReviewer', 'revokeReviewer'
);

-- Holds no text, and the purge clears each reference, so an entry about deleted content identifies no one.
CREATE TABLE review_decisions (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    decided_at timestamptz NOT NULL DEFAULT now(),
    -- Null for the server command.
    reviewer_account_id uuid REFERENCES accounts ON DELETE SET NULL,
    subject decision_subject NOT NULL,
    action decision_action NOT NULL,
    revision integer,
    account_id uuid REFERENCES accounts ON DELETE SET NULL,
    player_id uuid REFERENCES players ON DELETE SET NULL,
    home_run_id uuid REFERENCES home_runs ON DELETE SET NULL,
    media_id uuid REFERENCES media ON DELETE SET NULL
);
CREATE INDEX review_decisions_reviewer_index ON review_decisions (reviewer_account_id);
CREATE INDEX review_decisions_account_index ON review_decisions (account_id);
CREATE INDEX review_decisions_player_index ON review_decisions (player_id);
CREATE INDEX review_decisions_home_run_index ON review_decisions (home_run_id);
CREATE INDEX review_decisions_media_index ON review_decisions (media_id) WHERE media_id IS NOT NULL;

CREATE FUNCTION reject_decision_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'review_decisions is append-only: % is not allowed', TG_OP;
END
$$;

-- ON DELETE SET NULL runs inside a foreign key trigger, at a depth above 0, and is the only change allowed.
CREATE TRIGGER review_decisions_append_only BEFORE UPDATE OR DELETE ON review_decisions
    FOR EACH ROW WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION reject_decision_change();
CREATE TRIGGER review_decisions_no_truncate BEFORE TRUNCATE ON review_decisions
    EXECUTE FUNCTION reject_decision_change();
