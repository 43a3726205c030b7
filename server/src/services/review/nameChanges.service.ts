import { sql } from 'kysely';
import { z } from 'zod';

import type { AppContext } from '../../context.ts';
import { ApiError } from '../../errors.ts';
import type { NameChange } from '../../schemas/review.schemas.ts';
import { createPage, decodeCursor, type Page, PAGE_QUERY_LIMIT } from '../../utils/cursor.ts';
import { lockPlayer } from '../locks.service.ts';
import { isAccountSuspended } from '../safety/suspensions.service.ts';
import { assertCurrentRevision, assertNotOwner, type Decision, logDecision } from './decisions.service.ts';
import { isQueuedNameChange } from './reviewCounts.service.ts';

const sortKeySchema = z.object({ requestedAt: z.string(), playerId: z.uuid() });

export async function listNameChanges(
    { db, config }: AppContext,
    reviewerAccountId: string,
    cursor?: string
): Promise<Page<NameChange>> {
    const lastKey = decodeCursor(config.HMAC_SECRET, cursor, sortKeySchema);
    let query = db
        .selectFrom('players')
        .select((eb) => [
            'id as playerId',
            'nameRevision as revision',
            eb.ref('publicName').$notNull().as('publicName'),
            'displayName as requestedName',
            // As ISO text, because a Date would drop the microseconds of the sort key.
            sql<string>`to_json(name_change_requested_at)`.as('requestedAt'),
        ])
        .where(isQueuedNameChange(reviewerAccountId))
        .orderBy('nameChangeRequestedAt')
        .orderBy('id')
        .limit(PAGE_QUERY_LIMIT);
    if (lastKey) query = query.where(sql<boolean>`(name_change_requested_at, id) > (${lastKey.requestedAt}, ${lastKey.playerId})`);
    return createPage(config.HMAC_SECRET, await query.execute(), ({ requestedAt, playerId }) => ({ requestedAt, playerId }));
}

/** A rejection keeps the previous public name. */
export function decideNameChange(
    { db }: AppContext,
    playerId: string,
    decision: Decision & { action: 'approve' | 'reject' }
): Promise<void> {
    return db.transaction().execute(async (transaction) => {
        const player = await lockPlayer(transaction, playerId);
        if (!player) throw new ApiError('not_found', `No player has id ${playerId}`);
        const { accountId, nameRevision: revision } = player;
        assertNotOwner(decision, accountId);
        const isOpen = player.nameChangeRequestedAt !== null && !(await isAccountSuspended(transaction, accountId));
        assertCurrentRevision(decision, { revision, isOpen });

        const { reviewerAccountId, action } = decision;
        await logDecision(transaction, { subject: 'nameChange', action, reviewerAccountId, revision, accountId, playerId });
        await transaction
            .updateTable('players')
            .set({ publicName: action === 'approve' ? player.displayName : player.publicName, nameChangeRequestedAt: null })
            .where('id', '=', playerId)
            .execute();
    });
}
