import { sql, type SelectQueryBuilder } from 'kysely';

import type { Database } from '../../database/database.ts';
import type { DB } from '../../database/schema.generated.ts';
import type { StateCode } from '../../domain/index.ts';
import type { HomeRunSummary } from '../../schemas/leaderboards.schemas.ts';

export interface HomeRunSummaryRow extends Omit<HomeRunSummary, 'ballpark'> {
    ballparkId: string;
    ballparkName: string;
    ballparkCity: string;
    ballparkState: StateCode;
}

export type HomeRunSummaryQuery = SelectQueryBuilder<DB, 'homeRuns' | 'players' | 'ballparks', HomeRunSummaryRow>;

/** Home runs in any status. `displayName` is `public_name`, which approval sets; a reviewer's query must substitute its own. */
export function selectHomeRunSummaries(db: Database): HomeRunSummaryQuery {
    return db
        .selectFrom('homeRuns')
        .innerJoin('players', 'players.id', 'homeRuns.playerId')
        .innerJoin('ballparks', 'ballparks.id', 'homeRuns.ballparkId')
        .select([
            'homeRuns.id',
            'homeRuns.playerId',
            sql<string>`players.public_name`.as('displayName'),
            'homeRuns.distanceFt',
            'homeRuns.date',
            'homeRuns.division',
            'homeRuns.gameType',
            'homeRuns.verified',
            'homeRuns.ballparkId',
            'ballparks.name as ballparkName',
            'ballparks.city as ballparkCity',
            'ballparks.state as ballparkState',
        ]);
}

export function selectPublicHomeRunSummaries(db: Database): HomeRunSummaryQuery {
    return selectHomeRunSummaries(db).where('homeRuns.isPublic', '=', true);
}

/** The only builder of a home run summary. It copies named fields, so extra columns of `row` never reach a response. */
export function toHomeRunSummary(row: HomeRunSummaryRow): HomeRunSummary {
    return {
        id: row.id,
        playerId: row.playerId,
        displayName: row.displayName,
        distanceFt: row.distanceFt,
        date: row.date,
        division: row.division,
        gameType: row.gameType,
        verified: row.verified,
        ballpark: { id: row.ballparkId, name: row.ballparkName, city: row.ballparkCity, state: row.ballparkState },
    };
}
