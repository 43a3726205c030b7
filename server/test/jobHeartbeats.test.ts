import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { renewHeartbeats, unlockAbandonedJobs } from '../src/jobs/heartbeats.ts';
import { enqueueJob } from '../src/jobs/job.ts';
import { useTestServer } from './support/testServer.ts';

const server = useTestServer();

async function createLockedJob(lockAge) {
    await enqueueJob(server.db, 'anyJob');
    const { rows } = await sql`
        UPDATE graphile_worker._private_jobs SET locked_by = 'worker', locked_at = now() - ${lockAge}::interval RETURNING id`.execute(
        server.db
    );
    return String(rows[0].id);
}

async function getLockOwnerAfterRecovery() {
    await unlockAbandonedJobs(server.db);
    return (await sql`SELECT locked_by FROM graphile_worker.jobs`.execute(server.db)).rows[0].lockedBy;
}

test('a long job with a recent heartbeat stays locked', async () => {
    await renewHeartbeats(server.db, [await createLockedJob('10 minutes')]);
    expect(await getLockOwnerAfterRecovery()).toBe('worker');
});

test('a job that has just started stays locked without a heartbeat', async () => {
    await createLockedJob('0 seconds');
    expect(await getLockOwnerAfterRecovery()).toBe('worker');
});
