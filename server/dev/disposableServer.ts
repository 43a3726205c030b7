// Runs the dev server on a temporary database and media directory, and removes both when it stops. For the browser tests.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dropDatabase, getTemporaryDatabaseUrl } from './databases.ts';

const databaseUrl = getTemporaryDatabaseUrl('e2e');
const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'bigfly-e2e-'));

const server = fork(new URL('./server.ts', import.meta.url), {
    // Empty values override server/.env, so the tests never use the developer's bucket or imports.
    env: { ...process.env, DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory, S3_BUCKET: '', BALLPARK_FILE: '' },
});
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => server.kill(signal));

const [exitCode] = await once(server, 'exit');
await dropDatabase(databaseUrl);
await rm(mediaDirectory, { recursive: true, force: true });
process.exitCode = exitCode ?? 0;
