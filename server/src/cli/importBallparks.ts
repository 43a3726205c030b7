import { databaseEnvironmentSchema, parseEnvironment, resolveUserPath, StartupError } from '../config/config.ts';
import { loadEnvironment, LOCAL_DATABASE_URL } from '../config/environment.ts';
import { createLogger } from '../config/logger.ts';
import { createDatabase, createPool } from '../database/database.ts';
import { migrateDatabase } from '../database/migrate.ts';
import { BallparkFileError } from '../importer/ballparkRecord.ts';
import { runMain } from '../lifecycle.ts';
import { importBallparkFile, loadStarterBallparks } from '../services/ballparks/ballparkImport.service.ts';

const USAGE = 'Usage: npm run import:ballparks --prefix server -- FILE\nFILE is a CSV or GeoJSON file; see docs/ballparks.md.';

await runMain(async () => {
    const [fileArgument, ...extraArguments] = process.argv.slice(2);
    if (!fileArgument || fileArgument.startsWith('-') || extraArguments.length > 0) throw new StartupError(USAGE);

    const { DATABASE_URL } = parseEnvironment(databaseEnvironmentSchema, loadEnvironment({ DATABASE_URL: LOCAL_DATABASE_URL }));
    await migrateDatabase(DATABASE_URL);
    const db = createDatabase(createPool(DATABASE_URL, createLogger('warn'), { statement_timeout: 0, query_timeout: 0 }));
    try {
        await loadStarterBallparks(db);
        console.log(`Reading ${fileArgument}`);
        const summary = await importBallparkFile(db, resolveUserPath(fileArgument), (processedCount, totalCount) =>
            console.log(`${processedCount} of ${totalCount}`)
        );
        for (const notice of summary.notices) console.log(notice);
        console.log(`Done: ${summary.addedCount} added, ${summary.updatedCount} updated, ${summary.unchangedCount} unchanged`);
    } catch (error) {
        if (!(error instanceof BallparkFileError)) throw error;
        throw new StartupError(`${error.message}\nNothing was imported from ${fileArgument}.`);
    } finally {
        await db.destroy();
    }
});
