import { sql } from 'kysely';

import type { AppContext } from '../../context.ts';
import type { Database } from '../../database/database.ts';
import { ApiError } from '../../errors.ts';
import type { DeviceInput } from '../../schemas/devices.schemas.ts';

/** A session has one token, and a token has one session: the account that last signed in on that phone. */
export async function registerDevice({ db }: AppContext, sessionId: string, device: DeviceInput): Promise<void> {
    await db.transaction().execute(async (transaction) => {
        const session = await transaction
            .selectFrom('sessions')
            .select('id')
            .where('id', '=', sessionId)
            .forUpdate()
            .executeTakeFirst();
        if (!session) throw new ApiError('unauthenticated', 'The session was revoked');
        await transaction.deleteFrom('devices').where('sessionId', '=', sessionId).execute();
        await transaction
            .insertInto('devices')
            .values({ sessionId, ...device })
            .onConflict((conflict) => conflict.column('token').doUpdateSet({ sessionId, platform: device.platform }))
            .execute();
    });
}

export function listDevices(db: Database, accountId: string): Promise<DeviceInput[]> {
    return db
        .selectFrom('devices')
        .innerJoin('sessions', 'sessions.id', 'devices.sessionId')
        .select(['token', 'platform'])
        .where('accountId', '=', accountId)
        .where('expiresAt', '>', sql<Date>`now()`)
        .execute();
}
