import { sql } from 'kysely';

import type { Database, DatabaseTransaction } from '../../database/database.ts';
import type { ReportTargetType } from '../../domain/index.ts';
import { hideHomeRun, hidePlayer, restoreHomeRun } from '../status.service.ts';
import { restorePlayerIfAllowed } from './suspensions.service.ts';

export interface ReportTarget {
    targetType: ReportTargetType;
    targetId: string;
}

/** The target and the rows that contain it. */
interface TargetIds {
    playerId: string;
    homeRunId?: string;
    mediaId?: string;
}

export function findPublicTarget(db: Database, { targetType, targetId }: ReportTarget): Promise<TargetIds | undefined> {
    const publicHomeRuns = db.selectFrom('homeRuns').select('playerId').where('isPublic', '=', true);
    switch (targetType) {
        case 'player':
            return publicHomeRuns.where('playerId', '=', targetId).limit(1).executeTakeFirst();
        case 'homeRun':
            return publicHomeRuns.select('id as homeRunId').where('id', '=', targetId).executeTakeFirst();
        case 'media':
            return publicHomeRuns
                .innerJoin('media', 'media.homeRunId', 'homeRuns.id')
                .select(['homeRuns.id as homeRunId', 'media.id as mediaId'])
                .where('media.id', '=', targetId)
                .where('media.hiddenAt', 'is', null)
                .where('media.deletedAt', 'is', null)
                .executeTakeFirst();
    }
}

export async function hideTarget(transaction: DatabaseTransaction, { targetType, targetId }: ReportTarget): Promise<void> {
    if (targetType === 'player') await hidePlayer(transaction, targetId);
    else if (targetType === 'homeRun') await hideHomeRun(transaction, targetId);
    else
        await transaction
            .updateTable('media')
            .set({ hiddenAt: sql`now()` })
            .where('id', '=', targetId)
            .execute();
}

/** A restored home run or media item stays out of public reads while anything that contains it is hidden. */
export async function restoreTarget(transaction: DatabaseTransaction, { targetType, targetId }: ReportTarget): Promise<void> {
    if (targetType === 'player') await restorePlayerIfAllowed(transaction, targetId);
    else if (targetType === 'homeRun') await restoreHomeRun(transaction, targetId);
    else await transaction.updateTable('media').set({ hiddenAt: null }).where('id', '=', targetId).execute();
}
