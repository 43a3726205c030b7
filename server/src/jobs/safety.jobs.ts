import type { Job } from './job.ts';

export const safetyJobs: Job[] = [];
