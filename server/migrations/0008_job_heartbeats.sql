-- Up Migration

-- One row per running graphile-worker job, renewed by the process that runs it.
CREATE TABLE job_heartbeats (
    job_id bigint PRIMARY KEY,
    renewed_at timestamptz NOT NULL DEFAULT now()
);
