import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';

import type { AppContext } from '../context.ts';
import { maintenanceJobs } from './maintenance.jobs.ts';
import { mediaJobs } from './media.jobs.ts';
import { safetyJobs } from './safety.jobs.ts';

const JOBS = [...maintenanceJobs, ...mediaJobs, ...safetyJobs];
const WORKER_CONCURRENCY = 4;

/** A failure message of graphile-worker quotes the error, which can hold user data; the task wrapper logs it safely. */
function createWorkerLogger({ logger }: AppContext): Logger {
    return new Logger(() => (level, message, meta) => {
        if (level === 'error' && !meta?.failure) logger.error(message);
    });
}

export function getRunnerOptions(context: AppContext): RunnerOptions {
    const tasks = JOBS.map((job) => {
        async function runTask(payload: unknown): Promise<void> {
            try {
                await job.run(context, payload);
            } catch (error) {
                context.logger.error({ job: job.name, error }, 'Job failed');
                throw new Error(`Job ${job.name} failed`, { cause: error });
            }
        }
        return [job.name, runTask] as const;
    });
    return {
        pgPool: context.pool,
        taskList: Object.fromEntries(tasks),
        logger: createWorkerLogger(context),
        noHandleSignals: true,
    };
}

export function startWorker(context: AppContext): Promise<Runner> {
    const cronItems = JOBS.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : []));
    return run({ ...getRunnerOptions(context), concurrency: WORKER_CONCURRENCY, parsedCronItems: parseCronItems(cronItems) });
}
