import type { AppContext } from '../context.ts';
import { leaderboardOperations } from '../schemas/leaderboards.schemas.ts';
import { getDistanceDistribution, getLeaderboard } from '../services/leaderboards.service.ts';
import type { ApiRouter } from './apiRouter.ts';

export function registerLeaderboardRoutes(api: ApiRouter, context: AppContext): void {
    api.handle(leaderboardOperations.getLeaderboard, ({ query }) => getLeaderboard(context, query));

    api.handle(leaderboardOperations.getDistanceDistribution, async ({ query }) => ({
        items: await getDistanceDistribution(context.db, query),
    }));
}
