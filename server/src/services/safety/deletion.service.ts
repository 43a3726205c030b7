import type { AppContext } from '../../context.ts';
import { deleteSignInCode } from '../accounts/auth.service.ts';
import { lockAccount } from '../locks.service.ts';
import { deleteRateLimits } from '../rateLimits.service.ts';
import { deleteAccountPlayers } from '../status.service.ts';

/** Unpublishes all content, frees the phone number and revokes every session; the purge job then removes the data. Idempotent. */
export async function deleteAccount(context: AppContext, accountId: string): Promise<void> {
    await context.db.transaction().execute(async (transaction) => {
        const account = await lockAccount(transaction, accountId);
        if (!account?.phone) return;

        const deletedAt = context.getTime();
        await transaction
            .updateTable('accounts')
            .set({ phone: null, isReviewer: false, deletedAt })
            .where('id', '=', accountId)
            .execute();
        await transaction.deleteFrom('sessions').where('accountId', '=', accountId).execute();
        // The purge no longer knows the number, so the rows keyed by it are deleted here.
        const transactionContext = { ...context, db: transaction };
        await deleteSignInCode(transactionContext, account.phone);
        await deleteRateLimits(transactionContext, account.phone);
        await deleteAccountPlayers(transaction, accountId);
    });
}
