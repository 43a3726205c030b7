import type { LocationFix } from '../../adapters';
import type { Submission } from '../../state/api';
import { type CheckInTarget, findValidFix, isToday } from '../../state/drafts/draftRules';

export function getSubmissionTarget({ plateLat, plateLng, date, ballpark }: Submission): CheckInTarget {
    return { plate: { lat: plateLat, lng: plateLng }, date, timeZone: ballpark.timeZone };
}

/** On the day itself, or later with a fix saved that day. */
export function canCheckIn(submission: Submission, fieldFixes: LocationFix[]): boolean {
    const target = getSubmissionTarget(submission);
    return !submission.checkedIn && (isToday(target) || findValidFix(fieldFixes, target) !== null);
}

/** An open link can be sent again after the last request is used. */
export function canTextWitness({ witness }: Submission): boolean {
    return witness.state === 'sent' || (witness.state !== 'confirmed' && witness.remainingRequestCount > 0);
}
