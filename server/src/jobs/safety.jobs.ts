import { pushDataSchema, SEND_PUSH_JOB, sendPush } from '../services/accounts/notifications.service.ts';
import { purgeDeleted } from '../services/safety/purge.service.ts';
import { type Job, PURGE_JOB } from './job.ts';

export const safetyJobs: Job[] = [
    { name: SEND_PUSH_JOB, run: (context, payload) => sendPush(context, pushDataSchema.parse(payload)) },
    // Each deletion also enqueues it. The schedule covers a job that was lost with its worker or ran out of attempts.
    { name: PURGE_JOB, schedule: '*/5 * * * *', run: purgeDeleted },
];
