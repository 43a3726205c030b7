import { sql } from 'kysely';
import { z } from 'zod';

import type { AppContext } from '../../context.ts';
import type { ReviewItem } from '../../schemas/review.schemas.ts';
import { createPage, decodeCursor, type Page, PAGE_QUERY_LIMIT } from '../../utils/cursor.ts';
import { toBallpark } from '../ballparks/ballparks.service.ts';
import { selectHomeRunSummaries, toHomeRunSummary } from '../leaderboards/homeRunSummaries.service.ts';
import { getMediaItems } from '../media/mediaItems.service.ts';
import { getWitnessSummary, listWitnessRequests } from '../submissions/witnessLinks.service.ts';
import { isQueuedHomeRun } from './reviewCounts.service.ts';
import { FLAG_SELECTIONS, getReviewFlags } from './reviewFlags.service.ts';

const sortKeySchema = z.object({ submittedAt: z.iso.datetime(), id: z.uuid() });

/** Takes the same number of queries for any queue length. */
export async function listPendingHomeRuns(
    context: AppContext,
    reviewerAccountId: string,
    cursor?: string
): Promise<Page<ReviewItem>> {
    const { db, config } = context;
    const lastKey = decodeCursor(config.HMAC_SECRET, cursor, sortKeySchema);
    let pageIds = db.selectFrom('homeRuns').select('id').where(isQueuedHomeRun(reviewerAccountId));
    if (lastKey) pageIds = pageIds.where(sql<boolean>`(submitted_at, id) > (${lastKey.submittedAt}, ${lastKey.id})`);

    const rows = await selectHomeRunSummaries(db)
        .select(['plateLat', 'plateLng', 'landLat', 'landLng', 'pinSource', 'revision', 'checkInDistanceM', 'submittedAt'])
        .select(['ballparks.lat', 'ballparks.lng', ...FLAG_SELECTIONS])
        // The name that approval publishes. A later change of name has its own queue.
        .select((eb) => eb.fn.coalesce('publicName', 'players.displayName').as('reviewedName'))
        .where('homeRuns.id', 'in', pageIds.orderBy('submittedAt').orderBy('id').limit(PAGE_QUERY_LIMIT))
        .orderBy('submittedAt')
        .orderBy('homeRuns.id')
        .execute();
    const page = createPage(config.HMAC_SECRET, rows, ({ submittedAt, id }) => ({ submittedAt, id }));
    const homeRunIds = page.items.map(({ id }) => id);
    const [mediaItems, witnessRequests] = await Promise.all([getMediaItems(db, homeRunIds), listWitnessRequests(db, homeRunIds)]);

    const items = page.items.map((row) => {
        const summary = toHomeRunSummary({ ...row, displayName: row.reviewedName });
        const ballpark = toBallpark({ ...summary.ballpark, lat: row.lat, lng: row.lng });
        return {
            ...row,
            ...summary,
            ballpark,
            media: mediaItems.get(row.id) ?? [],
            witnessState: getWitnessSummary(context, row.id, witnessRequests).state,
            flags: getReviewFlags(row, ballpark.timeZone),
            submittedAt: row.submittedAt.toISOString(),
        };
    });
    return { ...page, items };
}
