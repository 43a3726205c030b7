import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../database/database.ts';
import { getDistanceM, type Position } from '../domain/index.ts';
import type { BallparkQuery, BallparkResult } from '../schemas/ballparks.schemas.ts';
import { BALLPARK_COLUMNS, type BallparkRow, isBallparkVisible, toBallpark } from './ballparks.service.ts';
import {
    addCorrections,
    findRarestTerm,
    formatTsQuery,
    parseTerms,
    removeGenericTerms,
    type SearchTerm,
} from './ballparkSearchTerms.service.ts';

const MAX_RESULT_COUNT = 20;
/** A word that matches at most this many ballparks may be a typo that the data has too. */
const MAX_TYPO_MATCH_COUNT = 3;
/** A term with at most this many matches is looked up in the text index, and all of its rows are ranked. */
const MAX_RARE_MATCH_COUNT = 2500;
/** A query of frequent terms is first tried on this many rows: the nearest ones, or an arbitrary sample. */
const SAMPLE_ROW_COUNT = 1000;

interface SearchScope {
    db: Database;
    accountId: string | undefined;
    position: Position | undefined;
}

function getProjectedDistance({ lat, lng }: Position): RawBuilder<number> {
    return sql`project_position(lat, lng) <-> project_position(${lat}, ${lng})`;
}

function matchesTerms(terms: SearchTerm[], match: Parameters<typeof formatTsQuery>[1]): RawBuilder<boolean> {
    return sql`search_vector @@ ${formatTsQuery(terms, match)}::tsquery`;
}

/** Haversine without its constant factors: it only orders rows. */
function getDistanceOrder({ lat, lng }: Position): RawBuilder<number> {
    return sql`sind((lat - ${lat}) / 2) ^ 2 + cosd(lat) * cosd(${lat}) * sind((lng - ${lng}) / 2) ^ 2`;
}

/**
 * The state whose code ends the query comes first, since codes such as "in" and "la" also match words. Then whole words
 * before prefixes, a name before a city, a real name before a generated one, and the shortest.
 */
function getRelevanceOrder(terms: SearchTerm[]): RawBuilder<unknown> {
    const stateCode = terms.at(-1)?.word.toUpperCase();
    return sql`state::text = ${stateCode} DESC, ${matchesTerms(terms, 'wholeWordInName')} DESC, ${matchesTerms(terms, 'wholeWord')} DESC,
        is_generated_name(name), length(search_vector), length(name), name`;
}

async function rankCandidates(scope: SearchScope, terms: SearchTerm[], candidates: RawBuilder<unknown>): Promise<BallparkRow[]> {
    const { rows } = await sql<BallparkRow>`
        SELECT id, name, city, state, lat, lng FROM (${candidates}) AS ballparks
        WHERE ${matchesTerms(terms, 'prefix')} AND ${isBallparkVisible(scope.accountId)}
        ORDER BY ${scope.position ? getDistanceOrder(scope.position) : getRelevanceOrder(terms)}, id
        LIMIT ${MAX_RESULT_COUNT}
    `.execute(scope.db);
    return rows;
}

/** `OFFSET 0` keeps the outer conditions out of the index scan, where a frequent prefix would read most of the index. */
function selectByIndex(terms: SearchTerm[]): RawBuilder<unknown> {
    return sql`SELECT * FROM ballparks WHERE ${matchesTerms(terms, 'prefix')} OFFSET 0`;
}

function selectSample(position: Position | undefined): RawBuilder<unknown> {
    // Ids are random, so the first ones are a uniform sample.
    return sql`SELECT * FROM ballparks ORDER BY ${position ? getProjectedDistance(position) : sql`id`} LIMIT ${SAMPLE_ROW_COUNT}`;
}

async function findMatches(scope: SearchScope, terms: SearchTerm[]): Promise<{ rows: BallparkRow[]; rarestMatchCount: number }> {
    const rarest = await findRarestTerm(scope.db, terms);
    if (!rarest) return { rows: [], rarestMatchCount: 0 };
    const rarestMatchCount = rarest.matchCount;
    if (rarestMatchCount <= MAX_RARE_MATCH_COUNT) {
        return { rows: await rankCandidates(scope, terms, selectByIndex([rarest.term])), rarestMatchCount };
    }
    const sampledRows = await rankCandidates(scope, terms, selectSample(scope.position));
    const rows = sampledRows.length === MAX_RESULT_COUNT ? sampledRows : await rankCandidates(scope, terms, selectByIndex(terms));
    return { rows, rarestMatchCount };
}

/** Matches as typed, then matches with one typo per word, and only without either, matches that ignore generic words. */
async function findByText(scope: SearchScope, text: string): Promise<BallparkRow[]> {
    const terms = await parseTerms(scope.db, text);
    const exact = await findMatches(scope, terms);
    if (exact.rows.length > 0 && exact.rarestMatchCount > MAX_TYPO_MATCH_COUNT) return exact.rows;

    const correctedTerms = await addCorrections(scope.db, terms);
    const corrected = await findMatches(scope, correctedTerms);
    if (corrected.rows.length === 0) return (await findMatches(scope, removeGenericTerms(correctedTerms))).rows;
    const additionalRows = corrected.rows.filter((row) => !exact.rows.some(({ id }) => id === row.id));
    return [...exact.rows, ...additionalRows].slice(0, MAX_RESULT_COUNT);
}

export function findNearestBallparks(
    db: Database,
    position: Position,
    { accountId, count }: { accountId?: string | undefined; count: number }
): Promise<BallparkRow[]> {
    return db
        .selectFrom('ballparks')
        .select(BALLPARK_COLUMNS)
        .where(isBallparkVisible(accountId))
        .orderBy(getProjectedDistance(position))
        .limit(count)
        .execute();
}

export async function searchBallparks(
    db: Database,
    { q, lat, lng }: BallparkQuery,
    accountId: string | undefined
): Promise<BallparkResult[]> {
    const position = lat === undefined || lng === undefined ? undefined : { lat, lng };
    const toResult = (row: BallparkRow): BallparkResult => ({
        ...toBallpark(row),
        distanceM: position ? Math.round(getDistanceM(position, row)) : null,
    });
    if (q === undefined && position) {
        const rows = await findNearestBallparks(db, position, { accountId, count: MAX_RESULT_COUNT });
        return rows.map(toResult).sort((first, second) => Number(first.distanceM) - Number(second.distanceM));
    }
    return (await findByText({ db, accountId, position }, q ?? '')).map(toResult);
}
