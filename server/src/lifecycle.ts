import { once } from 'node:events';
import type { Server } from 'node:http';
import { promisify } from 'node:util';

import type { Express } from 'express';

import { StartupError } from './config/config.ts';
import type { AppContext } from './context.ts';
import { startWorker } from './jobs/runner.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;
// A 300 MB video on a weak connection takes far longer than Node's default of 5 minutes.
const REQUEST_TIMEOUT_MS = 60 * 60_000;
const IDLE_SOCKET_TIMEOUT_MS = 120_000;
// Longer than the 60 s for which common proxies reuse an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CONNECTION_POLL_MS = 100;

/** Runs an entry point, printing a `StartupError` as a message and exiting with status 1. */
export async function runMain(main: () => Promise<void>): Promise<void> {
    try {
        await main();
    } catch (error) {
        console.error(error instanceof StartupError ? error.message : error);
        process.exit(1);
    }
}

/** On SIGTERM or SIGINT, waits for `stop` and closes the database pool. */
export function stopOnSignal({ logger, pool }: AppContext, stop: () => Promise<unknown>): void {
    let isStopping = false;
    async function shutDown(): Promise<void> {
        if (isStopping) return;
        isStopping = true;
        logger.info('Shutting down');
        setTimeout(() => {
            logger.error(`Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
            process.exit(1);
        }, SHUTDOWN_TIMEOUT_MS).unref();
        await stop();
        await pool.end();
        process.exit(0);
    }
    process.on('SIGTERM', shutDown).on('SIGINT', shutDown);
}

async function startHttpServer({ config }: AppContext, app: Express): Promise<Server> {
    const server = app.listen(config.PORT, config.HOST);
    server.requestTimeout = REQUEST_TIMEOUT_MS;
    server.timeout = IDLE_SOCKET_TIMEOUT_MS;
    server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
    try {
        await once(server, 'listening');
    } catch (error) {
        throw new StartupError(
            `Cannot listen on ${config.HOST}:${config.PORT}: ${(error as Error).message}. Set PORT to a free port.`
        );
    }
    return server;
}

/** Waits for requests in progress. `close` alone would leave their keep-alive connections open afterwards. */
async function closeServer(server: Server): Promise<void> {
    const timer = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS);
    await promisify(server.close.bind(server))();
    clearInterval(timer);
}

/** Serves `app`, with a worker in the same process unless RUN_WORKER is false, until a signal arrives. */
export async function serveApp(context: AppContext, app: Express): Promise<void> {
    const server = await startHttpServer(context, app);
    const worker = context.config.RUN_WORKER ? await startWorker(context) : undefined;
    stopOnSignal(context, () => Promise.all([closeServer(server), worker?.stop()]));
    context.logger.info({ address: server.address() }, 'Listening');
}
