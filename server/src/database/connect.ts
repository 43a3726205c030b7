import pg from 'pg';

import { StartupError } from '../config/config.ts';

const CONNECTION_TIMEOUT_MS = 5_000;

/** Runs `operation` on one connection without a statement timeout. A failure to connect names the address. */
export async function withClient<Result>(databaseUrl: string, operation: (client: pg.Client) => Promise<Result>): Promise<Result> {
    const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
    try {
        await client.connect();
    } catch (error) {
        const { message, code } = error as NodeJS.ErrnoException;
        throw new StartupError(
            `Cannot connect to PostgreSQL at ${client.host}:${client.port} as user "${client.user}": ${message || code}.\n` +
                'Start PostgreSQL, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/DATABASE in the environment or in server/.env.'
        );
    }
    try {
        return await operation(client);
    } finally {
        await client.end();
    }
}
