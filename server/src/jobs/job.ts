import { sql } from 'kysely';

import type { AppContext } from '../context.ts';
import type { Database } from '../database/database.ts';

/** Enqueued by every service that marks rows as deleted. */
export const PURGE_JOB = 'purgeDeleted';

export interface Job {
    name: string;
    /** A five-field cron schedule, for a job that also runs periodically. */
    schedule?: string;
    /** Must be idempotent. Throwing retries the job with exponential back-off. `signal` aborts when the worker shuts down. */
    run(context: AppContext, payload: unknown, signal: AbortSignal): Promise<void>;
}

interface JobOptions {
    /** Jobs with the same queue name run one at a time. */
    queueName?: string;
    maxAttempts?: number;
    /** Replaces a waiting job that has the same key. */
    jobKey?: string;
    delayS?: number;
}

/** Called with a transaction, the job exists only if that transaction commits. Payloads hold ids, never personal data. */
export async function enqueueJob(db: Database, name: string, payload: object = {}, options: JobOptions = {}): Promise<void> {
    await sql`
        SELECT graphile_worker.add_job(
            ${name},
            ${JSON.stringify(payload)}::json,
            queue_name => ${options.queueName ?? null},
            run_at => now() + make_interval(secs => ${options.delayS ?? 0}),
            max_attempts => ${options.maxAttempts ?? null},
            job_key => ${options.jobKey ?? null}
        )`.execute(db);
}
