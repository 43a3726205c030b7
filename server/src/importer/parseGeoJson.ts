import { z } from 'zod';

import { getDistanceM, normalizeText, type Position } from '../domain/index.ts';
import { findState } from '../geography/stateBoundaries.ts';
import { type BallparkFile, BallparkFileError, type BallparkRecord } from './ballparkRecord.ts';

/** Precedes each feature of a GeoJSON text sequence (RFC 8142). */
export const RECORD_SEPARATOR = '\u001e';

const SETTLEMENT_TYPES = ['city', 'town', 'village', 'hamlet'];
const MAX_SETTLEMENT_DISTANCE_M = 20_000;
/** Wider than `MAX_SETTLEMENT_DISTANCE_M` in the contiguous states, so the adjacent cells hold every candidate. */
const GRID_CELL_DEGREES = 0.3;

const pointSchema = z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)], z.number());
const lineSchema = z.array(pointSchema).min(1);

/** Every geometry is reduced to its list of vertices. */
const verticesSchema = z.union(
    [
        pointSchema.transform((point) => [point]),
        lineSchema,
        z.array(lineSchema).transform((lines) => lines.flat()),
        z.array(z.array(lineSchema)).transform((polygons) => polygons.flat(2)),
    ],
    'must be longitude and latitude in degrees'
);

const featureSchema = z.object({
    id: z.unknown().optional(),
    properties: z.record(z.string(), z.unknown()).nullable(),
    geometry: z.object({ coordinates: verticesSchema.refine((vertices) => vertices.length > 0, 'must not be empty') }),
});

type Feature = z.infer<typeof featureSchema>;

interface Settlement extends Position {
    name: string;
}

function parseFeatures(text: string): Feature[] {
    let documents: { features?: unknown }[];
    try {
        documents = text
            .split(RECORD_SEPARATOR)
            .filter((part) => part.trim() !== '')
            .map((part) => JSON.parse(part));
    } catch (error) {
        throw new BallparkFileError([`the file is not valid JSON: ${(error as Error).message}`]);
    }
    const features = text.includes(RECORD_SEPARATOR) ? documents : documents[0]?.features;
    if (!Array.isArray(features)) {
        throw new BallparkFileError(['the file has no "features" array; export it as GeoJSON, not as raw OpenStreetMap data']);
    }
    const { data, error } = z.array(featureSchema).safeParse(features);
    if (error) {
        throw new BallparkFileError(
            error.issues.map(({ path: [index, ...path], message }) => `feature ${Number(index) + 1}: ${path.join('.')}: ${message}`)
        );
    }
    return data;
}

function getTag({ properties }: Feature, key: string): string {
    return normalizeText(String(properties?.[key] ?? '').replace(/\p{Cc}/gu, ' '));
}

/** The center of the bounding box, which is also what Overpass returns for `out center`. */
function getCenter({ geometry }: Feature): Position {
    const getMidpoint = (values: number[]): number => Number(((Math.min(...values) + Math.max(...values)) / 2).toFixed(6));
    return {
        lat: getMidpoint(geometry.coordinates.map(([, lat]) => lat)),
        lng: getMidpoint(geometry.coordinates.map(([lng]) => lng)),
    };
}

/** `osm:way/123` for every way in which the exporters write an id. An export without ids is keyed by position. */
function getSourceId(feature: Feature, { lat, lng }: Position): string {
    const attributeId = [getTag(feature, '@type'), getTag(feature, '@id')].filter(Boolean).join('/');
    const fullId = [attributeId, String(feature.id)].find((id) => /^(node|way|relation)\/\d+$/.test(id));
    if (fullId) {
        return `osm:${fullId}`;
    }
    const [, prefix, digits] = /^([nwra])(\d+)$/.exec(String(feature.id)) ?? [];
    if (prefix === 'a') {
        // osmium numbers an area 2 * id when it comes from a way, and 2 * id + 1 when it comes from a relation.
        return `osm:${Number(digits) % 2 === 0 ? 'way' : 'relation'}/${Math.floor(Number(digits) / 2)}`;
    }
    const type = prefix && ['node', 'way', 'relation'].find((name) => name.startsWith(prefix));
    return type ? `osm:${type}/${digits}` : `osm:position/${lat},${lng}`;
}

function getCellKey({ lat, lng }: Position, rowOffset = 0, columnOffset = 0): string {
    return `${Math.floor(lat / GRID_CELL_DEGREES) + rowOffset},${Math.floor(lng / GRID_CELL_DEGREES) + columnOffset}`;
}

function indexSettlements(features: Feature[]): Map<string, Settlement[]> {
    const grid = new Map<string, Settlement[]>();
    for (const feature of features) {
        if (SETTLEMENT_TYPES.includes(getTag(feature, 'place')) && getTag(feature, 'name')) {
            const settlement = { name: getTag(feature, 'name'), ...getCenter(feature) };
            grid.set(getCellKey(settlement), [...(grid.get(getCellKey(settlement)) ?? []), settlement]);
        }
    }
    return grid;
}

function findNearestSettlement(grid: Map<string, Settlement[]>, position: Position): string {
    let nearest = { name: '', distanceM: MAX_SETTLEMENT_DISTANCE_M };
    for (const cellKey of [-1, 0, 1].flatMap((row) => [-1, 0, 1].map((column) => getCellKey(position, row, column)))) {
        for (const settlement of grid.get(cellKey) ?? []) {
            const distanceM = getDistanceM(position, settlement);
            nearest = distanceM < nearest.distanceM ? { name: settlement.name, distanceM } : nearest;
        }
    }
    return nearest.name;
}

function isBaseballField(feature: Feature): boolean {
    const isVenue = ['pitch', 'stadium'].includes(getTag(feature, 'leisure'));
    return isVenue && /\b(baseball|softball)\b/.test(getTag(feature, 'sport'));
}

export function parseGeoJson(text: string): BallparkFile {
    const features = parseFeatures(text);
    const settlements = indexSettlements(features);
    // osmium writes a closed way twice, as a line and as an area, so the records are keyed by id.
    const records = new Map<string, BallparkRecord>();
    const foreignIds = new Set<string>();
    for (const feature of features.filter(isBaseballField)) {
        const position = getCenter(feature);
        const sourceId = getSourceId(feature, position);
        const state = findState(position);
        if (!state) {
            foreignIds.add(sourceId);
            continue;
        }
        const city = getTag(feature, 'addr:city') || findNearestSettlement(settlements, position);
        const name = getTag(feature, 'name') || (city ? `Baseball field in ${city}` : 'Baseball field');
        records.set(sourceId, { sourceId, name, city, state, ...position });
    }
    return {
        records: [...records.values()],
        notices: foreignIds.size > 0 ? [`Skipped ${foreignIds.size} fields outside the 50 states and DC`] : [],
    };
}
