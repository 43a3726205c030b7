/** A witness link as the person who receives it sees it. */
import type { AppContext } from '../../context.ts';
import type { Database } from '../../database/database.ts';
import type { GameType, StateCode } from '../../domain/index.ts';
import { ApiError } from '../../errors.ts';
import { hashToken } from '../../utils/hash.ts';
import { enqueuePush } from '../accounts/notifications.service.ts';
import { lockHomeRun } from '../locks.service.ts';
import { ACTIVE_STATUSES } from './homeRunOwnership.service.ts';
import { isLinkOpen } from './witnessLinks.service.ts';

interface WitnessedHomeRun {
    requestId: string;
    homeRunId: string;
    displayName: string;
    date: string;
    gameType: GameType;
    distanceFt: number;
    ballpark: { name: string; city: string; state: StateCode };
}

async function getOpenLink(db: Database, token: string, now: Date): Promise<WitnessedHomeRun> {
    const row = await db
        .selectFrom('witnessRequests')
        .innerJoin('homeRuns', 'homeRuns.id', 'witnessRequests.homeRunId')
        .innerJoin('players', 'players.id', 'homeRuns.playerId')
        .innerJoin('ballparks', 'ballparks.id', 'homeRuns.ballparkId')
        .select(['witnessRequests.id as requestId', 'homeRunId', 'confirmedAt', 'voidedAt', 'expiresAt'])
        .select(['date', 'gameType', 'distanceFt', 'status', 'isWitnessed', 'homeRuns.deletedAt'])
        .select(['displayName', 'publicName', 'players.hiddenAt as playerHiddenAt', 'name', 'city', 'ballparks.state'])
        .where('tokenHash', '=', hashToken(token))
        .executeTakeFirst();
    if (!row) throw new ApiError('not_found', 'No witness request has this token');
    if (row.isWitnessed && row.voidedAt === null)
        throw new ApiError('witness_link_used', 'A witness has already confirmed the home run');
    const isHomeRunAvailable = ACTIVE_STATUSES.includes(row.status) && row.deletedAt === null && row.playerHiddenAt === null;
    if (!isHomeRunAvailable || !isLinkOpen(row, now)) {
        throw new ApiError('witness_link_expired', 'The link has expired, or its home run was changed or withdrawn');
    }
    const { requestId, homeRunId, date, gameType, distanceFt, name, city, state } = row;
    const displayName = row.publicName ?? row.displayName;
    return { requestId, homeRunId, displayName, date, gameType, distanceFt, ballpark: { name, city, state } };
}

/** Changes no state. Throws `not_found`, `witness_link_used` or `witness_link_expired`. */
export function getWitnessedHomeRun({ db, getTime }: AppContext, token: string): Promise<WitnessedHomeRun> {
    return getOpenLink(db, token, getTime());
}

/** Succeeds once per home run, and otherwise throws as `getWitnessedHomeRun` does. */
export async function confirmWitness(context: AppContext, token: string): Promise<WitnessedHomeRun> {
    const { homeRunId } = await getWitnessedHomeRun(context, token);
    return context.db.transaction().execute(async (transaction) => {
        await lockHomeRun(transaction, homeRunId);
        // A confirmation or an edit may have committed while this transaction waited for the lock.
        const now = context.getTime();
        const link = await getOpenLink(transaction, token, now);
        await transaction.updateTable('witnessRequests').set({ confirmedAt: now }).where('id', '=', link.requestId).execute();
        await transaction.updateTable('homeRuns').set({ isWitnessed: true }).where('id', '=', link.homeRunId).execute();
        await enqueuePush(transaction, { homeRunId: link.homeRunId, event: 'witnessConfirmed' });
        return link;
    });
}
