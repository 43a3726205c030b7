import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { json } from 'node:stream/consumers';

import { afterAll, beforeAll, beforeEach, expect, onTestFinished, vi } from 'vitest';

import { createDatabaseIfAbsent } from '../../../dev/databases.ts';
import { createBaseContext } from '../../../src/baseContext.ts';
import { configSchema, parseEnvironment } from '../../../src/config/config.ts';
import { FILE_CLEANUP_JOB } from '../../../src/services/media/mediaFiles.service.ts';
import { AUSTIN, createAccount, createBallpark, createPins, createPlayer } from '../../support/factories.ts';
import { createJpeg } from '../../support/mediaFixtures.ts';
import { TestServer } from '../../support/testServer.ts';
import { listFileNames } from '../../support/uploads.ts';
import { createPostgresCluster } from './postgresCluster.ts';
import { POLL_OPTIONS, type ServerProcess, startServerProcess } from './serverProcess.ts';

const PAUSE_LOCK_ID = 1;

/** Accepts every SMS and push, and records the bodies. */
async function startGateway(requestBodies: unknown[]) {
    const gateway = createServer(async (request, response) => {
        requestBodies.push(await json(request));
        response.setHeader('content-type', 'application/json').end(JSON.stringify({ counts: 1, logs: [], success: 'ok' }));
    });
    await once(gateway.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => gateway.close().closeAllConnections());
    return `http://127.0.0.1:${gateway.address().port}`;
}

/** Two server processes on one database and one media directory. It extends `TestServer` so that the factories accept it. */
class Deployment extends TestServer {
    cluster: Awaited<ReturnType<typeof createPostgresCluster>>;
    servers: ServerProcess[];
    gatewayRequests: unknown[];
    account: Awaited<ReturnType<typeof createAccount>>;
    private temporaryDirectory: string;
    private homeRunInput: object;

