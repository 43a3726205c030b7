import fc from 'fast-check';

import { getDistanceM } from '../../domain';
import { movePosition } from '../bearing';
import { fitCamera, getMetersPerPoint, projectPosition, unprojectPoint } from '../mapProjection';

const SIZE = { width: 390, height: 500 };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

const createNumber = (min, max) => fc.double({ min, max, noNaN: true });
// From Hawaii to Alaska and Maine.
const position = fc.record({ lat: createNumber(19, 71), lng: createNumber(-165, -67) });
const viewport = fc.record({ camera: fc.record({ center: position, zoom: createNumber(16, 20) }), size: fc.constant(SIZE) });

test('projects Chicago to its Web Mercator pixel at zoom 3', () => {
    const worldViewport = { camera: { center: { lat: 0, lng: 0 }, zoom: 3 }, size: { width: 2048, height: 2048 } };
    const { x, y } = projectPosition({ lat: 41.85, lng: -87.65 }, worldViewport);
    expect([Math.floor(x), Math.floor(y)]).toEqual([525, 761]);
});

test('projectPosition inverts unprojectPoint', () => {
    fc.assert(
        fc.property(viewport, createNumber(0, SIZE.width), createNumber(0, SIZE.height), (view, x, y) => {
            expect(projectPosition(unprojectPoint({ x, y }, view), view)).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
        }),
        PROPERTY_OPTIONS
    );
});

test('getMetersPerPoint agrees with the measured distance', () => {
    fc.assert(
        fc.property(viewport, (view) => {
            const distanceM = getDistanceM(unprojectPoint({ x: 95, y: 250 }, view), unprojectPoint({ x: 295, y: 250 }, view));
            expect(distanceM).toBeCloseTo(200 * getMetersPerPoint(view.camera));
        }),
        PROPERTY_OPTIONS
    );
});

test('fitCamera keeps both pins inside the insets', () => {
    const insets = { top: 120, right: 30, bottom: 40, left: 60 };
    fc.assert(
        fc.property(position, createNumber(0, 360), createNumber(0, 450), (plate, bearing, distanceFt) => {
            const pins = [plate, movePosition(plate, bearing, distanceFt)];
            const camera = fitCamera(pins, SIZE, insets, 19);
            for (const { x, y } of pins.map((pin) => projectPosition(pin, { camera, size: SIZE }))) {
                const margins = [x - insets.left, SIZE.width - insets.right - x, y - insets.top, SIZE.height - insets.bottom - y];
                expect(Math.min(...margins)).toBeGreaterThan(-0.01);
            }
        }),
        PROPERTY_OPTIONS
    );
});
