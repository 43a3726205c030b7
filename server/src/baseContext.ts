import type { Config } from './config/config.ts';
import { createLogger } from './config/logger.ts';
import type { AppContext } from './context.ts';
import { createDatabase, createPool } from './database/database.ts';
import { createStorage } from './storage/createStorage.ts';

/** Everything in `AppContext` that is the same for every entry point. */
export function createBaseContext(
    config: Config,
    logger = createLogger(config.LOG_LEVEL)
): Omit<AppContext, 'smsGateway' | 'pushSender'> {
    const pool = createPool(config.DATABASE_URL, logger);
    return { config, logger, pool, db: createDatabase(pool), storage: createStorage(config), getTime: () => new Date() };
}
