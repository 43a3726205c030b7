import type { MapCamera, MapSize } from '../adapters/types';
import { EARTH_RADIUS_M, type Position } from '../domain';
import { RADIANS_PER_DEGREE } from './bearing';

export const MIN_ZOOM = 10;
/** The highest zoom that Google documents. One foot spans about 2.5 points there. */
export const MAX_ZOOM = 20;

const TILE_SIZE = 256;

/** Points from the top left corner of a map. */
interface Point {
    x: number;
    y: number;
}

export interface Viewport {
    camera: MapCamera;
    size: MapSize;
}

interface Insets {
    top: number;
    right: number;
    bottom: number;
    left: number;
}

function getWorldSize(zoom: number): number {
    return TILE_SIZE * 2 ** zoom;
}

/** Web Mercator coordinates, each from 0 to 1. */
function toWorld({ lat, lng }: Position): Point {
    return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI) };
}

function fromWorld({ x, y }: Point): Position {
    return { lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE, lng: (x - 0.5) * 360 };
}

export function clampZoom(zoom: number): number {
    return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
}

export function getZoomForSpan(longitudeSpan: number, width: number): number {
    return Math.log2((360 * width) / (TILE_SIZE * longitudeSpan));
}

export function getMetersPerPoint({ center, zoom }: MapCamera): number {
    return (2 * Math.PI * EARTH_RADIUS_M * Math.cos(center.lat * RADIANS_PER_DEGREE)) / getWorldSize(zoom);
}

export function projectPosition(position: Position, { camera, size }: Viewport): Point {
    const worldSize = getWorldSize(camera.zoom);
    const center = toWorld(camera.center);
    const { x, y } = toWorld(position);
    return { x: (x - center.x) * worldSize + size.width / 2, y: (y - center.y) * worldSize + size.height / 2 };
}

/** Moves `position` by `translation` screen points at `zoom`. */
export function translatePosition(position: Position, translation: Point, zoom: number): Position {
    const worldSize = getWorldSize(zoom);
    const { x, y } = toWorld(position);
    return fromWorld({ x: x + translation.x / worldSize, y: y + translation.y / worldSize });
}

export function unprojectPoint({ x, y }: Point, { camera, size }: Viewport): Position {
    return translatePosition(camera.center, { x: x - size.width / 2, y: y - size.height / 2 }, camera.zoom);
}

/** The closest camera, up to `maxZoom`, that shows all `positions` (at least one) inside `insets`. */
export function fitCamera(positions: Position[], size: MapSize, insets: Insets, maxZoom: number): MapCamera {
    const points = positions.map(toWorld);
    const xValues = points.map(({ x }) => x);
    const yValues = points.map(({ y }) => y);
    const [left, right, top, bottom] = [Math.min(...xValues), Math.max(...xValues), Math.min(...yValues), Math.max(...yValues)];

    const innerWidth = Math.max(1, size.width - insets.left - insets.right);
    const innerHeight = Math.max(1, size.height - insets.top - insets.bottom);
    const worldSize = Math.min(innerWidth / (right - left), innerHeight / (bottom - top));
    const zoom = clampZoom(Math.min(maxZoom, Math.log2(worldSize / TILE_SIZE)));

    const boundsCenter = fromWorld({ x: (left + right) / 2, y: (top + bottom) / 2 });
    const translation = { x: (insets.right - insets.left) / 2, y: (insets.bottom - insets.top) / 2 };
    return { center: translatePosition(boundsCenter, translation, zoom), zoom };
}
