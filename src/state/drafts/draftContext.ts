import dayjs from 'dayjs';

import type { LocationFix } from '../../adapters';
import type { AppThunk } from '../store';
import { updateDraftContext } from './draftPersistence';
import type { DraftBallpark } from './draftSchema';

const MAX_RECENT_BALLPARK_COUNT = 5;
const MAX_FIELD_FIX_COUNT = 30;
const FIELD_FIX_TTL_DAYS = 30;
const MAX_WITNESS_COUNT = 50;

/** `replacedId` is the local id of a ballpark that the server has now created. */
export function saveRecentBallpark(ballpark: DraftBallpark, replacedId?: string): AppThunk<Promise<boolean>> {
    return updateDraftContext(({ recentBallparks }) => {
        const others = recentBallparks.filter(({ id }) => id !== ballpark.id && id !== replacedId);
        return { recentBallparks: [ballpark, ...others].slice(0, MAX_RECENT_BALLPARK_COUNT) };
    });
}

export function saveFieldFix(fix: LocationFix): AppThunk<Promise<boolean>> {
    return updateDraftContext(({ fieldFixes }) => {
        const unexpired = fieldFixes.filter(({ capturedAt }) => dayjs().diff(capturedAt, 'day') < FIELD_FIX_TTL_DAYS);
        return { fieldFixes: [fix, ...unexpired].slice(0, MAX_FIELD_FIX_COUNT) };
    });
}

export function saveWitnessPhone(homeRunId: string, phone: string): AppThunk<Promise<boolean>> {
    return updateDraftContext(({ witnesses }) => {
        const others = witnesses.filter((witness) => witness.homeRunId !== homeRunId);
        return { witnesses: [{ homeRunId, phone }, ...others].slice(0, MAX_WITNESS_COUNT) };
    });
}
