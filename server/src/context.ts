import type pg from 'pg';
import type { Logger } from 'pino';

import type { Config } from './config/config.ts';
import type { Database } from './database/database.ts';
import type { PushSender } from './gateways/pushSender.ts';
import type { SmsGateway } from './gateways/smsGateway.ts';
import type { MediaStorage } from './storage/mediaStorage.ts';

/** The dependencies that an entry point hands to routes, services and jobs. */
export interface AppContext {
    config: Config;
    logger: Logger;
    pool: pg.Pool;
    db: Database;
    storage: MediaStorage;
    smsGateway: SmsGateway;
    pushSender: PushSender;
    getTime(): Date;
}
