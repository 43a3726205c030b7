import { createApp } from './app.ts';
import { migrateDatabase } from './database/migrate.ts';
import { runMain, serve } from './lifecycle.ts';
import { createProductionContext } from './productionContext.ts';
import { loadStarterBallparks } from './services/ballparks/ballparkImport.service.ts';

await runMain(async () => {
    const context = createProductionContext();
    await migrateDatabase(context.config.DATABASE_URL);
    await loadStarterBallparks(context.db);
    await serve(context, createApp(context));
});
