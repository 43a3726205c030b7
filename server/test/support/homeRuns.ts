import type { DatabaseTransaction } from '../../src/database/database.ts';
import { approveHomeRun } from '../../src/services/status.service.ts';
import { createPendingHomeRun } from './factories.ts';
import type { TestServer } from './testServer.ts';

/** Runs one function of the status service in its own transaction. */
export function runTransition(
    server: TestServer,
    transition: (transaction: DatabaseTransaction, id: string) => Promise<void>,
    id: string
) {
    return server.db.transaction().execute((transaction) => transition(transaction, id));
}

/** Takes the arguments of `createPendingHomeRun`, and returns the row as it was before approval. */
export async function createApprovedHomeRun(...parameters: Parameters<typeof createPendingHomeRun>) {
    const homeRun = await createPendingHomeRun(...parameters);
    await runTransition(parameters[0], approveHomeRun, homeRun.id);
    return homeRun;
}

/** Inserts the row of a processed photo, without files. */
export function insertPhotoRow(
    server: TestServer,
    homeRun: { id: string; accountId: string },
    overrides: { hiddenAt?: Date } = {}
) {
    const photo = { kind: 'photo', status: 'ready', bytes: 1_000, width: 800, height: 600, position: 0 } as const;
    return server.db
        .insertInto('media')
        .values({ ...photo, accountId: homeRun.accountId, homeRunId: homeRun.id, ...overrides })
        .returningAll()
        .executeTakeFirstOrThrow();
}
