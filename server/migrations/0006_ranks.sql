-- Up Migration

-- Rank order is distance descending, then date, submitted_at and id ascending. Indexing `-distance_ft` makes every key
-- ascending, so that one row comparison seeks to a cursor. INCLUDE (distance_ft) allows index-only scans.
CREATE INDEX home_runs_national_longest_index
    ON home_runs (division, game_type, (-distance_ft), date, submitted_at, id) INCLUDE (distance_ft) WHERE is_public;
CREATE INDEX home_runs_state_longest_index
    ON home_runs (division, game_type, state, (-distance_ft), date, submitted_at, id) INCLUDE (distance_ft) WHERE is_public;
CREATE INDEX home_runs_national_recent_index ON home_runs (division, game_type, date, submitted_at, id) WHERE is_public;
CREATE INDEX home_runs_state_recent_index ON home_runs (division, game_type, state, date, submitted_at, id) WHERE is_public;
CREATE INDEX home_runs_player_longest_index ON home_runs (player_id, (-distance_ft), date, submitted_at, id) WHERE is_public;
CREATE INDEX home_runs_player_division_index
    ON home_runs (player_id, division, (-distance_ft), date, submitted_at, id) WHERE is_public AND game_type = 'game';

-- Public home runs per leaderboard and distance: at most 351 rows for a leaderboard.
CREATE TABLE distance_counts (
    division division NOT NULL,
    game_type game_type NOT NULL,
    -- A state code, or 'US' for the national leaderboard.
    region text COLLATE "C" NOT NULL,
    distance_ft smallint NOT NULL,
    home_run_count integer NOT NULL CHECK (home_run_count >= 0),
    PRIMARY KEY (division, game_type, region, distance_ft)
) WITH (fillfactor = 80);

CREATE TYPE count_period AS ENUM ('month', 'day');

-- Each row of distance_counts split by month and by day, so that a rank never counts more than one day's ties.
CREATE TABLE tie_counts (
    division division NOT NULL,
    game_type game_type NOT NULL,
    region text COLLATE "C" NOT NULL,
    distance_ft smallint NOT NULL,
    period count_period NOT NULL,
    start_date date NOT NULL,
    home_run_count integer NOT NULL CHECK (home_run_count >= 0),
    PRIMARY KEY (division, game_type, region, distance_ft, period, start_date) INCLUDE (home_run_count)
);

-- Totals over a player's public home runs. The row exists exactly while the public profile does.
CREATE TABLE player_stats (
    player_id uuid PRIMARY KEY REFERENCES players ON DELETE CASCADE,
    home_run_count integer NOT NULL CHECK (home_run_count > 0),
    state_count integer NOT NULL,
    multi_home_run_day_count integer NOT NULL,
    longest_ft smallint NOT NULL,
    -- Division of the most recent game home run; null when all are from practice.
    latest_game_division division
);

CREATE TABLE earned_cards (
    player_id uuid NOT NULL REFERENCES players ON DELETE CASCADE,
    card_id text NOT NULL,
    earned_at timestamptz NOT NULL DEFAULT now(),
    revealed_at timestamptz,
    PRIMARY KEY (player_id, card_id)
);
