import { constants, setPriority } from 'node:os';

import { migrateDatabase } from './database/migrate.ts';
import { startWorker } from './jobs/runner.ts';
import { runMain, stopOnSignal } from './lifecycle.ts';
import { createProductionContext } from './productionContext.ts';

await runMain(async () => {
    // On a shared host, requests take precedence over jobs.
    setPriority(constants.priority.PRIORITY_LOW);
    const context = createProductionContext();
    await migrateDatabase(context.config.DATABASE_URL);
    const worker = await startWorker(context);
    stopOnSignal(context, () => worker.stop());
    context.logger.info('Worker started');
});
