import { randomBytes } from 'node:crypto';

import type { Selectable } from 'kysely';

import type { AppContext } from '../../context.ts';
import type { Accounts } from '../../database/schema.generated.ts';
import { hashToken } from '../../utils/hash.ts';

const SESSION_TTL_MS = 365 * 24 * 60 * 60 * 1000;

export type AccountRow = Selectable<Accounts>;
export type SessionAccount = AccountRow & { sessionId: string };

export async function createSession(context: AppContext, accountId: string): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    const expiresAt = new Date(context.getTime().getTime() + SESSION_TTL_MS);
    await context.db
        .insertInto('sessions')
        .values({ accountId, tokenHash: hashToken(token), expiresAt })
        .execute();
    return token;
}

export function findSessionAccount(context: AppContext, token: string): Promise<SessionAccount | undefined> {
    return context.db
        .selectFrom('sessions')
        .innerJoin('accounts', 'accounts.id', 'sessions.accountId')
        .selectAll('accounts')
        .select('sessions.id as sessionId')
        .where('tokenHash', '=', hashToken(token))
        .where('expiresAt', '>', context.getTime())
        .where('deletedAt', 'is', null)
        .where('suspendedAt', 'is', null)
        .executeTakeFirst();
}

export async function revokeSession({ db }: AppContext, sessionId: string): Promise<void> {
    await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}
