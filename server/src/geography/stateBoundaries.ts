import { createRequire } from 'node:module';

import { feature } from 'topojson-client';

import { getOffset, type Offset, type Position, STATE_CODES, STATE_NAMES, type StateCode } from '../domain/index.ts';

/** The atlas simplifies coasts and rivers, so a real field can lie this far outside the outline of its state. */
const BORDER_TOLERANCE_M = 5000;
/** Exceeds `BORDER_TOLERANCE_M` at every US latitude. */
const BOUNDS_MARGIN_DEGREES = 0.15;

interface Ring {
    state: StateCode;
    vertices: Position[];
    southWest: Position;
    northEast: Position;
}

function createRing(state: StateCode, coordinates: number[][]): Ring {
    const vertices = coordinates.map(([lng = 0, lat = 0]) => ({ lat, lng }));
    const lats = vertices.map(({ lat }) => lat);
    const lngs = vertices.map(({ lng }) => lng);
    return {
        state,
        vertices,
        southWest: { lat: Math.min(...lats) - BOUNDS_MARGIN_DEGREES, lng: Math.min(...lngs) - BOUNDS_MARGIN_DEGREES },
        northEast: { lat: Math.max(...lats) + BOUNDS_MARGIN_DEGREES, lng: Math.max(...lngs) + BOUNDS_MARGIN_DEGREES },
    };
}

function loadRings(): Ring[] {
    const topology = createRequire(import.meta.url)('us-atlas/states-10m.json');
    const states = feature<{ name: string }>(topology, topology.objects.states as { type: 'GeometryCollection'; geometries: [] });
    return states.features.flatMap(({ properties, geometry }) => {
        const state = STATE_CODES.find((code) => STATE_NAMES[code] === properties.name);
        if (!state || (geometry.type !== 'Polygon' && geometry.type !== 'MultiPolygon')) {
            return [];
        }
        const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
        return rings.map((coordinates) => createRing(state, coordinates));
    });
}

const RINGS = loadRings();

function getSegmentDistanceM(start: Offset, end: Offset): number {
    const [eastM, northM] = [end.eastM - start.eastM, end.northM - start.northM];
    const fraction = -(start.eastM * eastM + start.northM * northM) / (eastM ** 2 + northM ** 2 || 1);
    const clampedFraction = Math.min(1, Math.max(0, fraction));
    return Math.hypot(start.eastM + clampedFraction * eastM, start.northM + clampedFraction * northM);
}

/** Even-odd rule, with a ray that points east. */
function containsPosition({ vertices }: Ring, { lat, lng }: Position): boolean {
    const crossings = vertices.filter((end, index) => {
        const start = vertices[index - 1] ?? end;
        const straddles = start.lat > lat !== end.lat > lat;
        return straddles && lng < start.lng + ((lat - start.lat) / (end.lat - start.lat)) * (end.lng - start.lng);
    });
    return crossings.length % 2 === 1;
}

function getRingDistanceM({ vertices }: Ring, position: Position): number {
    const offsets = vertices.map((vertex) => getOffset(position, vertex));
    return Math.min(...offsets.map((end, index) => getSegmentDistanceM(offsets[index - 1] ?? end, end)));
}

function findStateAmong(rings: Ring[], position: Position): StateCode | undefined {
    const { lat, lng } = position;
    const nearbyRings = rings.filter(
        ({ southWest, northEast }) => lat >= southWest.lat && lat <= northEast.lat && lng >= southWest.lng && lng <= northEast.lng
    );
    const containingRing = nearbyRings.find((ring) => containsPosition(ring, position));
    if (containingRing) {
        return containingRing.state;
    }
    return nearbyRings
        .map((ring) => ({ state: ring.state, distanceM: getRingDistanceM(ring, position) }))
        .filter(({ distanceM }) => distanceM <= BORDER_TOLERANCE_M)
        .sort((first, second) => first.distanceM - second.distanceM)[0]?.state;
}

/** The state that contains `position`, else the nearest one within the tolerance. */
export function findState(position: Position): StateCode | undefined {
    return findStateAmong(RINGS, position);
}

/** True for both states when `position` is within the tolerance of their border. */
export function isPositionInState(position: Position, state: StateCode): boolean {
    const stateRings = RINGS.filter((ring) => ring.state === state);
    return findStateAmong(stateRings, position) !== undefined;
}
