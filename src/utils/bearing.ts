import { FEET_PER_METER, getOffset, offsetPosition, type Position } from '../domain';

export const RADIANS_PER_DEGREE = Math.PI / 180;

export const BEARINGS = { north: 0, east: 90, south: 180, west: 270 } as const;

/** Degrees clockwise from north, from -180 to 180. Equal positions give 0. */
export function getBearing(from: Position, to: Position): number {
    const { eastM, northM } = getOffset(from, to);
    return Math.atan2(eastM, northM) / RADIANS_PER_DEGREE;
}

export function movePosition(origin: Position, bearingDegrees: number, distanceFt: number): Position {
    const distanceM = distanceFt / FEET_PER_METER;
    const radians = bearingDegrees * RADIANS_PER_DEGREE;
    return offsetPosition(origin, { eastM: distanceM * Math.sin(radians), northM: distanceM * Math.cos(radians) });
}

/** The positions `radiusFt` north, east, south and west of `center`, for fitting a camera around it. */
export function getSurroundings(center: Position, radiusFt: number): Position[] {
    return Object.values(BEARINGS).map((bearing) => movePosition(center, bearing, radiusFt));
}
