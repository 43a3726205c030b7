import { describe, expect, test } from 'vitest';

import { computeDivision, getDivision, getSeasonYear } from '../../src/domain/index.ts';

describe('computeDivision', () => {
    test('uses the age reached by May 1', () => {
        expect(computeDivision({ birthYear: 2014, bornAfterMay1: false }, 2026)).toBe('12U');
    });

    test('subtracts a year for a birthday after May 1', () => {
        expect(computeDivision({ birthYear: 2014, bornAfterMay1: true }, 2026)).toBe('11U');
    });

    test('clamps a younger player to 8U', () => {
        expect(computeDivision({ birthYear: 2021, bornAfterMay1: true }, 2026)).toBe('8U');
    });

    test('clamps an older player to 14U', () => {
        expect(computeDivision({ birthYear: 2009, bornAfterMay1: false }, 2026)).toBe('14U');
    });
});

describe('getDivision', () => {
    const birthData = { birthYear: 2014, bornAfterMay1: false };

    test('advances with the season year', () => {
        expect([2025, 2026].map((year) => getDivision({ ...birthData, divisionOverride: null }, year))).toEqual(['11U', '12U']);
    });

    test('applies an override in every season', () => {
        expect([2025, 2026].map((year) => getDivision({ ...birthData, divisionOverride: '13U' }, year))).toEqual(['13U', '13U']);
    });
});

describe('getSeasonYear', () => {
    test.each(['2026-01-01', '2026-12-31'])('returns the calendar year of %s', (date) => {
        expect(getSeasonYear(date)).toBe(2026);
    });
});
