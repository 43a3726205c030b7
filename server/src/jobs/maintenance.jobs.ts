import type { AppContext } from '../context.ts';
import type { Job } from './job.ts';

async function deleteExpiredRows({ db, getTime }: AppContext): Promise<void> {
    const now = getTime();
    await db.deleteFrom('sessions').where('expiresAt', '<', now).execute();
    await db.deleteFrom('signInCodes').where('expiresAt', '<', now).execute();
    await db.deleteFrom('rateLimits').where('expire', '<', now.getTime()).execute();
}

export const maintenanceJobs: Job[] = [{ name: 'deleteExpiredRows', schedule: '17 * * * *', run: deleteExpiredRows }];
