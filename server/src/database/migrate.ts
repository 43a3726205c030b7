import path from 'node:path';

import { Logger, runMigrations as runWorkerMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

import { SERVER_DIRECTORY } from '../config/config.ts';
import { withClient } from './connect.ts';

function discardLog(): void {}

/** Applies the pending migrations. Processes that start together wait for each other on an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
    await withClient(databaseUrl, async (client) => {
        await client.query("SELECT pg_advisory_lock(hashtext('bigfly_migrations'))");
        await runWorkerMigrations({ connectionString: databaseUrl, logger: new Logger(() => discardLog) });
        await runner({
            dbClient: client,
            dir: path.join(SERVER_DIRECTORY, 'migrations'),
            migrationsTable: 'migrations',
            direction: 'up',
            singleTransaction: true,
            noLock: true,
            log: discardLog,
        });
    });
}
