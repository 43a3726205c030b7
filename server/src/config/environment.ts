import { existsSync } from 'node:fs';
import path from 'node:path';

import { SERVER_DIRECTORY } from './config.ts';

const ENVIRONMENT_FILE = path.join(SERVER_DIRECTORY, '.env');

/** The local database of the dev entry, the tests and the commands. The production entry has no default. */
export const LOCAL_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/bigfly';

/** The process environment, over `server/.env`, over `defaults`. */
export function loadEnvironment(defaults: NodeJS.ProcessEnv = {}): NodeJS.ProcessEnv {
    if (existsSync(ENVIRONMENT_FILE)) process.loadEnvFile(ENVIRONMENT_FILE);
    return { ...defaults, ...process.env };
}
