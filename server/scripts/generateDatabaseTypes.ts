import { execFileSync } from 'node:child_process';

import { createDatabaseIfAbsent, dropDatabase, getTemporaryDatabaseUrl } from '../dev/databases.ts';
import { migrateDatabase } from '../src/database/migrate.ts';

const databaseUrl = getTemporaryDatabaseUrl('codegen');
await createDatabaseIfAbsent(databaseUrl);
try {
    await migrateDatabase(databaseUrl);
    const options = {
        url: databaseUrl,
        dialect: 'postgres',
        'out-file': 'src/database/schema.generated.ts',
        'camel-case': 'true',
        'date-parser': 'string',
        'type-mapping': JSON.stringify({ int8: 'number' }),
        'include-pattern': 'public.*',
        'exclude-pattern': 'public.migrations',
    };
    const commandArguments = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
    execFileSync('kysely-codegen', commandArguments, { stdio: 'inherit' });
} finally {
    await dropDatabase(databaseUrl);
}
