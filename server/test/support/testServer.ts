import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { Server } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { afterAll, afterEach, beforeAll, beforeEach, inject } from 'vitest';

import { createDatabaseIfAbsent, dropDatabase, getTemporaryDatabaseUrl } from '../../dev/databases.ts';
import { FakePushSender, FakeSmsGateway } from '../../dev/fakeGateways.ts';
import { createApp } from '../../src/app.ts';
import { createBaseContext } from '../../src/baseContext.ts';
import { configSchema, parseEnvironment } from '../../src/config/config.ts';
import { createLogger } from '../../src/config/logger.ts';
import type { AppContext } from '../../src/context.ts';
import { withClient } from '../../src/database/connect.ts';
import { getRunnerOptions } from '../../src/jobs/runner.ts';

export class TestServer {
    /** New for each test. A test may replace a dependency on it, such as `storage`. */
    context: AppContext & { smsGateway: FakeSmsGateway; pushSender: FakePushSender };
    httpServer: Server;
    logLines: string[] = [];

    get db() {
        return this.context.db;
    }

    /** A client that sends the bearer token of `account`, or none. */
    request(account?: { token: string }) {
        const agent = supertest.agent(this.httpServer);
        return account ? agent.auth(account.token, { type: 'bearer' }) : agent;
    }

    /** Stops the clock of the application at `time`. */
    setTime(time: Date | string | number) {
        this.context.getTime = () => new Date(time);
    }

    advanceTime(durationMs: number) {
        this.setTime(this.context.getTime().getTime() + durationMs);
    }

    /** Runs every waiting job once, including those that wait for a retry. */
    async runJobs() {
        await this.context.pool.query(
            'SELECT graphile_worker.reschedule_jobs(array(SELECT id FROM graphile_worker.jobs), run_at => now())'
        );
        await runOnce(getRunnerOptions(this.context));
    }
}

async function deleteAllRows(databaseUrl: string) {
    await withClient(databaseUrl, async (client) => {
        const { rows } = await client.query(`
            SELECT string_agg(format('DELETE FROM %I.%I', schemaname, tablename), '; ') AS statements FROM pg_tables
            WHERE schemaname IN ('public', 'graphile_worker') AND tablename <> 'migrations'`);
        // The replica role disables foreign keys and the trigger that keeps the decision log append-only.
        // On a few rows, DELETE is much faster than TRUNCATE, which replaces the file of every table and index.
        await client.query(`SET session_replication_role = replica; ${rows[0].statements}`);
    });
}

/** Gives each test of the calling file a server on an empty database. With `keepData`, rows stay between tests. */
export function useTestServer({
    environment = {},
    keepData = false,
}: { environment?: NodeJS.ProcessEnv; keepData?: boolean } = {}) {
    const server = new TestServer();
    const databaseUrl = getTemporaryDatabaseUrl('test');

    async function start() {
        const config = parseEnvironment(configSchema, {
            DATABASE_URL: databaseUrl,
            PUBLIC_URL: 'https://bigfly.test',
            HMAC_SECRET: 'test-secret-test-secret-test-secret',
            MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'bigfly-media-')),
            ...environment,
        });
        server.logLines = [];
        const logger = createLogger('debug', { write: (line) => server.logLines.push(line) });
        server.context = {
            ...createBaseContext(config, logger),
            smsGateway: new FakeSmsGateway(),
            pushSender: new FakePushSender(),
        };
        server.httpServer = createApp(server.context).listen(0, '127.0.0.1');
        await once(server.httpServer, 'listening');
    }

    async function stop() {
        server.httpServer.close().closeAllConnections();
        await server.context.pool.end();
        await rm(server.context.config.MEDIA_DIRECTORY, { recursive: true, force: true });
    }

    beforeAll(() => createDatabaseIfAbsent(databaseUrl, inject('templateDatabaseUrl')));
    afterAll(() => dropDatabase(databaseUrl));
    if (keepData) {
        beforeAll(start);
        afterAll(stop);
    } else {
        beforeEach(() => deleteAllRows(databaseUrl).then(start));
        afterEach(stop);
    }
    return server;
}
