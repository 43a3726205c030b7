import { formatDuration } from '../mediaText';

test.each([
    [7.2, '0:07'],
    [59.6, '1:00'],
])('formats %d seconds as %s', (durationS, expected) => {
    expect(formatDuration(durationS)).toBe(expected);
});
