/** Advisory flags on a pending home run. The SQL fragments refer to `home_runs` and `players` of the enclosing query. */
import { sql } from 'kysely';

import {
    type BirthData,
    computeDivision,
    type Division,
    DIVISIONS,
    getLocalDate,
    getSeasonYear,
    type PinSource,
} from '../../domain/index.ts';
import type { ReviewFlag } from '../../schemas/review.schemas.ts';
import { selectRank } from '../leaderboards/ranks.service.ts';

// Estimates, not measured percentiles.
const LONG_DISTANCE_FT: Record<Division, number> = {
    '8U': 210,
    '9U': 230,
    '10U': 255,
    '11U': 285,
    '12U': 310,
    '13U': 345,
    '14U': 375,
};
const TOP_RANK = 10;
const PERSONAL_BEST_MARGIN_FT = 50;
const DUPLICATE_TOLERANCE_FT = 10;
const INSTANT_WITNESS_S = 15;

const IS_SIMILAR_SQL = sql`others.id <> home_runs.id AND others.date = home_runs.date
    AND others.status <> 'rejected' AND others.deleted_at IS NULL
    AND -others.distance_ft BETWEEN -home_runs.distance_ft - ${DUPLICATE_TOLERANCE_FT} AND ${DUPLICATE_TOLERANCE_FT} - home_runs.distance_ft`;

// The second case is a parent and a coach who each submit the same home run under a player of their own.
const HAS_DUPLICATE_SQL = sql<boolean>`(
    EXISTS (SELECT FROM home_runs AS others WHERE others.player_id = home_runs.player_id AND ${IS_SIMILAR_SQL})
    OR EXISTS (
        SELECT FROM home_runs AS others JOIN players AS other_players ON other_players.id = others.player_id
        WHERE others.ballpark_id = home_runs.ballpark_id AND lower(other_players.display_name) = lower(players.display_name)
            AND ${IS_SIMILAR_SQL}
    )
)`;

const WITNESS_DELAY_SQL = sql<number | null>`(
    SELECT extract(epoch FROM min(confirmed_at - created_at))::double precision FROM witness_requests
    WHERE home_run_id = home_runs.id AND voided_at IS NULL
)`;

export const FLAG_SELECTIONS = [
    'homeRuns.checkInReceivedAt',
    'players.birthYear',
    'players.bornAfterMay1',
    selectRank('national').as('rank'),
    sql<number | null>`(SELECT longest_ft FROM player_stats WHERE player_id = home_runs.player_id)`.as('personalBestFt'),
    sql<boolean>`ballparks.owner_account_id IS NOT NULL`.as('isBallparkPrivate'),
    HAS_DUPLICATE_SQL.as('hasDuplicate'),
    WITNESS_DELAY_SQL.as('witnessDelayS'),
] as const;

interface FlagInput extends BirthData {
    distanceFt: number;
    division: Division;
    date: string;
    pinSource: PinSource;
    checkInReceivedAt: Date | null;
    rank: number;
    personalBestFt: number | null;
    isBallparkPrivate: boolean;
    hasDuplicate: boolean;
    witnessDelayS: number | null;
}

/** `timeZone` is that of the ballpark. */
export function getReviewFlags(input: FlagInput, timeZone: string): ReviewFlag[] {
    const { distanceFt, division, date, rank, personalBestFt, checkInReceivedAt, witnessDelayS } = input;
    const pastPersonalBestFt = distanceFt - (personalBestFt ?? distanceFt);
    const ageDivision = computeDivision(input, getSeasonYear(date));
    const flags: ReviewFlag[] = [];
    function addFlag(code: ReviewFlag['code'], value: number | null = null): void {
        flags.push({ code, value });
    }

    if (distanceFt > LONG_DISTANCE_FT[division]) addFlag('longForDivision', LONG_DISTANCE_FT[division]);
    if (rank <= TOP_RANK) addFlag('topTen', rank);
    if (pastPersonalBestFt >= PERSONAL_BEST_MARGIN_FT) addFlag('pastPersonalBest', pastPersonalBestFt);
    if (input.hasDuplicate) addFlag('possibleDuplicate');
    if (DIVISIONS.indexOf(division) < DIVISIONS.indexOf(ageDivision)) addFlag('divisionOverrideBelowAge');
    if (input.pinSource === 'grid') addFlag('gridPins');
    if (input.isBallparkPrivate) addFlag('newBallpark');
    if (checkInReceivedAt && getLocalDate(checkInReceivedAt, timeZone) > date) addFlag('lateCheckIn');
    if (witnessDelayS !== null && witnessDelayS <= INSTANT_WITNESS_S) addFlag('instantWitness', Math.round(witnessDelayS));
    return flags;
}
