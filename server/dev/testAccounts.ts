import type { Database } from '../src/database/database.ts';
import type { AccountRole } from '../src/domain/index.ts';
import type { AccountRow } from '../src/services/accounts/sessions.service.ts';

interface AccountFields {
    phone: string;
    role?: AccountRole;
    isReviewer?: boolean;
}

export const TEST_ACCOUNTS = {
    reviewer: { phone: '+12025550101', role: 'parent', isReviewer: true },
    parent: { phone: '+12025550102', role: 'parent' },
    coach: { phone: '+12025550103', role: 'coach' },
} satisfies Record<string, AccountFields>;

/** Creates an account that has completed registration, or returns the existing account of `phone`. */
export function createRegisteredAccount(
    db: Database,
    { phone, role = 'parent', isReviewer = false }: AccountFields
): Promise<AccountRow> {
    const now = new Date();
    return db
        .insertInto('accounts')
        .values({ phone, role, isReviewer, adultConfirmedAt: now, termsAcceptedAt: now })
        .onConflict((conflict) => conflict.column('phone').doUpdateSet({ phone }))
        .returningAll()
        .executeTakeFirstOrThrow();
}
