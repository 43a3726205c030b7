import { createApp } from './app.ts';
import { migrateDatabase } from './database/migrate.ts';
import { runMain, serve } from './lifecycle.ts';
import { createProductionContext } from './productionContext.ts';

await runMain(async () => {
    const context = createProductionContext();
    await migrateDatabase(context.config.DATABASE_URL);
    await serve(context, createApp(context));
});
