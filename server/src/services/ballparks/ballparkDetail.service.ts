import type { Database } from '../../database/database.ts';
import { getSuggestedPlate } from '../../domain/suggestedPlate.ts';
import type { BallparkDetail } from '../../schemas/leaderboards.schemas.ts';
import { selectPublicHomeRunSummaries, toHomeRunSummary } from '../leaderboards/homeRunSummaries.service.ts';
import { RANK_KEY_SQL } from '../leaderboards/ranks.service.ts';
import { getVisibleBallpark } from './ballparks.service.ts';

const LONGEST_COUNT = 10;
const LANDING_COUNT = 100;

/** A private ballpark exists only for `accountId`, its owner. */
export async function getBallparkDetail(db: Database, ballparkId: string, accountId: string | undefined): Promise<BallparkDetail> {
    const [ballpark, homeRuns] = await Promise.all([
        getVisibleBallpark(db, ballparkId, accountId),
        selectPublicHomeRunSummaries(db)
            .select(['plateLat', 'plateLng', 'landLat', 'landLng', 'pinSource'])
            .where('homeRuns.ballparkId', '=', ballparkId)
            .orderBy(RANK_KEY_SQL)
            .limit(LANDING_COUNT)
            .execute(),
    ]);

    // A plate placed on the grid was not aligned with any imagery.
    const satelliteHomeRuns = homeRuns.filter((homeRun) => homeRun.pinSource === 'satellite');
    return {
        ...ballpark,
        suggestedPlate: getSuggestedPlate(satelliteHomeRuns.map(({ plateLat, plateLng }) => ({ lat: plateLat, lng: plateLng }))),
        longest: homeRuns.slice(0, LONGEST_COUNT).map(toHomeRunSummary),
        landings: homeRuns.map(({ id, playerId, distanceFt, plateLat, plateLng, landLat, landLng }) => ({
            id,
            playerId,
            distanceFt,
            plateLat,
            plateLng,
            landLat,
            landLng,
        })),
    };
}
