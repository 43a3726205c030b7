import { readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import type { Position } from '../domain/index.ts';
import type { MapPanel, Point } from './flight.ts';
import { COLORS, IMAGE_HEIGHT, MAP_LEFT, MAP_WIDTH } from './theme.ts';

const TILE_SIZE = 256;
const ZOOM_LEVELS = [19, 18, 17];
const PIN_MARGIN_PX = 80;
/** Limits the enlargement of a short home run to 1.5 output pixels per pixel of zoom level 19. */
const MAX_WORLD_SIZE_PX = 1.5 * TILE_SIZE * 2 ** 19;

/** Web Mercator pixel coordinates. */
function projectPosition({ lat, lng }: Position, zoom: number): Point {
    const worldSize = TILE_SIZE * 2 ** zoom;
    return {
        x: worldSize * (lng / 360 + 0.5),
        y: worldSize * (0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)),
    };
}

function getTileIndex(pixel: number): number {
    return Math.floor(pixel / TILE_SIZE);
}

function listTileIndexes(startPixel: number, pixelCount: number): number[] {
    const firstIndex = getTileIndex(startPixel);
    return Array.from({ length: getTileIndex(startPixel + pixelCount - 1) - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

async function readTile(directory: string, zoom: number, column: number, row: number): Promise<Buffer | undefined> {
    try {
        return await readFile(path.join(directory, String(zoom), String(column), `${row}.jpg`));
    } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
        throw error;
    }
}

/** The area that the panel shows, in whole pixels of `zoom`, centered between the pins. */
function getViewport(plate: Point, landing: Point, zoom: number): { left: number; top: number; width: number; height: number } {
    const scale = Math.min(
        MAX_WORLD_SIZE_PX / (TILE_SIZE * 2 ** zoom),
        (MAP_WIDTH - 2 * PIN_MARGIN_PX) / Math.abs(plate.x - landing.x),
        (IMAGE_HEIGHT - 2 * PIN_MARGIN_PX) / Math.abs(plate.y - landing.y)
    );
    const [width, height] = [Math.round(MAP_WIDTH / scale), Math.round(IMAGE_HEIGHT / scale)];
    return {
        left: Math.round((plate.x + landing.x - width) / 2),
        top: Math.round((plate.y + landing.y - height) / 2),
        width,
        height,
    };
}

async function drawZoomLevel(directory: string, zoom: number, plate: Point, landing: Point): Promise<MapPanel | undefined> {
    const pinTiles = await Promise.all(
        [plate, landing].map(({ x, y }) => readTile(directory, zoom, getTileIndex(x), getTileIndex(y)))
    );
    if (pinTiles.includes(undefined)) return undefined;

    const { left, top, width, height } = getViewport(plate, landing, zoom);
    const tiles = await Promise.all(
        listTileIndexes(left, width).flatMap((column) =>
            listTileIndexes(top, height).map(async (row) => {
                const input = await readTile(directory, zoom, column, row);
                return input ? [{ input, left: column * TILE_SIZE - left, top: row * TILE_SIZE - top }] : [];
            })
        )
    );
    // sharp refuses an overlay that is larger than its canvas, and resizes before it composites.
    const canvas = { width: width + TILE_SIZE, height: height + TILE_SIZE, channels: 4 } as const;
    const mosaic = await sharp({ create: { ...canvas, background: COLORS.foulGround } })
        .composite(tiles.flat())
        .raw()
        .toBuffer();
    const input = await sharp(mosaic, { raw: canvas })
        .extract({ left: 0, top: 0, width, height })
        .resize(MAP_WIDTH, IMAGE_HEIGHT, { fit: 'fill' })
        .raw()
        .toBuffer();

    const toPanelPoint = ({ x, y }: Point): Point => ({
        x: ((x - left) * MAP_WIDTH) / width,
        y: ((y - top) * IMAGE_HEIGHT) / height,
    });
    return {
        layers: [{ input, raw: { width: MAP_WIDTH, height: IMAGE_HEIGHT, channels: 4 }, left: MAP_LEFT, top: 0 }],
        plate: toPanelPoint(plate),
        landing: toPanelPoint(landing),
    };
}

/** Uses the most detailed zoom level that has a tile under both pins, and returns undefined when none has. */
export async function drawTileMap(directory: string, plate: Position, landing: Position): Promise<MapPanel | undefined> {
    for (const zoom of ZOOM_LEVELS) {
        const panel = await drawZoomLevel(directory, zoom, projectPosition(plate, zoom), projectPosition(landing, zoom));
        if (panel) return panel;
    }
    return undefined;
}
