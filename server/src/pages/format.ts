import { STATE_NAMES } from '../domain/index.ts';
import type { HomeRunDetail } from '../schemas/leaderboards.schemas.ts';

const DATE_FORMATS = {
    short: new Intl.DateTimeFormat('en-US', { dateStyle: 'medium', timeZone: 'UTC' }),
    long: new Intl.DateTimeFormat('en-US', { dateStyle: 'full', timeZone: 'UTC' }),
};

/** Formats `YYYY-MM-DD` as "Jun 6, 2026" or "Saturday, June 6, 2026". */
export function formatDate(date: string, style: keyof typeof DATE_FORMATS = 'short'): string {
    return DATE_FORMATS[style].format(new Date(date));
}

export function formatRank(rank: number): string {
    return `#${rank.toLocaleString('en-US')}`;
}

/** Practice has its own leaderboard, so a practice rank always says so. */
export function formatNationalRank({ rank, division, gameType }: Pick<HomeRunDetail, 'rank' | 'division' | 'gameType'>): string {
    return `${formatRank(rank)} in the nation, ${division}${gameType === 'practice' ? ' practice' : ''}`;
}

export function formatLocality({ city, state }: HomeRunDetail['ballpark']): string {
    return [city, STATE_NAMES[state]].filter(Boolean).join(', ');
}
