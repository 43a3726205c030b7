import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../database/database.ts';
import { getDistanceM, type Position } from '../../domain/index.ts';
import type { BallparkQuery, BallparkResult } from '../../schemas/ballparks.schemas.ts';
import { BALLPARK_COLUMNS, type BallparkRow, isBallparkVisible, toBallpark } from './ballparks.service.ts';
import { addCorrections, formatTsQuery, parseTerms, removeGenericTerms, type SearchTerm } from './ballparkSearchTerms.service.ts';

const MAX_RESULT_COUNT = 20;
/** A word that matches at most this many ballparks may be a typo that the data has too. */
const MAX_TYPO_MATCH_COUNT = 3;
/** A term with at most this many matches is looked up in the text index, and all of its rows are ranked. */
const MAX_RARE_MATCH_COUNT = 1600;
/** A query of frequent terms is first tried on this many rows: the nearest ones, or an arbitrary sample. */
const SAMPLE_ROW_COUNT = 1500;
const MAX_SAMPLE_MATCH_COUNT = 60;

interface TextSearch {
    typedTerms: SearchTerm[];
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

/** Rows that match without a correction come first. */
async function rankCandidates(search: TextSearch, terms: SearchTerm[], candidates: RawBuilder<unknown>): Promise<BallparkRow[]> {
    const { db, accountId, position, typedTerms } = search;
    const { rows } = await sql<BallparkRow>`
        SELECT id, name, city, state, lat, lng FROM (${candidates}) AS ballparks
        WHERE ${matchesTerms(terms, 'prefix')} AND ${isBallparkVisible(accountId)}
        ORDER BY ${matchesTerms(typedTerms, 'prefix')} DESC, ${position ? getDistanceOrder(position) : getRelevanceOrder(terms)}, id
        LIMIT ${MAX_RESULT_COUNT}
    `.execute(db);
    return rows;
}

/** `OFFSET 0` keeps the outer conditions out of the index scan, where a frequent prefix would read most of the index. */
function selectByIndex(terms: SearchTerm[]): RawBuilder<unknown> {
    return sql`SELECT * FROM ballparks WHERE ${matchesTerms(terms, 'prefix')} OFFSET 0`;
}

function selectFromSample(terms: SearchTerm[], position: Position | undefined): RawBuilder<unknown> {
    // Ids are random, so the first ones are a uniform sample.
    const order = position ? getProjectedDistance(position) : sql`id`;
    return sql`SELECT * FROM (SELECT * FROM ballparks ORDER BY ${order} LIMIT ${SAMPLE_ROW_COUNT}) AS sample
        WHERE ${matchesTerms(terms, 'prefix')} LIMIT ${MAX_SAMPLE_MATCH_COUNT}`;
}

async function findMatches(search: TextSearch, terms: SearchTerm[]): Promise<BallparkRow[]> {
    const [rarestTerm] = terms.toSorted((first, second) => first.matchCount - second.matchCount);
    if (!rarestTerm) return [];
    if (rarestTerm.matchCount <= MAX_RARE_MATCH_COUNT) return rankCandidates(search, terms, selectByIndex([rarestTerm]));
    const sampledRows = await rankCandidates(search, terms, selectFromSample(terms, search.position));
    return sampledRows.length === MAX_RESULT_COUNT ? sampledRows : rankCandidates(search, terms, selectByIndex(terms));
}

/** Corrects unknown words. Only while nothing matches, it then corrects every word, and finally drops the generic ones. */
async function findByText(search: TextSearch): Promise<BallparkRow[]> {
    const { db, typedTerms } = search;
    const rows = await findMatches(search, await addCorrections(db, typedTerms, MAX_TYPO_MATCH_COUNT));
    if (rows.length > 0) return rows;
    const correctedTerms = await addCorrections(db, typedTerms, Infinity);
    const correctedRows = await findMatches(search, correctedTerms);
    if (correctedRows.length > 0) return correctedRows;
    return findMatches({ ...search, typedTerms: removeGenericTerms(typedTerms) }, removeGenericTerms(correctedTerms));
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

/** To about a centimeter. PostgreSQL raises an underflow error in the trigonometry of a value such as 1e-320. */
function roundDegrees(degrees: number): number {
    return Number(degrees.toFixed(7));
}

export async function searchBallparks(
    db: Database,
    { q, lat, lng }: BallparkQuery,
    accountId: string | undefined
): Promise<BallparkResult[]> {
    const position = lat === undefined || lng === undefined ? undefined : { lat: roundDegrees(lat), lng: roundDegrees(lng) };
    const toResult = (row: BallparkRow): BallparkResult => ({
        ...toBallpark(row),
        distanceM: position ? Math.round(getDistanceM(position, row)) : null,
    });
    if (q === undefined && position) {
        const rows = await findNearestBallparks(db, position, { accountId, count: MAX_RESULT_COUNT });
        return rows.map(toResult).sort((first, second) => Number(first.distanceM) - Number(second.distanceM));
    }
    return (await findByText({ db, accountId, position, typedTerms: await parseTerms(db, q ?? '') })).map(toResult);
}
