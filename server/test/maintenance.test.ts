import { expect, test } from 'vitest';

import { enqueueJob } from '../src/jobs/job.ts';
import { createAccount } from './support/factories.ts';
import { useTestServer } from './support/testServer.ts';

const DAY_MS = 24 * 60 * 60 * 1000;

const server = useTestServer();

async function countRowsAfterMaintenance(elapsedMs) {
    await createAccount(server);
    await server.request().post('/auth/code').send({ phone: '+15125550142' }).expect(204);
    server.advanceTime(elapsedMs);
    await enqueueJob(server.db, 'deleteExpiredRows');
    await server.runJobs();
    const tables = ['sessions', 'signInCodes', 'rateLimits'] as const;
    return Promise.all(tables.map(async (table) => (await server.db.selectFrom(table).selectAll().execute()).length));
}

test('maintenance keeps active sessions, codes and rate limits', async () => {
    expect(await countRowsAfterMaintenance(0)).toEqual([1, 1, 4]);
});

test('maintenance deletes expired sessions, codes and rate limits', async () => {
    expect(await countRowsAfterMaintenance(366 * DAY_MS)).toEqual([0, 0, 0]);
});
