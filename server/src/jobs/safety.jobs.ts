import { pushDataSchema, SEND_PUSH_JOB, sendPush } from '../services/notifications.service.ts';
import type { Job } from './job.ts';

export const safetyJobs: Job[] = [
    { name: SEND_PUSH_JOB, run: (context, payload) => sendPush(context, pushDataSchema.parse(payload)) },
];
