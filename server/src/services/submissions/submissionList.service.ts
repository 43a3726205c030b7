/** An account's view of its own home runs, in every status. */
import { type Expression, sql, type SqlBool } from 'kysely';
import { z } from 'zod';

import type { AppContext } from '../../context.ts';
import { ApiError } from '../../errors.ts';
import type { Submission } from '../../schemas/submissions.schemas.ts';
import { createPage, decodeCursor, type Page, PAGE_QUERY_LIMIT } from '../../utils/cursor.ts';
import { toBallpark } from '../ballparks/ballparks.service.ts';
import { getMediaItems } from '../media/mediaItems.service.ts';
import { getWitnessSummary, listWitnessRequests } from './witnessLinks.service.ts';

const sortKeySchema = z.tuple([z.iso.datetime(), z.uuid()]);

const IS_PERSONAL_BEST_SQL = sql<boolean>`
    home_runs.status IN ('pending', 'approved') AND NOT EXISTS (
        SELECT FROM home_runs AS other
        WHERE other.player_id = home_runs.player_id AND other.id <> home_runs.id AND other.distance_ft >= home_runs.distance_ft
            AND other.status IN ('pending', 'approved') AND other.deleted_at IS NULL
    )`;

async function querySubmissions(context: AppContext, accountId: string, conditions: Expression<SqlBool>[]): Promise<Submission[]> {
    const rows = await context.db
        .selectFrom('homeRuns')
        .innerJoin('players', 'players.id', 'homeRuns.playerId')
        .innerJoin('ballparks', 'ballparks.id', 'homeRuns.ballparkId')
        .selectAll('homeRuns')
        .select([
            'displayName',
            'name',
            'city',
            'ballparks.state as ballparkState',
            'lat',
            'lng',
            IS_PERSONAL_BEST_SQL.as('isPersonalBest'),
        ])
        .where('homeRuns.accountId', '=', accountId)
        .where('homeRuns.deletedAt', 'is', null)
        .where((eb) => eb.and(conditions))
        .orderBy('submittedAt', 'desc')
        .orderBy('homeRuns.id', 'desc')
        .limit(PAGE_QUERY_LIMIT)
        .execute();
    const homeRunIds = rows.map((row) => row.id);
    const mediaItems = await getMediaItems(context.db, homeRunIds, { includeHidden: true });
    const witnessRequests = await listWitnessRequests(context.db, homeRunIds);
    return rows.map((row) => ({
        ...row,
        ballpark: toBallpark({ ...row, id: row.ballparkId, state: row.ballparkState }),
        checkedIn: row.checkInAt !== null,
        witness: getWitnessSummary(context, row.id, witnessRequests),
        media: mediaItems.get(row.id) ?? [],
        submittedAt: row.submittedAt.toISOString(),
    }));
}

export async function getSubmission(context: AppContext, accountId: string, homeRunId: string): Promise<Submission> {
    const [submission] = await querySubmissions(context, accountId, [sql`home_runs.id = ${homeRunId}`]);
    if (!submission) throw new ApiError('not_found', `The account has no home run with id ${homeRunId}`);
    return submission;
}

export async function listSubmissions(
    context: AppContext,
    accountId: string,
    { playerId, cursor }: { playerId?: string; cursor?: string }
): Promise<Page<Submission>> {
    const secret = context.config.HMAC_SECRET;
    const lastKey = decodeCursor(secret, cursor, sortKeySchema);
    const conditions: Expression<SqlBool>[] = [];
    if (playerId) conditions.push(sql`home_runs.player_id = ${playerId}`);
    if (lastKey) conditions.push(sql`(home_runs.submitted_at, home_runs.id) < (${sql.join(lastKey)})`);
    return createPage(secret, await querySubmissions(context, accountId, conditions), ({ submittedAt, id }) => [submittedAt, id]);
}
