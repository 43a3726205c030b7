import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { databaseEnvironmentSchema, parseEnvironment } from '../src/config/config.ts';
import { loadEnvironment, LOCAL_DATABASE_URL } from '../src/config/environment.ts';
import { withClient } from '../src/database/connect.ts';

function getDatabaseName(databaseUrl: string): string {
    return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
    const url = new URL(databaseUrl);
    url.pathname = `/${name}`;
    return url.href;
}

/** The URL of the database `name` on the PostgreSQL server that DATABASE_URL points to. */
export function getLocalDatabaseUrl(name: string): string {
    const { DATABASE_URL } = parseEnvironment(databaseEnvironmentSchema, loadEnvironment({ DATABASE_URL: LOCAL_DATABASE_URL }));
    return replaceDatabaseName(DATABASE_URL, name);
}

export function getTemporaryDatabaseUrl(purpose: string): string {
    return getLocalDatabaseUrl(`bigfly_${purpose}_${randomBytes(6).toString('hex')}`);
}

export async function createDatabaseIfAbsent(databaseUrl: string, templateUrl?: string): Promise<void> {
    const name = getDatabaseName(databaseUrl);
    const source = templateUrl ? pg.escapeIdentifier(getDatabaseName(templateUrl)) : "template0 ENCODING 'UTF8'";
    await withClient(replaceDatabaseName(databaseUrl, 'postgres'), async (client) => {
        const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
        if (rowCount === 0) await client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${source}`);
    });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
    await withClient(replaceDatabaseName(databaseUrl, 'postgres'), (client) =>
        client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`)
    );
}
