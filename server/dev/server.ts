import { networkInterfaces } from 'node:os';

import type { z } from 'zod';

import { createApp } from '../src/app.ts';
import { createBaseContext } from '../src/baseContext.ts';
import { configSchema, parseEnvironment, pathSchema } from '../src/config/config.ts';
import { loadEnvironment, LOCAL_DATABASE_URL } from '../src/config/environment.ts';
import type { AppContext } from '../src/context.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { runMain, serveApp } from '../src/lifecycle.ts';
import { importBallparkFile, loadStarterBallparks } from '../src/services/ballparks/ballparkImport.service.ts';
import { createDatabaseIfAbsent } from './databases.ts';
import { createDevRouter } from './devRouter.ts';
import { FakePushSender, FakeSmsGateway } from './fakeGateways.ts';
import { seedDemoData } from './seed/index.ts';
import { createRegisteredAccount, TEST_ACCOUNTS } from './testAccounts.ts';

const devConfigSchema = configSchema.safeExtend({ BALLPARK_FILE: pathSchema.optional() });

function getLanAddress(): string | undefined {
    const addresses = Object.values(networkInterfaces()).flat();
    return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address;
}

function loadDevConfig(): z.infer<typeof devConfigSchema> {
    const isLan = process.argv.includes('--lan');
    const environment = loadEnvironment({
        DATABASE_URL: LOCAL_DATABASE_URL,
        HOST: isLan ? '0.0.0.0' : '127.0.0.1',
        PORT: '3000',
        HMAC_SECRET: 'development-secret-development-secret',
        LOG_LEVEL: 'warn',
        OPERATOR_NAME: 'Big Fly Demo League',
        OPERATOR_ADDRESS: '1 Example Way, Springfield, IL 62701',
        OPERATOR_EMAIL: 'support@bigfly.example',
    });
    const publicHost = (isLan && getLanAddress()) || 'localhost';
    return parseEnvironment(devConfigSchema, { PUBLIC_URL: `http://${publicHost}:${environment.PORT}`, ...environment });
}

async function seedOnce(context: AppContext): Promise<void> {
    const existingAccount = await context.db.selectFrom('accounts').select('id').limit(1).executeTakeFirst();
    if (existingAccount) return;
    console.log('Seeding demo data');
    for (const account of Object.values(TEST_ACCOUNTS)) await createRegisteredAccount(context.db, account);
    await seedDemoData(context);
}

await runMain(async () => {
    const config = loadDevConfig();
    await createDatabaseIfAbsent(config.DATABASE_URL);
    await migrateDatabase(config.DATABASE_URL);
    const context = { ...createBaseContext(config), smsGateway: new FakeSmsGateway(console.log), pushSender: new FakePushSender() };
    await loadStarterBallparks(context.db);
    await seedOnce(context);
    if (config.BALLPARK_FILE) {
        console.log(`Importing ${config.BALLPARK_FILE}`);
        await importBallparkFile(context.db, config.BALLPARK_FILE);
    }
    await serveApp(context, createApp(context, createDevRouter(context)));
    console.log(`Big Fly API at ${config.PUBLIC_URL}`);
    for (const [name, { phone }] of Object.entries(TEST_ACCOUNTS)) console.log(`Test login (${name}): ${phone}`);
});
