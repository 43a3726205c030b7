import type { AppContext } from '../../context.ts';
import type { Database } from '../../database/database.ts';
import { ApiError } from '../../errors.ts';
import type { Account, AccountUpdate } from '../../schemas/accounts.schemas.ts';
import type { AccountRow } from './sessions.service.ts';

export function isRegistered(account: AccountRow): boolean {
    return account.role !== null && account.adultConfirmedAt !== null && account.termsAcceptedAt !== null;
}

export function toAccount(account: AccountRow): Account {
    if (account.phone === null) throw new ApiError('unauthenticated', `account ${account.id} was deleted`);
    return {
        id: account.id,
        phone: account.phone,
        role: account.role,
        adultConfirmed: account.adultConfirmedAt !== null,
        termsAccepted: account.termsAcceptedAt !== null,
        isRegistered: isRegistered(account),
        isReviewer: account.isReviewer,
        pushEnabled: account.pushEnabled,
    };
}

/** `phone` is E.164. */
export function findAccountByPhone(db: Database, phone: string): Promise<AccountRow | undefined> {
    return db.selectFrom('accounts').selectAll().where('phone', '=', phone).executeTakeFirst();
}

export function findOrCreateAccount(db: Database, phone: string): Promise<AccountRow> {
    return db
        .insertInto('accounts')
        .values({ phone })
        .onConflict((conflict) => conflict.column('phone').doUpdateSet({ phone }))
        .returningAll()
        .executeTakeFirstOrThrow();
}

export async function updateAccount(context: AppContext, account: AccountRow, update: AccountUpdate): Promise<Account> {
    if (Object.keys(update).length === 0) return toAccount(account);
    const now = context.getTime();
    const updatedAccount = await context.db
        .updateTable('accounts')
        .set({
            role: update.role,
            pushEnabled: update.pushEnabled,
            adultConfirmedAt: update.adultConfirmed && (account.adultConfirmedAt ?? now),
            termsAcceptedAt: update.termsAccepted && (account.termsAcceptedAt ?? now),
        })
        .where('id', '=', account.id)
        .returningAll()
        .executeTakeFirstOrThrow();
    return toAccount(updatedAccount);
}
