import dayjs from 'dayjs';

interface ChartEntry {
    /** `YYYY-MM-DD` */
    date: string;
    distanceFt: number;
}

/** Ratios run from 0 at the left or top edge of the plot to 1 at the opposite edge. */
interface ChartPoint extends ChartEntry {
    xRatio: number;
    yRatio: number;
}

export interface ChartLayout {
    /** The longest home run of each date, oldest first. */
    points: ChartPoint[];
    best: ChartPoint;
    distanceTicks: { distanceFt: number; yRatio: number }[];
    dateTicks: { label: string; xRatio: number }[];
}

const TICK_STEPS_FT = [10, 25, 50];
const LARGEST_TICK_STEP_FT = 100;
const MAX_TICK_INTERVAL_COUNT = 4;
const MONTH_LABEL_MIN_DAY_COUNT = 300;

function getDailyBests(entries: ChartEntry[]): ChartEntry[] {
    const ascendingByDistance = [...entries].sort((left, right) => left.distanceFt - right.distanceFt);
    const bestByDate = new Map(ascendingByDistance.map((entry) => [entry.date, entry]));
    return [...bestByDate.values()].sort((left, right) => left.date.localeCompare(right.date));
}

function getDistanceTickValues(minFt: number, maxFt: number): number[] {
    const getIntervalCount = (stepFt: number): number => Math.max(1, Math.ceil(maxFt / stepFt) - Math.floor(minFt / stepFt));
    const stepFt = TICK_STEPS_FT.find((step) => getIntervalCount(step) <= MAX_TICK_INTERVAL_COUNT) ?? LARGEST_TICK_STEP_FT;
    return Array.from({ length: getIntervalCount(stepFt) + 1 }, (_, index) => (Math.floor(minFt / stepFt) + index) * stepFt);
}

/** Returns null for fewer than two distinct dates, which draw no line. */
export function getChartLayout(entries: ChartEntry[]): ChartLayout | null {
    const dailyBests = getDailyBests(entries);
    const [first, second] = dailyBests;
    if (!first || !second) return null;

    const distances = dailyBests.map(({ distanceFt }) => distanceFt);
    const tickValues = getDistanceTickValues(Math.min(...distances), Math.max(...distances));
    const topFt = Math.max(...tickValues);
    const getYRatio = (distanceFt: number): number => (topFt - distanceFt) / (topFt - Math.min(...tickValues));

    const startDate = dayjs(first.date);
    const dayCount = dayjs(dailyBests.at(-1)?.date).diff(startDate, 'day');
    const tickDays = new Set([0, Math.round(dayCount / 2), dayCount]);
    const dateFormat = dayCount >= MONTH_LABEL_MIN_DAY_COUNT ? 'MMM YYYY' : 'MMM D';

    const points = dailyBests.map(({ date, distanceFt }) => ({
        date,
        distanceFt,
        xRatio: dayjs(date).diff(startDate, 'day') / dayCount,
        yRatio: getYRatio(distanceFt),
    }));
    return {
        points,
        best: points.reduce((best, point) => (point.distanceFt > best.distanceFt ? point : best)),
        distanceTicks: tickValues.map((distanceFt) => ({ distanceFt, yRatio: getYRatio(distanceFt) })),
        dateTicks: [...tickDays].map((day) => ({ label: startDate.add(day, 'day').format(dateFormat), xRatio: day / dayCount })),
    };
}
