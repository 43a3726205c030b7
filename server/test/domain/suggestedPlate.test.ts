import { describe, expect, test } from 'vitest';

import { offsetPosition } from '../../src/domain/index.ts';
import { getSuggestedPlate } from '../../src/domain/suggestedPlate.ts';

const createPlate = (eastM: number) => offsetPosition({ lat: 30, lng: -97 }, { eastM, northM: 0 });

describe('getSuggestedPlate', () => {
    test('returns null without plates', () => {
        expect(getSuggestedPlate([])).toBeNull();
    });

    test('picks the field with the most home runs', () => {
        expect(getSuggestedPlate([0, 0, 60, 60, 60, 30].map(createPlate))).toEqual(createPlate(60));
    });

    test('picks the central pin of one field', () => {
        expect(getSuggestedPlate([-2, 3, 0].map(createPlate))).toEqual(createPlate(0));
    });

    test('picks one of two fields, not their midpoint', () => {
        expect(getSuggestedPlate([0, 60].map(createPlate))).toEqual(createPlate(0));
    });
});
