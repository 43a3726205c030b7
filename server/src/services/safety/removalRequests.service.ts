import { randomUUID } from 'node:crypto';

import type { AppContext } from '../../context.ts';
import type { Database } from '../../database/database.ts';

// The link may be pasted with the text of a shared message around it.
const LINKED_ID_PATTERN = /\/(?:h|home-runs|players)\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})/i;

interface RemovalRequestInput {
    /** Empty when the requester has none. */
    link: string;
    description: string;
    contact: string;
}

async function findLinkedContent(db: Database, link: string): Promise<{ playerId?: string; homeRunId?: string } | undefined> {
    const id = LINKED_ID_PATTERN.exec(link)?.[1];
    if (id === undefined) return undefined;
    const homeRunQuery = db
        .selectFrom('homeRuns')
        .select(['playerId', 'id as homeRunId'])
        .where('id', '=', id)
        .where('deletedAt', 'is', null);
    const playerQuery = db.selectFrom('players').select('id as playerId').where('id', '=', id).where('deletedAt', 'is', null);
    return (await homeRunQuery.executeTakeFirst()) ?? playerQuery.executeTakeFirst();
}

/** Queues the request ahead of all reports. It hides nothing, because anyone can send one. */
export async function createRemovalRequest(
    context: AppContext,
    { link, description, contact }: RemovalRequestInput
): Promise<void> {
    const id = randomUUID();
    await context.db.transaction().execute(async (transaction) => {
        const { playerId, homeRunId } = (await findLinkedContent(transaction, link)) ?? {};
        await transaction
            .insertInto('reportCases')
            .values({ targetId: id, targetType: 'removalRequest', playerId, openedAt: context.getTime() })
            .execute();
        await transaction.insertInto('removalRequests').values({ id, homeRunId, link, description, contact }).execute();
    });
}
