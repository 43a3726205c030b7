import {
    formatCountdown,
    formatDate,
    formatInitials,
    formatMiles,
    formatRank,
    formatRelativeDate,
    formatTime,
    formatWait,
} from '../format';

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 5, 20, 23, 30) }));

test.each([
    ['2026-05-01', 'May 1'],
    ['2025-12-31', 'Dec 31, 2025'],
])('formatDate(%s) is %s', (date, expected) => expect(formatDate(date)).toBe(expected));

test.each([
    ['2026-06-20', 'Today'],
    ['2026-06-19', 'Yesterday'],
    ['2026-06-18', 'Jun 18'],
])('formatRelativeDate(%s) is %s', (date, expected) => expect(formatRelativeDate(date)).toBe(expected));

test.each([
    [20, '2:41 PM'],
    [19, 'Jun 19, 2:41 PM'],
])('formatTime on June %d is %s', (day, expected) => expect(formatTime(new Date(2026, 5, day, 14, 41).getTime())).toBe(expected));

test.each([
    [20, '0.1 mi'],
    [3_800, '2.4 mi'],
    [16_080, '10 mi'],
    [2_000_000, '1,243 mi'],
])('formatMiles(%d) is %s', (distanceM, expected) => expect(formatMiles(distanceM)).toBe(expected));

test('formatRank groups thousands', () => expect(formatRank(12_345)).toBe('#12,345'));

test.each([
    ['Sam R.', 'SR'],
    ['Mary Jo S.', 'MS'],
    ['élodie Ø.', 'ÉØ'],
])('formatInitials(%s) is %s', (name, expected) => expect(formatInitials(name)).toBe(expected));

test.each([
    [1, '1 second'],
    [60, '60 seconds'],
    [61, '2 minutes'],
    [3_599, '1 hour'],
    [7_300, '3 hours'],
])('formatWait(%d) is %s', (durationS, expected) => expect(formatWait(durationS)).toBe(expected));

test.each([
    [60, '1:00'],
    [9, '0:09'],
])('formatCountdown(%d) is %s', (durationS, expected) => expect(formatCountdown(durationS)).toBe(expected));
