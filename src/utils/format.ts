import dayjs from 'dayjs';

import { type AccountRole, FEET_PER_METER, type GameType, getInitial } from '../domain';

const FEET_PER_MILE = 5280;

export const GAME_TYPE_LABELS: Record<GameType, string> = { game: 'Game', practice: 'Practice' };
export const ROLE_LABELS: Record<AccountRole, string> = { parent: 'Parent', guardian: 'Guardian', coach: 'Coach' };

/** "Jun 6", or "Jun 6, 2025" in another year. dayjs parses `YYYY-MM-DD` as a local date, so the day never shifts. */
export function formatDate(date: string | number): string {
    const day = dayjs(date);
    return day.format(day.isSame(dayjs(), 'year') ? 'MMM D' : 'MMM D, YYYY');
}

/** Like `formatDate`, with "Today" and "Yesterday". */
export function formatRelativeDate(date: string | number): string {
    if (dayjs().isSame(date, 'day')) {
        return 'Today';
    }
    return dayjs().subtract(1, 'day').isSame(date, 'day') ? 'Yesterday' : formatDate(date);
}

/** "2:41 PM" today, otherwise "Jun 6, 2:41 PM". */
export function formatTime(instant: string | number): string {
    const time = dayjs(instant).format('h:mm A');
    return dayjs().isSame(instant, 'day') ? time : `${formatDate(instant)}, ${time}`;
}

export function formatNumber(value: number): string {
    return value.toLocaleString('en-US');
}

/** "1 home run", "1,200 home runs". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatRank(rank: number): string {
    return `#${formatNumber(rank)}`;
}

/** "0.4 mi" below ten miles, otherwise "12 mi". */
export function formatMiles(distanceM: number): string {
    const miles = Math.max(0.1, (distanceM * FEET_PER_METER) / FEET_PER_MILE);
    return `${formatNumber(miles < 10 ? Number(miles.toFixed(1)) : Math.round(miles))} mi`;
}

/** Initials of the first and last word: "Mary Jo S." gives "MS". */
export function formatInitials(name: string): string {
    const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
    return getInitial(firstWord) + getInitial(otherWords.at(-1) ?? '');
}

/** A wait, rounded up to its largest unit: "45 seconds", "2 minutes", "3 hours". */
export function formatWait(durationS: number): string {
    if (durationS <= 60) {
        return formatCount(Math.ceil(durationS), 'second');
    }
    const minutes = Math.ceil(durationS / 60);
    return minutes < 60 ? formatCount(minutes, 'minute') : formatCount(Math.ceil(minutes / 60), 'hour');
}

/** "0:59". */
export function formatCountdown(durationS: number): string {
    return `${Math.floor(durationS / 60)}:${String(durationS % 60).padStart(2, '0')}`;
}
