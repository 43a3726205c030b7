import type { AppContext } from '../context.ts';
import { ApiError } from '../errors.ts';
import { leaderboardOperations } from '../schemas/leaderboards.schemas.ts';
import { getBallparkDetail } from '../services/ballparks/ballparkDetail.service.ts';
import { findHomeRunDetail } from '../services/leaderboards/homeRunDetail.service.ts';
import { getDistanceDistribution, getLeaderboard } from '../services/leaderboards/leaderboards.service.ts';
import type { ApiRouter } from './apiRouter.ts';

export function registerLeaderboardRoutes(api: ApiRouter, context: AppContext): void {
    api.handle(leaderboardOperations.getLeaderboard, ({ query }) => getLeaderboard(context, query));

    api.handle(leaderboardOperations.getDistanceDistribution, async ({ query }) => ({
        items: await getDistanceDistribution(context.db, query),
    }));

    api.handle(leaderboardOperations.getHomeRun, async ({ params }) => {
        const detail = await findHomeRunDetail(context, params.id);
        if (!detail) throw new ApiError('not_found', `No public home run has id ${params.id}`);
        return detail;
    });

    api.handle(leaderboardOperations.getBallpark, ({ params, account }) => getBallparkDetail(context.db, params.id, account?.id));
}
