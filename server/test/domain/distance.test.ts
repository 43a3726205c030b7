import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { getDistanceFt, getDistanceM, getOffset, isDistanceInRange, offsetPosition } from '../../src/domain/index.ts';

const PLATE = { lat: 30.2672, lng: -97.7431 };
const SEED = 20;

const positionArbitrary = fc.record({
    lat: fc.double({ min: 18, max: 72, noNaN: true }),
    lng: fc.double({ min: -170, max: -66, noNaN: true }),
});
const offsetArbitrary = fc.record({ eastM: fc.integer({ min: -150, max: 150 }), northM: fc.integer({ min: -150, max: 150 }) });

describe('getDistanceM', () => {
    test('measures one degree of latitude as 111,195 m', () => {
        expect(getDistanceM({ lat: 40, lng: -100 }, { lat: 41, lng: -100 })).toBeCloseTo(111_195.08, 1);
    });

    test('halves a longitude difference at latitude 60', () => {
        expect(getDistanceM({ lat: 60, lng: -150 }, { lat: 60, lng: -150.001 })).toBeCloseTo(55.5975, 3);
    });

    test('takes the short path across the antimeridian', () => {
        expect(getDistanceM({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 })).toBeCloseTo(111.195, 2);
    });

    test('is zero for identical positions', () => {
        expect(getDistanceM(PLATE, PLATE)).toBe(0);
    });
});

describe('getDistanceFt', () => {
    test.each([
        [100, 328],
        [160, 525],
        [30.32, 99],
        [30.33, 100],
        [137.31, 450],
        [137.32, 451],
    ])('rounds %d m to %d ft', (northM, expectedFt) => {
        expect(getDistanceFt(PLATE, offsetPosition(PLATE, { eastM: 0, northM }))).toBe(expectedFt);
    });
});

describe('isDistanceInRange', () => {
    test.each([
        [99, false],
        [100, true],
        [450, true],
        [451, false],
    ])('returns for %d ft: %s', (distanceFt, expected) => {
        expect(isDistanceInRange(distanceFt)).toBe(expected);
    });
});

describe('offsetPosition', () => {
    test('agrees with the great-circle distance within 1 cm at US latitudes', () => {
        const property = fc.property(positionArbitrary, offsetArbitrary, (origin, offset) => {
            const distanceM = getDistanceM(origin, offsetPosition(origin, offset));
            expect(Math.abs(distanceM - Math.hypot(offset.eastM, offset.northM))).toBeLessThan(0.01);
        });
        fc.assert(property, { seed: SEED });
    });

    test('is inverted by getOffset', () => {
        const property = fc.property(positionArbitrary, offsetArbitrary, (origin, offset) => {
            expect(getOffset(origin, offsetPosition(origin, offset))).toEqual({
                eastM: expect.closeTo(offset.eastM, 5),
                northM: expect.closeTo(offset.northM, 5),
            });
        });
        fc.assert(property, { seed: SEED });
    });
});
