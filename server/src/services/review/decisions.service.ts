/** The checks and the log that every reviewer decision shares. */
import type { Insertable } from 'kysely';

import type { DatabaseTransaction } from '../../database/database.ts';
import type { ReviewDecisions } from '../../database/schema.generated.ts';
import { ApiError } from '../../errors.ts';

export interface Decision {
    reviewerAccountId: string;
    /** The revision that the reviewer saw. */
    revision: number;
}

export function assertNotOwner({ reviewerAccountId }: Decision, ownerAccountId: string): void {
    if (reviewerAccountId === ownerAccountId) throw new ApiError('own_content', 'A reviewer cannot decide on their own players');
}

/** `isOpen` is false once the item has left its queue. */
export function assertCurrentRevision({ revision }: Decision, current: { revision: number; isOpen: boolean }): void {
    if (!current.isOpen) throw new ApiError('stale_revision', `revision ${revision} no longer awaits a decision`);
    if (revision !== current.revision) {
        throw new ApiError('stale_revision', `revision is ${revision}; the current revision is ${current.revision}`);
    }
}

export async function logDecision(transaction: DatabaseTransaction, entry: Insertable<ReviewDecisions>): Promise<void> {
    await transaction.insertInto('reviewDecisions').values(entry).execute();
}
