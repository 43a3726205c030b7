import fc from 'fast-check';

import { getChartLayout } from '../chartLayout';

test('returns null when all home runs share one date', () => {
    const entries = [
        { date: '2026-06-06', distanceFt: 200 },
        { date: '2026-06-06', distanceFt: 240 },
    ];

    expect(getChartLayout(entries)).toBeNull();
});

test('plots the longest home run of each date, oldest first', () => {
    const layout = getChartLayout([
        { date: '2026-06-06', distanceFt: 240 },
        { date: '2026-06-06', distanceFt: 200 },
        { date: '2026-05-01', distanceFt: 180 },
    ]);

    expect(layout?.points.map(({ distanceFt }) => distanceFt)).toEqual([180, 240]);
});

test('spaces points by elapsed days', () => {
    const layout = getChartLayout(['2026-06-01', '2026-06-02', '2026-06-05'].map((date) => ({ date, distanceFt: 200 })));

    expect(layout?.points.map(({ xRatio }) => xRatio)).toEqual([0, 0.25, 1]);
});

test('labels dates with the year when they span seasons', () => {
    const layout = getChartLayout(['2024-06-01', '2026-06-01'].map((date) => ({ date, distanceFt: 200 })));

    expect(layout?.dateTicks.map(({ label }) => label)).toEqual(['Jun 2024', 'Jun 2025', 'Jun 2026']);
});

test('keeps every point inside the plot', () => {
    const distanceArbitrary = fc.integer({ min: 100, max: 450 });
    const property = fc.property(fc.array(distanceArbitrary, { minLength: 2, maxLength: 9 }), (distances) => {
        const layout = getChartLayout(distances.map((distanceFt, index) => ({ date: `2026-06-0${index + 1}`, distanceFt })));

        expect(layout?.points.filter(({ yRatio }) => yRatio >= 0 && yRatio <= 1)).toHaveLength(distances.length);
    });

    fc.assert(property, { seed: 1 });
});
