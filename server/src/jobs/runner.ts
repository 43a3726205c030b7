import { EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { type JobHelpers, Logger, parseCronItems, run, type Runner, type RunnerOptions, type WorkerEvents } from 'graphile-worker';

import type { AppContext } from '../context.ts';
import { startHeartbeats } from './heartbeats.ts';
import { maintenanceJobs } from './maintenance.jobs.ts';
import { mediaJobs } from './media.jobs.ts';
import { safetyJobs } from './safety.jobs.ts';

const JOBS = [...maintenanceJobs, ...mediaJobs, ...safetyJobs];
const WORKER_CONCURRENCY = 4;
const RESTART_DELAY_MS = 2_000;

/** A failure message of graphile-worker quotes the error, which can hold user data; the task wrapper logs it safely. */
function createWorkerLogger({ logger }: AppContext): Logger {
    return new Logger(() => (level, message, meta) => {
        if (level === 'error' && !meta?.failure) logger.error(message);
    });
}

export function getRunnerOptions(context: AppContext): RunnerOptions {
    const tasks = JOBS.map((job) => {
        async function runTask(payload: unknown, { abortSignal }: JobHelpers): Promise<void> {
            try {
                await job.run(context, payload, abortSignal);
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

async function startRunner(context: AppContext): Promise<Runner> {
    const cronItems = JOBS.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : []));
    const runningJobIds = new Set<string>();
    const events: WorkerEvents = new EventEmitter();
    events.on('job:start', ({ job }) => runningJobIds.add(job.id));
    events.on('job:complete', ({ job }) => runningJobIds.delete(job.id));
    const runner = await run({
        ...getRunnerOptions(context),
        concurrency: WORKER_CONCURRENCY,
        parsedCronItems: parseCronItems(cronItems),
        events,
        // Without batching, a failure to record the outcome of a job is an unhandled rejection that ends the process.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    const heartbeatTimer = startHeartbeats(context, runningJobIds);
    void Promise.allSettled([runner.promise]).then(() => clearInterval(heartbeatTimer));
    return runner;
}

async function runUntilAborted(context: AppContext, signal: AbortSignal): Promise<void> {
    const runner = await startRunner(context);
    // `stop` rejects when the runner is already stopping.
    const stopRunner = () => Promise.allSettled([runner.stop()]);
    if (signal.aborted) await stopRunner();
    signal.addEventListener('abort', stopRunner);
    await runner.promise.finally(() => signal.removeEventListener('abort', stopRunner));
}

/** A runner stops by itself when it loses the database while it records the outcome of a job, so it is restarted. */
async function superviseRunner(context: AppContext, signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
        await runUntilAborted(context, signal).catch((error: unknown) => context.logger.error({ error }, 'Worker failed'));
        await Promise.allSettled([setTimeout(RESTART_DELAY_MS, undefined, { signal })]);
    }
}

/** Runs jobs until `stop` is called, which waits for the running ones. */
export async function startWorker(context: AppContext): Promise<{ stop(): Promise<void> }> {
    const controller = new AbortController();
    const supervision = superviseRunner(context, controller.signal);
    return {
        stop() {
            controller.abort();
            return supervision;
        },
    };
}
