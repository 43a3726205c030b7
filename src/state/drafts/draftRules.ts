import dayjs from 'dayjs';

import type { LocationFix } from '../../adapters';
import {
    type CheckInFailure,
    getCheckInFailure,
    getDistanceFt,
    getDistanceM,
    getLocalDate,
    isDistanceInRange,
    MAX_CHECK_IN_DISTANCE_M,
    MAX_PLATE_TO_BALLPARK_M,
    type Position,
} from '../../domain';
import type { Draft, DraftBallpark, DraftStep } from './draftSchema';

/** What a check-in is judged against. */
export interface CheckInTarget {
    plate: Position;
    date: string;
    timeZone: string;
}

export function getDraftDistanceFt({ plate, landing }: Draft): number | null {
    return plate && landing ? getDistanceFt(plate, landing) : null;
}

export function getCheckInTarget({ plate, date, ballpark }: Draft): CheckInTarget | null {
    return plate && ballpark ? { plate, date, timeZone: ballpark.timeZone } : null;
}

export function getFixFailure(fix: LocationFix, target: CheckInTarget): CheckInFailure | null {
    return getCheckInFailure({ ...fix, localDate: getLocalDate(new Date(fix.capturedAt), target.timeZone) }, target);
}

export function findValidFix(fixes: LocationFix[], target: CheckInTarget | null): LocationFix | null {
    return (target && fixes.find((fix) => !getFixFailure(fix, target))) ?? null;
}

/** The draft's check-in, unless a later change of date, ballpark or plate made it invalid. */
export function getValidCheckIn(draft: Draft): LocationFix | null {
    return draft.checkIn && findValidFix([draft.checkIn], getCheckInTarget(draft));
}

export function isToday({ date, timeZone }: CheckInTarget): boolean {
    return date === getLocalDate(new Date(), timeZone);
}

/** Today at `ballpark`, or on the phone until one is chosen. */
export function getLatestDate(ballpark: DraftBallpark | null): string {
    return ballpark ? getLocalDate(new Date(), ballpark.timeZone) : dayjs().format('YYYY-MM-DD');
}

export function isDateInFuture({ date, ballpark }: Draft): boolean {
    return date > getLatestDate(ballpark);
}

export function hasFailedUpload({ media }: Pick<Draft, 'media'>): boolean {
    return media.some(({ upload }) => upload.status === 'failed');
}

function arePinsValid({ ballpark, plate, landing }: Draft): boolean {
    if (!ballpark || !plate || !landing) return false;
    return isDistanceInRange(getDistanceFt(plate, landing)) && getDistanceM(plate, ballpark) <= MAX_PLATE_TO_BALLPARK_M;
}

/** The first required step that prevents submitting, or null. An upload in progress does not. */
export function getIncompleteStep(draft: Draft): DraftStep | null {
    if (!draft.playerId || isDateInFuture(draft)) return 'player';
    if (!draft.ballpark) return 'ballpark';
    if (!arePinsValid(draft)) return 'pins';
    if (draft.media.length === 0 || hasFailedUpload(draft)) return 'media';
    return null;
}

/** A submitted draft belongs to the queue and ignores edits until it is reopened. */
export function isSubmitted({ send }: Draft): boolean {
    return send.status === 'queued' || send.status === 'failed';
}

/** A queued draft is `waiting` while offline, `blocked` by a failed upload, and otherwise `sending`. */
export type DraftStatus = Exclude<Draft['send']['status'], 'queued'> | 'waiting' | 'blocked' | 'sending';

export function getDraftStatus(draft: Draft, isOnline: boolean): DraftStatus {
    if (draft.send.status !== 'queued') return draft.send.status;
    if (hasFailedUpload(draft)) return 'blocked';
    return isOnline ? 'sending' : 'waiting';
}

const STEP_BY_CODE_PREFIX: [string, DraftStep][] = [
    ['player_', 'player'],
    ['date_', 'player'],
    ['ballpark_', 'ballpark'],
    ['distance_', 'pins'],
    ['plate_', 'pins'],
    ['media_', 'media'],
    ['check_in_', 'checkIn'],
];

export function getStepAtFault(errorCode: string): DraftStep {
    return STEP_BY_CODE_PREFIX.find(([prefix]) => errorCode.startsWith(prefix))?.[1] ?? 'review';
}

export interface EditEffects {
    voidsWitness: boolean;
    dropsCheckIn: boolean;
}

/** What the changes to a stored home run will cost once sent. A new valid check-in replaces the stored one. */
export function getEditEffects(draft: Draft): EditEffects {
    const { original, plate, landing } = draft;
    if (!original || !plate || !landing) return { voidsWitness: false, dropsCheckIn: false };

    const plateShiftM = getDistanceM(original.plate, plate);
    const isOtherEvent = draft.date !== original.date || draft.ballpark?.id !== original.ballparkId;
    const hasMovedPins = plateShiftM > 0 || getDistanceM(original.landing, landing) > 0;
    const isCheckInVoid =
        original.checkInDistanceM !== null && (isOtherEvent || original.checkInDistanceM + plateShiftM > MAX_CHECK_IN_DISTANCE_M);

    return {
        voidsWitness: original.hasWitness && (isOtherEvent || hasMovedPins || draft.playerId !== original.playerId),
        dropsCheckIn: isCheckInVoid && !getValidCheckIn(draft),
    };
}

/** Whether the home run will be stored with a check-in: a new one, or that of the home run that the draft revises. */
export function hasCheckIn(draft: Draft): boolean {
    const hasStoredCheckIn = typeof draft.original?.checkInDistanceM === 'number' && !getEditEffects(draft).dropsCheckIn;
    return hasStoredCheckIn || getValidCheckIn(draft) !== null;
}

/** Whether the home run that the draft revises keeps the witness that it has. */
export function keepsWitness(draft: Draft): boolean {
    return draft.original?.hasWitness === true && !getEditEffects(draft).voidsWitness;
}
