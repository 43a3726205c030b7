import dayjs from 'dayjs';

import { FEET_PER_METER } from '../../domain';
import type { ReviewFlag, ReviewItem, WitnessState } from '../../state/api';
import { formatCount, formatNumber, formatRank } from '../../utils/format';

export const WITNESS_LABELS: Record<WitnessState, string> = {
    none: 'No witness',
    sent: 'Witness asked',
    confirmed: 'Witness confirmed',
    expired: 'Witness link expired',
};

/** "waiting 3 hours", rounded down to the largest unit. */
export function formatWaitingTime(since: string): string {
    const unit = (['day', 'hour', 'minute'] as const).find((name) => dayjs().diff(since, name) >= 1);
    return unit ? `waiting ${formatCount(dayjs().diff(since, unit), unit)}` : 'just arrived';
}

export function formatCheckIn(distanceM: number | null): string {
    return distanceM === null
        ? 'No check-in'
        : `Checked in, ${formatNumber(Math.round(distanceM * FEET_PER_METER))} ft from the plate`;
}

export function getFlagText({ code, value }: ReviewFlag, { division, ballpark }: ReviewItem): { title: string; detail?: string } {
    const amount = value ?? 0;
    switch (code) {
        case 'longForDivision':
            return { title: `Unusually long for ${division}.`, detail: `Over\u00A0${amount}\u00A0ft.` };
        case 'topTen':
            return { title: `Would rank ${formatRank(amount)} in the nation.` };
        case 'pastPersonalBest':
            return { title: `${amount} ft past their previous best.` };
        case 'possibleDuplicate':
            return { title: 'Possible duplicate.', detail: 'It is much like another home run.' };
        case 'divisionOverrideBelowAge':
            return { title: 'Playing down.', detail: `${division} is below this player's age.` };
        case 'gridPins':
            return { title: 'Pins placed on the grid,', detail: 'without the satellite view.' };
        case 'newBallpark':
            return { title: 'New ballpark.', detail: `Approving also publishes “${ballpark.name}”, ${ballpark.city}.` };
        case 'lateCheckIn':
            return { title: 'Check-in sent on a later day.' };
        case 'instantWitness':
            return {
                title: `Witness confirmed in ${formatCount(amount, 'second')}.`,
                detail: 'The sender can open their own link.',
            };
    }
}
