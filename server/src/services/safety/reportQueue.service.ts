import { sql } from 'kysely';
import { z } from 'zod';

import type { AppContext } from '../../context.ts';
import type { Database } from '../../database/database.ts';
import type { ReportCase } from '../../schemas/review.schemas.ts';
import { createPage, decodeCursor, type Page, PAGE_QUERY_LIMIT } from '../../utils/cursor.ts';
import { selectHomeRunSummaries, toHomeRunSummary } from '../leaderboards/homeRunSummaries.service.ts';
import { getMediaItems } from '../media/mediaItems.service.ts';
import { isQueuedCase } from '../review/reviewCounts.service.ts';

const MAX_LISTED_REPORT_COUNT = 20;

const sortKeySchema = z.object({ priority: z.int(), openedAt: z.iso.datetime(), targetId: z.uuid() });

const OPEN_REPORTS_SQL = sql`reports WHERE target_id = report_cases.target_id AND state = 'open'`;

const LATEST_REPORTS_SQL = sql<ReportCase['reports']>`(
    SELECT coalesce(json_agg(json_build_object('reason', reason, 'note', note, 'createdAt', created_at) ORDER BY created_at), '[]')
    FROM (SELECT * FROM ${OPEN_REPORTS_SQL} ORDER BY created_at DESC LIMIT ${MAX_LISTED_REPORT_COUNT}) AS latest_reports
)`;

// A case about a player shows the player's latest reviewed home run, because a hidden player has no profile to open.
const SHOWN_HOME_RUN_ID_SQL = sql<string | null>`coalesce(report_cases.home_run_id, removal_requests.home_run_id, (
    SELECT id FROM home_runs WHERE player_id = report_cases.player_id AND approved_at IS NOT NULL AND deleted_at IS NULL
    ORDER BY date DESC, submitted_at DESC LIMIT 1
))`;

const IS_HIDDEN_SQL = sql<boolean>`report_cases.hidden_by IS NOT NULL OR players.hidden_at IS NOT NULL`;

async function loadHomeRuns(db: Database, homeRunIds: string[]): Promise<Map<string, ReportCase['homeRun']>> {
    const rows = await selectHomeRunSummaries(db)
        .select(['plateLat', 'plateLng', 'landLat', 'landLng'])
        .where('homeRuns.id', '=', sql<string>`ANY(${homeRunIds})`)
        .where('homeRuns.approvedAt', 'is not', null)
        .where('homeRuns.deletedAt', 'is', null)
        .execute();
    return new Map(rows.map((row) => [row.id, { ...row, ...toHomeRunSummary(row) }]));
}

/** Removal requests first, then reported targets, each oldest first. Reporters are not identified. */
export async function listReportCases(
    { db, config }: AppContext,
    reviewerAccountId: string,
    cursor?: string
): Promise<Page<ReportCase>> {
    const lastKey = decodeCursor(config.HMAC_SECRET, cursor, sortKeySchema);
    let query = db
        .selectFrom('reportCases')
        .leftJoin('removalRequests', 'removalRequests.id', 'reportCases.targetId')
        .leftJoin('players', 'players.id', 'reportCases.playerId')
        .select([
            'targetType',
            'targetId',
            'playerId',
            'mediaId',
            'revision',
            'priority',
            'openedAt',
            'link',
            'description',
            'contact',
        ])
        .select((eb) => [
            eb.fn.coalesce('publicName', 'displayName').as('displayName'),
            IS_HIDDEN_SQL.as('isHidden'),
            SHOWN_HOME_RUN_ID_SQL.as('homeRunId'),
            LATEST_REPORTS_SQL.as('reports'),
            sql<number>`(SELECT count(*) FROM ${OPEN_REPORTS_SQL})`.as('reportCount'),
        ])
        .where(isQueuedCase(reviewerAccountId))
        .orderBy('priority')
        .orderBy('openedAt')
        .orderBy('targetId')
        .limit(PAGE_QUERY_LIMIT);
    if (lastKey) {
        query = query.where(
            sql<boolean>`(priority, opened_at, target_id) > (${lastKey.priority}, ${lastKey.openedAt}, ${lastKey.targetId})`
        );
    }
    const page = createPage(config.HMAC_SECRET, await query.execute(), (row) => ({
        priority: row.priority,
        openedAt: row.openedAt,
        targetId: row.targetId,
    }));
    const homeRunIds = page.items.flatMap(({ homeRunId }) => homeRunId ?? []);
    const [homeRuns, mediaItems] = await Promise.all([
        loadHomeRuns(db, homeRunIds),
        getMediaItems(db, homeRunIds, { includeHidden: true }),
    ]);

    const items = page.items.map(({ playerId, displayName, homeRunId, mediaId, link, description, contact, ...row }) => {
        const homeRun = homeRunId === null ? undefined : homeRuns.get(homeRunId);
        const media = (homeRun && mediaItems.get(homeRun.id)) ?? [];
        return {
            ...row,
            openedAt: row.openedAt.toISOString(),
            player: playerId === null || displayName === null ? null : { id: playerId, displayName },
            homeRun: homeRun ?? null,
            media: media.filter(({ id }) => mediaId === null || id === mediaId),
            removalRequest: link === null || description === null || contact === null ? null : { link, description, contact },
        };
    });
    return { ...page, items };
}
