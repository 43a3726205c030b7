import type { TestProject } from 'vitest/node';

import { createDatabaseIfAbsent, dropDatabase, getTemporaryDatabaseUrl } from '../../dev/databases.ts';
import { migrateDatabase } from '../../src/database/migrate.ts';

declare module 'vitest' {
    export interface ProvidedContext {
        templateDatabaseUrl: string;
    }
}

/** Migrates one template database, which each test file then copies. */
export default async function createTemplateDatabase(project: TestProject) {
    const templateDatabaseUrl = getTemporaryDatabaseUrl('template');
    await createDatabaseIfAbsent(templateDatabaseUrl);
    await migrateDatabase(templateDatabaseUrl);
    project.provide('templateDatabaseUrl', templateDatabaseUrl);
    return () => dropDatabase(templateDatabaseUrl);
}
