import { getDistanceM, type Position } from './distance.ts';
import { MAX_CHECK_IN_ACCURACY_M, MAX_CHECK_IN_DISTANCE_M } from './limits.ts';

export type CheckInFailure = 'check_in_inaccurate' | 'check_in_too_far' | 'check_in_wrong_date';

export interface CheckInFix extends Position {
    accuracyM: number;
    /** `YYYY-MM-DD` on which the fix was captured, in the time zone of the field. */
    localDate: string;
}

/** Returns the first check-in rule that `fix` violates, or null when it is valid for the home run. */
export function getCheckInFailure(fix: CheckInFix, homeRun: { plate: Position; date: string }): CheckInFailure | null {
    if (fix.accuracyM > MAX_CHECK_IN_ACCURACY_M) return 'check_in_inaccurate';
    if (getDistanceM(fix, homeRun.plate) > MAX_CHECK_IN_DISTANCE_M) return 'check_in_too_far';
    if (fix.localDate !== homeRun.date) return 'check_in_wrong_date';
    return null;
}