    async start() {
        this.temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'bigfly-deployment-'));
        onTestFinished(() => rm(this.temporaryDirectory, { recursive: true, force: true }));
        this.gatewayRequests = [];
        const gatewayUrl = await startGateway(this.gatewayRequests);
        const environment = {
            DATABASE_URL: this.cluster.getDatabaseUrl(randomUUID()),
            PUBLIC_URL: 'https://bigfly.test',
            HMAC_SECRET: 'test-secret-test-secret-test-secret',
            MEDIA_DIRECTORY: path.join(this.temporaryDirectory, 'media'),
            // An empty value overrides server/.env and counts as unset.
            S3_BUCKET: '',
            TRUSTED_PROXY_COUNT: '0',
            OPERATOR_EMAIL: 'help@bigfly.test',
            RUN_WORKER: 'true',
            TMPDIR: this.temporaryDirectory,
            LOG_LEVEL: 'silent',
            SMS_GATEWAY_URL: `${gatewayUrl}/sms`,
            SMS_GATEWAY_TOKEN: 'test-token',
            PUSH_GATEWAY_URL: `${gatewayUrl}/api/push`,
        };
        await mkdir(environment.MEDIA_DIRECTORY);
        await this.cluster.start();
        await createDatabaseIfAbsent(environment.DATABASE_URL);
        this.context = createBaseContext(parseEnvironment(configSchema, environment));
        onTestFinished(() => this.context.pool.end());
        this.servers = await Promise.all(['first', 'second'].map((name) => startServerProcess(name, environment)));

        this.account = await createAccount(this);
        const playerId = (await createPlayer(this, this.account)).id;
        const ballparkId = (await createBallpark(this)).id;
        this.homeRunInput = { playerId, ballparkId, date: '2026-06-06', gameType: 'game', ...createPins(AUSTIN, 220) };
    }

    postMedia(server: ServerProcess, bytes: Buffer, idempotencyKey: string = randomUUID()) {
        return server.request(this.account).post('/media').set('Idempotency-Key', idempotencyKey).attach('file', bytes, 'file');
    }

    postHomeRun(server: ServerProcess, mediaId: string) {
        const body = { ...this.homeRunInput, mediaIds: [mediaId] };
        return server.request(this.account).post('/homeruns').set('Idempotency-Key', mediaId).send(body);
    }

    async submitHomeRun(server: ServerProcess) {
        const upload = await this.postMedia(server, await createJpeg()).expect(201);
        return (await this.postHomeRun(server, upload.body.id).expect(201)).body;
    }

    async listIds(table: 'accounts' | 'homeRuns' | 'media') {
        return (await this.db.selectFrom(table).select('id').orderBy('id').execute()).map(({ id }) => id);
    }

    listStoredFiles() {
        return listFileNames(this.context.config.MEDIA_DIRECTORY);
    }

    /** Resolves once a server has begun to write an upload to its temporary directory. */
    async waitForUploadStart() {
        await expect.poll(() => listFileNames(this.temporaryDirectory), POLL_OPTIONS).toContain('original');
    }

    /** Makes each `event` on `table` wait until `resume`, so that a fault can be injected at exactly that statement. */
    async pauseBefore(event: 'INSERT' | 'UPDATE' | 'DELETE', table: string) {
        const client = await this.context.pool.connect();
        await client.query(`
            SELECT pg_advisory_lock(${PAUSE_LOCK_ID});
            CREATE FUNCTION wait_for_test() RETURNS trigger LANGUAGE plpgsql
                AS 'BEGIN PERFORM pg_advisory_xact_lock_shared(${PAUSE_LOCK_ID}); RETURN coalesce(NEW, OLD); END';
            CREATE TRIGGER wait_for_test BEFORE ${event} ON ${table} FOR EACH ROW EXECUTE FUNCTION wait_for_test()`);
        const pausedBackends = "pg_stat_activity WHERE wait_event = 'advisory' AND datname = current_database()";
        return {
            waitForPausedServer: () =>
                vi.waitUntil(async () => {
                    const { rows } = await client.query(`SELECT application_name FROM ${pausedBackends}`);
                    return this.servers.find(({ name }) => name === rows[0]?.application_name);
                }, POLL_OPTIONS),
            /** Aborts the paused statements, which PostgreSQL would otherwise finish for a client that is gone. */
            abortPausedStatements: () => client.query(`SELECT pg_terminate_backend(pid, 5000) FROM ${pausedBackends}`),
            // Closing the connection releases the lock.
            resume: () => client.release(true),
        };
    }

    /** Kills the process that reaches the pause of `pauseBefore`, and returns the other one. */
    async killPausedServer(pause: Awaited<ReturnType<Deployment['pauseBefore']>>) {
        try {
            await (await pause.waitForPausedServer()).kill();
            await pause.abortPausedStatements();
        } finally {
            pause.resume();
        }
        return this.servers.find((server) => server.isRunning());
    }

    /** Skips the delay of the file cleanup, then waits until the workers have finished every job. */
    async waitForJobs() {
        await expect
            .poll(async () => {
                const cleanupJobIds = 'array(SELECT id FROM graphile_worker.jobs WHERE task_identifier = $1)';
                await this.context.pool.query(`SELECT graphile_worker.reschedule_jobs(${cleanupJobIds}, run_at => now())`, [
                    FILE_CLEANUP_JOB,
                ]);
                return (await this.context.pool.query('SELECT task_identifier, locked_by, last_error FROM graphile_worker.jobs'))
                    .rows;
            }, POLL_OPTIONS)
            .toEqual([]);
    }
}

/** Gives each test a new deployment on a PostgreSQL cluster that belongs to the calling file. */
export function useDeployment() {
    const deployment = new Deployment();
    beforeAll(async () => {
        deployment.cluster = await createPostgresCluster();
    });
    afterAll(() => deployment.cluster.destroy());
    beforeEach(() => deployment.start());
    return deployment;
}

export function getExpectedFileNames(mediaIds: string[]) {
    return mediaIds.flatMap((id) => [`${id}.content`, `${id}.thumbnail`]).sort();
}
