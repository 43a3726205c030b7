import type { Selectable } from 'kysely';

import type { AppContext } from '../../context.ts';
import type { Database, DatabaseTransaction } from '../../database/database.ts';
import type { Players } from '../../database/schema.generated.ts';
import { getBirthYearRange, getDisplayName, getDivision, MAX_PLAYER_COUNT } from '../../domain/index.ts';
import { ApiError } from '../../errors.ts';
import type { OwnPlayer, PlayerInput, PlayerUpdate } from '../../schemas/players.schemas.ts';
import { lockAccount, lockPlayer } from '../locks.service.ts';
import { consumeRateLimit, DAY_S, type RateLimit } from '../rateLimits.service.ts';
import { deletePlayer } from '../status.service.ts';
import { getPlayerTotals } from './playerStats.service.ts';

type PlayerRow = Selectable<Players>;

const PLAYER_WRITES_PER_ACCOUNT: RateLimit = { name: 'playerWritesPerAccount', points: 300, durationS: DAY_S };

function selectOwnPlayers(db: Database, accountId: string) {
    return db
        .selectFrom('players')
        .selectAll()
        .select((eb) =>
            eb
                .selectFrom('homeRuns')
                .select(eb.fn.countAll<number>().as('count'))
                .whereRef('homeRuns.playerId', '=', 'players.id')
                .where('homeRuns.status', '=', 'pending')
                .where('homeRuns.deletedAt', 'is', null)
                .as('pendingCount')
        )
        .where('accountId', '=', accountId)
        .where('deletedAt', 'is', null);
}

export async function listPlayers({ db, getTime }: AppContext, accountId: string): Promise<OwnPlayer[]> {
    const players = await selectOwnPlayers(db, accountId).orderBy('createdAt').execute();
    const playerIds = players.map(({ id }) => id);
    const totalsByPlayerId = await getPlayerTotals(db, playerIds);
    return players.map((player) => ({
        ...player,
        ...(totalsByPlayerId.get(player.id) ?? { homeRunCount: 0, cardCount: 0, longestFt: null }),
        division: getDivision(player, getTime().getUTCFullYear()),
        pendingCount: player.pendingCount ?? 0,
        isNameChangePending: player.nameChangeRequestedAt !== null,
        isHidden: player.hiddenAt !== null,
    }));
}

function createNotFoundError(playerId: string): ApiError {
    return new ApiError('player_not_found', `playerId ${playerId} is not a player of this account`);
}

async function getOwnPlayer(context: AppContext, accountId: string, playerId: string): Promise<OwnPlayer> {
    const player = (await listPlayers(context, accountId)).find(({ id }) => id === playerId);
    if (!player) throw createNotFoundError(playerId);
    return player;
}

async function lockOwnPlayer(transaction: DatabaseTransaction, accountId: string, playerId: string): Promise<PlayerRow> {
    // Ownership is checked first, so that a public player id cannot be used to hold another account's lock.
    const ownPlayer = await selectOwnPlayers(transaction, accountId).where('id', '=', playerId).executeTakeFirst();
    const player = ownPlayer && (await lockPlayer(transaction, playerId));
    if (!player) throw createNotFoundError(playerId);
    return player;
}

function validateBirthYear({ getTime }: AppContext, birthYear: number): void {
    const { min, max } = getBirthYearRange(getTime().getUTCFullYear());
    if (birthYear < min || birthYear > max) {
        throw new ApiError('birth_year_out_of_range', `birthYear ${birthYear} is outside ${min} to ${max}`);
    }
}

export async function createPlayer(
    context: AppContext,
    accountId: string,
    input: PlayerInput,
    idempotencyKey?: string
): Promise<OwnPlayer> {
    validateBirthYear(context, input.birthYear);
    await consumeRateLimit(context, PLAYER_WRITES_PER_ACCOUNT, accountId);
    const { id } = await context.db.transaction().execute(async (transaction) => {
        await lockAccount(transaction, accountId);
        const players = await transaction.selectFrom('players').selectAll().where('accountId', '=', accountId).execute();
        const replayedPlayer = players.find((player) => player.idempotencyKey === idempotencyKey);
        if (replayedPlayer) return replayedPlayer;
        if (players.filter(({ deletedAt }) => deletedAt === null).length >= MAX_PLAYER_COUNT) {
            throw new ApiError('player_limit_reached', `An account holds at most ${MAX_PLAYER_COUNT} players`);
        }
        const { firstName, lastName, birthYear, bornAfterMay1, divisionOverride, homeState } = input;
        return transaction
            .insertInto('players')
            .values({
                accountId,
                firstName,
                lastName,
                birthYear,
                bornAfterMay1,
                divisionOverride,
                homeState,
                displayName: getDisplayName(input),
                consentConfirmedAt: context.getTime(),
                idempotencyKey,
            })
            .returning('id')
            .executeTakeFirstOrThrow();
    });
    return getOwnPlayer(context, accountId, id);
}

/** The public name stays until a reviewer approves the new one. */
async function changeDisplayName(
    transaction: DatabaseTransaction,
    player: PlayerRow,
    displayName: string,
    now: Date
): Promise<void> {
    const requiresReview = player.publicName !== null && player.publicName !== displayName;
    await transaction
        .updateTable('players')
        .set({ displayName, nameRevision: player.nameRevision + 1, nameChangeRequestedAt: requiresReview ? now : null })
        .where('id', '=', player.id)
        .execute();
    // A first approval publishes the name, so a decision that was made on the previous name must be stale.
    await transaction
        .updateTable('homeRuns')
        .set((eb) => ({ revision: eb('revision', '+', 1) }))
        .where('playerId', '=', player.id)
        .where('status', '=', 'pending')
        .execute();
}

export async function updatePlayer(
    context: AppContext,
    accountId: string,
    playerId: string,
    update: PlayerUpdate
): Promise<OwnPlayer> {
    await consumeRateLimit(context, PLAYER_WRITES_PER_ACCOUNT, accountId);
    await context.db.transaction().execute(async (transaction) => {
        const player = await lockOwnPlayer(transaction, accountId, playerId);
        const { firstName, lastName, birthYear, bornAfterMay1, divisionOverride, homeState } = { ...player, ...update };
        // A player who has aged out of the range can still be edited.
        if (birthYear !== player.birthYear) validateBirthYear(context, birthYear);
        await transaction
            .updateTable('players')
            .set({ firstName, lastName, birthYear, bornAfterMay1, divisionOverride, homeState })
            .where('id', '=', playerId)
            .execute();
        const displayName = getDisplayName({ firstName, lastName });
        if (displayName !== player.displayName) await changeDisplayName(transaction, player, displayName, context.getTime());
    });
    return getOwnPlayer(context, accountId, playerId);
}

export async function deleteOwnPlayer({ db }: AppContext, accountId: string, playerId: string): Promise<void> {
    await db.transaction().execute(async (transaction) => {
        await lockOwnPlayer(transaction, accountId, playerId);
        await deletePlayer(transaction, playerId);
    });
}
