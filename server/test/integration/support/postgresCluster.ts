import { execFile, execFileSync } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { findFreePort } from './ports.ts';

function readCommandOutput(command: string, ...commandArguments: string[]) {
    return execFileSync(command, commandArguments, { encoding: 'utf8' }).trim();
}

/** PostgreSQL refuses to run as root. */
function getClusterOwner() {
    if (process.getuid() !== 0) return undefined;
    return { uid: Number(readCommandOutput('id', '-u', 'postgres')), gid: Number(readCommandOutput('id', '-g', 'postgres')) };
}

/** Creates and starts a cluster in a temporary directory, on a free loopback port. */
export async function createPostgresCluster() {
    const binDirectory = readCommandOutput('pg_config', '--bindir');
    const directory = await mkdtemp(path.join(tmpdir(), 'bigfly-postgres-'));
    const owner = getClusterOwner();
    if (owner) await chown(directory, owner.uid, owner.gid);
    const port = await findFreePort();
    let isRunning = false;

    function runTool(name: string, ...toolArguments: string[]) {
        const options = { ...owner, cwd: directory };
        return promisify(execFile)(
            path.join(binDirectory, name),
            ['--pgdata', path.join(directory, 'data'), ...toolArguments],
            options
        );
    }

    async function start() {
        if (isRunning) return;
        const settings = `-c port=${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=''`;
        await runTool('pg_ctl', 'start', '--wait', '--log', path.join(directory, 'postgres.log'), '--options', settings);
        isRunning = true;
    }

    /** `immediate` ends the processes without a checkpoint, as a crash does. */
    async function stop(mode: 'fast' | 'immediate') {
        if (!isRunning) return;
        await runTool('pg_ctl', 'stop', '--wait', '--mode', mode);
        isRunning = false;
    }

    async function destroy() {
        await stop('immediate');
        await rm(directory, { recursive: true, force: true });
    }

    await runTool('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync');
    await start();
    return { getDatabaseUrl: (name: string) => `postgres://postgres@127.0.0.1:${port}/${name}`, start, stop, destroy };
}
