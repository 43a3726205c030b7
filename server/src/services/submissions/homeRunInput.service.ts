import type { DatabaseTransaction } from '../../database/database.ts';
import {
    getDistanceFt,
    getDistanceM,
    getDivision,
    getLocalDate,
    getSeasonYear,
    isDistanceInRange,
    MAX_DISTANCE_FT,
    MAX_PLATE_TO_BALLPARK_M,
    MIN_DISTANCE_FT,
    type Position,
} from '../../domain/index.ts';
import { ApiError } from '../../errors.ts';
import type { HomeRunInput } from '../../schemas/submissions.schemas.ts';
import { getVisibleBallpark, lockBallpark } from '../ballparks/ballparks.service.ts';
import { type CheckInColumns, getRemainingCheckIn, NO_CHECK_IN, validateCheckIn } from './checkIn.service.ts';
import type { HomeRunRow } from './homeRunOwnership.service.ts';

/** A season in which the player turned less than this age is a mistyped year. */
const MIN_SEASON_AGE = 4;

/** A witness confirms these values, so a change to any of them voids the confirmation. */
const WITNESSED_COLUMNS = ['playerId', 'ballparkId', 'date', 'plateLat', 'plateLng', 'landLat', 'landLng'] as const;

type HomeRunColumns = CheckInColumns &
    Pick<
        HomeRunRow,
        | (typeof WITNESSED_COLUMNS)[number]
        | 'gameType'
        | 'pinSource'
        | 'distanceFt'
        | 'division'
        | 'state'
        | 'isPlayerHidden'
        | 'isWitnessed'
    >;

export function hasSameWitnessedValues(previous: HomeRunRow, input: HomeRunInput): boolean {
    return WITNESSED_COLUMNS.every((column) => previous[column] === input[column]);
}

function measureDistanceFt(input: HomeRunInput, ballpark: Position): number {
    const plate = { lat: input.plateLat, lng: input.plateLng };
    const plateOffsetM = getDistanceM(plate, ballpark);
    if (plateOffsetM > MAX_PLATE_TO_BALLPARK_M) {
        const detail = `Home plate is ${Math.ceil(plateOffsetM)} m from the ballpark; the limit is ${MAX_PLATE_TO_BALLPARK_M} m`;
        throw new ApiError('plate_too_far', detail);
    }
    const distanceFt = getDistanceFt(plate, { lat: input.landLat, lng: input.landLng });
    if (!isDistanceInRange(distanceFt)) {
        throw new ApiError(
            'distance_out_of_range',
            `The pins are ${distanceFt} ft apart; expected ${MIN_DISTANCE_FT} to ${MAX_DISTANCE_FT}`
        );
    }
    return distanceFt;
}

function validateDate(date: string, today: string, birthYear: number): void {
    if (date > today) throw new ApiError('date_in_future', `date ${date} is after ${today}, the date at the ballpark`);
    const firstSeasonYear = birthYear + MIN_SEASON_AGE;
    if (getSeasonYear(date) < firstSeasonYear) {
        throw new ApiError('date_too_old', `date ${date} is before ${firstSeasonYear}, the player's first possible season`);
    }
}

/**
 * Applies the submission rules to `input` and returns the columns to store. The caller holds the account lock.
 * `previous` is the home run being edited or replaced, whose check-in and witness remain where they still apply.
 */
export async function validateHomeRunInput(
    transaction: DatabaseTransaction,
    input: HomeRunInput,
    { accountId, now, previous }: { accountId: string; now: Date; previous: HomeRunRow | undefined }
): Promise<HomeRunColumns> {
    const { playerId, ballparkId, date, gameType, plateLat, plateLng, landLat, landLng, checkIn } = input;
    const player = await transaction
        .selectFrom('players')
        .select(['birthYear', 'bornAfterMay1', 'divisionOverride', 'hiddenAt'])
        .where('id', '=', playerId)
        .where('accountId', '=', accountId)
        .where('deletedAt', 'is', null)
        .executeTakeFirst();
    if (!player) throw new ApiError('player_not_found', `The account has no player with id ${playerId}`);
    await lockBallpark(transaction, ballparkId);
    const ballpark = await getVisibleBallpark(transaction, ballparkId, accountId);
    validateDate(date, getLocalDate(now, ballpark.timeZone), player.birthYear);
    const distanceFt = measureDistanceFt(input, ballpark);

    const remainingCheckIn = previous ? getRemainingCheckIn(previous, input) : NO_CHECK_IN;
    return {
        playerId,
        ballparkId,
        date,
        gameType,
        plateLat,
        plateLng,
        landLat,
        landLng,
        distanceFt,
        pinSource: input.pinSource ?? previous?.pinSource ?? 'satellite',
        division: getDivision(player, getSeasonYear(date)),
        state: ballpark.state,
        isPlayerHidden: player.hiddenAt !== null,
        isWitnessed: previous !== undefined && previous.isWitnessed && hasSameWitnessedValues(previous, input),
        ...(checkIn ? validateCheckIn(checkIn, input, ballpark.timeZone, now) : remainingCheckIn),
    };
}
