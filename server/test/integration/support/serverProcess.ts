import { spawn } from 'node:child_process';
import { once } from 'node:events';

import supertest from 'supertest';
import { onTestFinished, vi } from 'vitest';

import { SERVER_DIRECTORY } from '../../../src/config/config.ts';
import { findFreePort } from './ports.ts';

/** A request that takes longer counts as a hang. */
const RESPONSE_TIMEOUT_MS = 30_000;

export const POLL_OPTIONS = { timeout: 120_000, interval: 200 };

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs the production entry, with its worker, on a free loopback port. `name` appears in `pg_stat_activity`. */
export async function startServerProcess(name: string, environment: NodeJS.ProcessEnv) {
    const port = await findFreePort();
    const child = spawn(process.execPath, ['--import', 'tsx', 'src/server.ts'], {
        cwd: SERVER_DIRECTORY,
        env: { PATH: process.env.PATH, ...environment, HOST: '127.0.0.1', PORT: String(port), PGAPPNAME: name },
        stdio: ['ignore', 'ignore', 'inherit'],
    });
    const exit = once(child, 'exit');

    function request(account?: { token: string }) {
        const agent = supertest.agent(`http://127.0.0.1:${port}`).timeout(RESPONSE_TIMEOUT_MS);
        return account ? agent.auth(account.token, { type: 'bearer' }) : agent;
    }

    async function kill() {
        child.kill('SIGKILL');
        await exit;
    }

    /** Resolves to the exit code after a graceful shutdown. */
    async function stop() {
        child.kill('SIGTERM');
        return (await exit)[0];
    }

    onTestFinished(kill);
    await vi.waitFor(() => request().get('/health/ready').expect(200), POLL_OPTIONS);
    return { name, port, request, kill, stop, isRunning: () => child.exitCode === null && child.signalCode === null };
}
