import type { AppContext } from '../../context.ts';
import { ApiError } from '../../errors.ts';
import type { BlockedPlayer } from '../../schemas/safety.schemas.ts';
import { lockAccount } from '../locks.service.ts';
import { findPublicTarget } from './reportTargets.service.ts';

// The app loads the whole list to filter its screens, so the list is not paged.
const MAX_BLOCK_COUNT = 500;

/** Omits a player that is not public. The block remains, and applies again if the player is restored. */
export function listBlockedPlayers({ db }: AppContext, accountId: string): Promise<BlockedPlayer[]> {
    return db
        .selectFrom('blocks')
        .innerJoin('players', 'players.id', 'blocks.playerId')
        .innerJoin('playerStats', 'playerStats.playerId', 'blocks.playerId')
        .select((eb) => ['blocks.playerId', eb.ref('publicName').$notNull().as('displayName')])
        .where('blocks.accountId', '=', accountId)
        .orderBy('blocks.createdAt', 'desc')
        .execute();
}

export function blockPlayer({ db }: AppContext, accountId: string, playerId: string): Promise<void> {
    return db.transaction().execute(async (transaction) => {
        await lockAccount(transaction, accountId);
        if (!(await findPublicTarget(transaction, { targetType: 'player', targetId: playerId }))) {
            throw new ApiError('player_not_found', `No public player has id ${playerId}`);
        }
        const blocks = await transaction.selectFrom('blocks').select('playerId').where('accountId', '=', accountId).execute();
        if (blocks.some((block) => block.playerId === playerId)) return;
        if (blocks.length >= MAX_BLOCK_COUNT) {
            throw new ApiError('block_limit_reached', `An account can block at most ${MAX_BLOCK_COUNT} players`);
        }
        await transaction.insertInto('blocks').values({ accountId, playerId }).execute();
    });
}

export async function unblockPlayer({ db }: AppContext, accountId: string, playerId: string): Promise<void> {
    await db.deleteFrom('blocks').where('accountId', '=', accountId).where('playerId', '=', playerId).execute();
}
