/** graphile-worker keeps the job and queue locks of a killed process for 4 hours. Heartbeats release them within a minute. */
import { sql } from 'kysely';

import type { AppContext } from '../context.ts';
import type { Database } from '../database/database.ts';

const HEARTBEAT_INTERVAL_MS = 5_000;
const OLDEST_VALID_HEARTBEAT = sql<Date>`now() - interval '30 seconds'`;

export async function renewHeartbeats(db: Database, jobIds: string[]): Promise<void> {
    await sql`
        INSERT INTO job_heartbeats (job_id) SELECT unnest(${jobIds}::bigint[])
        ON CONFLICT (job_id) DO UPDATE SET renewed_at = now()`.execute(db);
}

/** Locks can be released only per worker, so another job of that worker may run twice. Every job is idempotent. */
export async function unlockAbandonedJobs(db: Database): Promise<void> {
    await db.deleteFrom('jobHeartbeats').where('renewedAt', '<', OLDEST_VALID_HEARTBEAT).execute();
    // After a restart of PostgreSQL, live workers get one timeout to renew their heartbeats.
    await sql`
        SELECT graphile_worker.force_unlock_workers(array_agg(locked_by)) FROM graphile_worker.jobs
        WHERE greatest(locked_at, pg_postmaster_start_time()) < ${OLDEST_VALID_HEARTBEAT} AND locked_at IS NOT NULL
            AND id NOT IN (SELECT job_id FROM job_heartbeats)
        HAVING count(*) > 0`.execute(db);
}

/** Renews the heartbeats of `runningJobIds` and unlocks abandoned jobs until the returned timer is cleared. */
export function startHeartbeats({ db, logger }: AppContext, runningJobIds: ReadonlySet<string>): NodeJS.Timeout {
    return setInterval(() => {
        renewHeartbeats(db, [...runningJobIds])
            .then(() => unlockAbandonedJobs(db))
            .catch((error: unknown) => logger.warn({ error }, 'Job heartbeat failed'));
    }, HEARTBEAT_INTERVAL_MS);
}
