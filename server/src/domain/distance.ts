import { MAX_DISTANCE_FT, MIN_DISTANCE_FT } from './limits.ts';

export interface Position {
    lat: number;
    lng: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;
export const FEET_PER_METER = 3.28084;

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle (haversine) distance in meters. */
export function getDistanceM(from: Position, to: Position): number {
    const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
    const lngTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
    const haversine = latTerm + Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE) * lngTerm;
    return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The distance that is stored, ranked and displayed: whole feet. */
export function getDistanceFt(from: Position, to: Position): number {
    return Math.round(getDistanceM(from, to) * FEET_PER_METER);
}

export function isDistanceInRange(distanceFt: number): boolean {
    return distanceFt >= MIN_DISTANCE_FT && distanceFt <= MAX_DISTANCE_FT;
}

export interface Offset {
    eastM: number;
    northM: number;
}

/** Moves `origin` on its tangent plane. Intended for offsets of a few hundred meters. */
export function offsetPosition(origin: Position, { eastM, northM }: Offset): Position {
    const metersPerDegree = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
    return {
        lat: origin.lat + northM / metersPerDegree,
        lng: origin.lng + eastM / (metersPerDegree * Math.cos(origin.lat * RADIANS_PER_DEGREE)),
    };
}

/** Inverse of `offsetPosition`. */
export function getOffset(origin: Position, position: Position): Offset {
    const metersPerDegree = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
    return {
        eastM: (position.lng - origin.lng) * metersPerDegree * Math.cos(origin.lat * RADIANS_PER_DEGREE),
        northM: (position.lat - origin.lat) * metersPerDegree,
    };
}
