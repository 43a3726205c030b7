import { describe, expect, it } from 'vitest';

import { offsetPosition } from '../../src/domain/index.ts';
import { getSuggestedPlate } from '../../src/domain/suggestedPlate.ts';

const createPlate = (eastM: number) => offsetPosition({ lat: 30, lng: -97 }, { eastM, northM: 0 });

describe('getSuggestedPlate', () => {
    it('returns null without plates', () => {
        expect(getSuggestedPlate([])).toBeNull();
    });

    it('picks the field with the most home runs', () => {
        expect(getSuggestedPlate([0, 0, 60, 60, 60, 30].map(createPlate))).toEqual(createPlate(60));
    });

    it('picks the central pin of one field', () => {
        expect(getSuggestedPlate([-2, 3, 0].map(createPlate))).toEqual(createPlate(0));
    });

    it('picks one of two fields, not their midpoint', () => {
        expect(getSuggestedPlate([0, 60].map(createPlate))).toEqual(createPlate(0));
    });
});
