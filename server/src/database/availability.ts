import pg from 'pg';

// SQLSTATE classes: connection exception, insufficient resources, operator intervention (shutdown, statement timeout).
const TRANSIENT_SQLSTATE_PATTERN = /^(08|53|57|40P01)/;
const SOCKET_ERROR_CODES = new Set(['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT', 'ENOTFOUND', 'EAI_AGAIN', 'EHOSTUNREACH']);
// pg raises its own connection errors without a code.
const CONNECTION_MESSAGE_PATTERN =
    /^(Connection terminated|timeout exceeded when trying|Query read timeout|Client has encountered)/;

/** True when the database is unreachable, overloaded or deadlocked, so that the same request can succeed later. */
export function isDatabaseUnavailable(error: unknown): boolean {
    if (error instanceof pg.DatabaseError) return TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '');
    if (!(error instanceof Error)) return false;
    return ('code' in error && SOCKET_ERROR_CODES.has(String(error.code))) || CONNECTION_MESSAGE_PATTERN.test(error.message);
}
