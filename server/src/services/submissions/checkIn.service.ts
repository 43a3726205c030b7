import type { AppContext } from '../../context.ts';
import {
    type CheckInFailure,
    getCheckInFailure,
    getDistanceM,
    getLocalDate,
    MAX_CHECK_IN_ACCURACY_M,
    MAX_CHECK_IN_DISTANCE_M,
    type Position,
} from '../../domain/index.ts';
import { ApiError } from '../../errors.ts';
import type { CheckIn } from '../../schemas/submissions.schemas.ts';
import { getVisibleBallpark } from '../ballparks/ballparks.service.ts';
import { type HomeRunRow, lockActiveHomeRun } from './homeRunOwnership.service.ts';

/** How far the clock of a phone may be ahead of the server's. */
const MAX_CLOCK_SKEW_MS = 10 * 60_000;

export type CheckInColumns = Pick<HomeRunRow, 'checkInAt' | 'checkInReceivedAt' | 'checkInDistanceM'>;
type CheckInSite = Pick<HomeRunRow, 'ballparkId' | 'date' | 'plateLat' | 'plateLng'>;

export const NO_CHECK_IN: CheckInColumns = { checkInAt: null, checkInReceivedAt: null, checkInDistanceM: null };

function getPlate({ plateLat, plateLng }: CheckInSite): Position {
    return { lat: plateLat, lng: plateLng };
}

/** Returns the columns to store, which hold the distance and the time but not the position. */
export function validateCheckIn(checkIn: CheckIn, site: CheckInSite, timeZone: string, now: Date): CheckInColumns {
    const capturedAt = new Date(checkIn.capturedAt);
    const localDate = getLocalDate(capturedAt, timeZone);
    const distanceM = getDistanceM(checkIn, getPlate(site));
    const failure = getCheckInFailure({ ...checkIn, localDate }, { plate: getPlate(site), date: site.date });
    if (failure) {
        const details: Record<CheckInFailure, string> = {
            check_in_inaccurate: `accuracyM is ${checkIn.accuracyM}; the limit is ${MAX_CHECK_IN_ACCURACY_M}`,
            check_in_too_far: `The check-in is ${Math.ceil(distanceM)} m from home plate; the limit is ${MAX_CHECK_IN_DISTANCE_M} m`,
            check_in_wrong_date: `capturedAt is on ${localDate} in ${timeZone}; the home run is on ${site.date}`,
        };
        throw new ApiError(failure, details[failure]);
    }
    if (capturedAt.getTime() > now.getTime() + MAX_CLOCK_SKEW_MS) {
        throw new ApiError('check_in_wrong_date', `capturedAt ${checkIn.capturedAt} is in the future`);
    }
    return { checkInAt: capturedAt, checkInReceivedAt: now, checkInDistanceM: distanceM };
}

/** The check-in that remains after an edit. The position is unknown, so a moved plate counts as moved away from it. */
export function getRemainingCheckIn(previous: HomeRunRow, site: CheckInSite): CheckInColumns {
    if (previous.checkInDistanceM === null || previous.date !== site.date || previous.ballparkId !== site.ballparkId)
        return NO_CHECK_IN;
    const checkInDistanceM = previous.checkInDistanceM + getDistanceM(getPlate(previous), getPlate(site));
    if (checkInDistanceM > MAX_CHECK_IN_DISTANCE_M) return NO_CHECK_IN;
    return { checkInAt: previous.checkInAt, checkInReceivedAt: previous.checkInReceivedAt, checkInDistanceM };
}

/** A home run that already has a check-in keeps it, so a repeated request changes nothing. */
export function addCheckIn({ db, getTime }: AppContext, accountId: string, homeRunId: string, checkIn: CheckIn): Promise<void> {
    return db.transaction().execute(async (transaction) => {
        const homeRun = await lockActiveHomeRun(transaction, accountId, homeRunId);
        if (homeRun.checkInAt !== null) return;
        const { timeZone } = await getVisibleBallpark(transaction, homeRun.ballparkId, accountId);
        await transaction
            .updateTable('homeRuns')
            .set(validateCheckIn(checkIn, homeRun, timeZone, getTime()))
            .where('id', '=', homeRunId)
            .execute();
    });
}
