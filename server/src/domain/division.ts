export const DIVISIONS = ['8U', '9U', '10U', '11U', '12U', '13U', '14U'] as const;
export type Division = (typeof DIVISIONS)[number];

const YOUNGEST_DIVISION_AGE = 8;
const OLDEST_DIVISION_AGE = 14;

export interface BirthData {
    birthYear: number;
    bornAfterMay1: boolean;
}

/** Division by age on May 1 of `seasonYear`, clamped to 8U-14U. Ignores any override. */
export function computeDivision({ birthYear, bornAfterMay1 }: BirthData, seasonYear: number): Division {
    const age = seasonYear - birthYear - (bornAfterMay1 ? 1 : 0);
    const clampedAge = Math.min(OLDEST_DIVISION_AGE, Math.max(YOUNGEST_DIVISION_AGE, age));
    return `${clampedAge}U` as Division;
}

export function getDivision(player: BirthData & { divisionOverride: Division | null }, seasonYear: number): Division {
    return player.divisionOverride ?? computeDivision(player, seasonYear);
}

/** Season year of a `YYYY-MM-DD` date. */
export function getSeasonYear(date: string): number {
    return Number(date.slice(0, 4));
}

/** Birth years accepted for a player. The lower bound leaves room for home runs from earlier seasons. */
export function getBirthYearRange(currentYear: number): { min: number; max: number } {
    return { min: currentYear - 18, max: currentYear - 4 };
}
