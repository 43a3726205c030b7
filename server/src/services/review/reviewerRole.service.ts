import type { Database } from '../../database/database.ts';
import { logDecision } from './decisions.service.ts';

/** Returns false when the account already has the requested value. The change applies to its next request. */
export function setReviewerRole(db: Database, accountId: string, isReviewer: boolean): Promise<boolean> {
    return db.transaction().execute(async (transaction) => {
        const { numUpdatedRows } = await transaction
            .updateTable('accounts')
            .set({ isReviewer })
            .where('id', '=', accountId)
            .where('isReviewer', '!=', isReviewer)
            .executeTakeFirstOrThrow();
        if (numUpdatedRows === 0n) return false;
        await logDecision(transaction, { subject: 'account', action: isReviewer ? 'grantReviewer' : 'revokeReviewer', accountId });
        return true;
    });
}

export async function listReviewerPhones(db: Database): Promise<string[]> {
    const reviewers = await db.selectFrom('accounts').select('phone').where('isReviewer', '=', true).orderBy('phone').execute();
    return reviewers.flatMap(({ phone }) => phone ?? []);
}
