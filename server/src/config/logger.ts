import pg from 'pg';
import { type DestinationStream, type Logger, pino } from 'pino';

import { ApiError } from '../errors.ts';
import type { Config } from './config.ts';

/** Messages of database and API errors can quote user data, so only their codes and stack frames are logged. */
function serializeError(error: unknown): Record<string, unknown> {
    if (!(error instanceof Error)) return { type: typeof error };
    const mayQuoteUserData = error instanceof pg.DatabaseError || error instanceof ApiError;
    return {
        type: error.constructor.name,
        code: 'code' in error ? error.code : undefined,
        constraint: error instanceof pg.DatabaseError ? error.constraint : undefined,
        message: mayQuoteUserData ? undefined : error.message,
        stack: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
        cause: error.cause === undefined ? undefined : serializeError(error.cause),
    };
}

/** Log errors under the key `error`: pino copies the message of an `err` value into the log line. */
export function createLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream): Logger {
    return pino({ level, serializers: { error: serializeError, err: serializeError } }, destination);
}
