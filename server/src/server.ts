import { createApp } from './app.ts';
import { migrateDatabase } from './database/migrate.ts';
import { runMain, serveApp } from './lifecycle.ts';
import { createProductionContext } from './productionContext.ts';
import { loadStarterBallparks } from './services/ballparks/ballparkImport.service.ts';

await runMain(async () => {
    const context = createProductionContext();
    await migrateDatabase(context.config.DATABASE_URL);
    await loadStarterBallparks(context.db);
    await serveApp(context, createApp(context));
});
