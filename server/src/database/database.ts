import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import type { DB } from './schema.generated.ts';

/** A connection pool or a transaction. */
export type Database = Kysely<DB>;
export type DatabaseTransaction = Transaction<DB>;

const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 5_000;
const STATEMENT_TIMEOUT_MS = 15_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

// By default, pg parses DATE as midnight in the server's time zone and BIGINT as a string.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(databaseUrl: string, logger: Logger, overrides: pg.PoolConfig = {}): pg.Pool {
    const pool = new pg.Pool({
        connectionString: databaseUrl,
        max: POOL_SIZE,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        statement_timeout: STATEMENT_TIMEOUT_MS,
        // Covers a server that stops answering, which `statement_timeout` cannot.
        query_timeout: STATEMENT_TIMEOUT_MS + CONNECTION_TIMEOUT_MS,
        idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
        keepAlive: true,
        // JIT compilation takes longer than any query of this service.
        options: '-c jit=off',
        ...overrides,
    });
    // An `error` event without a listener ends the process, and the pool listens only to its idle clients.
    pool.on('connect', (client) => client.on('error', (error) => logger.warn({ error }, 'Database connection lost')));
    pool.on('error', () => logger.debug('Idle database connection removed'));
    return pool;
}

export function createDatabase(pool: pg.Pool): Database {
    return new Kysely<DB>({
        dialect: new PostgresDialect({ pool }),
        plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
    });
}
