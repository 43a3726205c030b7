import type { Draft, DraftStep } from '../../state/drafts/draftSchema';
import { getErrorCodeText } from '../../utils/errorText';
import { formatRelativeDate } from '../../utils/format';

const LOCAL_ERROR_TEXTS: Record<string, string> = {
    file_missing: 'This file is no longer on your phone. Remove it and add it again.',
    file_not_saved: "We couldn't save that file. Free up some space on your phone and try again.",
};

/** Completes "Next: ...". */
export const STEP_ACTIONS: Record<DraftStep, string> = {
    player: 'choose the player',
    ballpark: 'find the ballpark',
    pins: 'place the pins',
    media: 'add photos or video',
    checkIn: 'check in',
    witness: 'add a witness',
    review: 'review',
};

/** Covers the API's codes and those of failures on the phone. */
export function getDraftErrorText(code: string): string {
    return LOCAL_ERROR_TEXTS[code] ?? getErrorCodeText(code);
}

/** "Harbor Park · Today" */
export function formatOccasion({ ballpark, date }: { ballpark: { name: string } | null; date: Draft['date'] }): string {
    return ballpark ? `${ballpark.name} · ${formatRelativeDate(date)}` : formatRelativeDate(date);
}
