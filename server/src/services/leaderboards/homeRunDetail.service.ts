import type { AppContext } from '../../context.ts';
import type { HomeRunDetail } from '../../schemas/leaderboards.schemas.ts';
import { getMediaItems } from '../media/mediaItems.service.ts';
import { selectPublicHomeRunSummaries, toHomeRunSummary } from './homeRunSummaries.service.ts';
import { getTopPercent, selectNationalCount, selectRank } from './ranks.service.ts';

/** Returns undefined unless the home run is public. */
export async function findHomeRunDetail({ db, config }: AppContext, homeRunId: string): Promise<HomeRunDetail | undefined> {
    const [row, mediaByHomeRunId] = await Promise.all([
        selectPublicHomeRunSummaries(db)
            .select(['plateLat', 'plateLng', 'landLat', 'landLng', 'homeRuns.state'])
            .select([selectRank('national').as('rank'), selectRank('state').as('stateRank')])
            .select(selectNationalCount().as('nationalCount'))
            .where('homeRuns.id', '=', homeRunId)
            .executeTakeFirst(),
        getMediaItems(db, [homeRunId]),
    ]);
    if (!row) return undefined;

    const { plateLat, plateLng, landLat, landLng, state, rank, stateRank } = row;
    return {
        ...toHomeRunSummary(row),
        plateLat,
        plateLng,
        landLat,
        landLng,
        state,
        rank,
        stateRank,
        topPercent: getTopPercent(rank, row.nationalCount),
        media: mediaByHomeRunId.get(homeRunId) ?? [],
        shareUrl: `${config.PUBLIC_URL}/h/${homeRunId}`,
    };
}
