import path from 'node:path';

import sharp from 'sharp';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { parseEnvironment, resolveUserPath } from '../../src/config/config.ts';
import { offsetPosition } from '../../src/domain/index.ts';
import { drawTileMap } from '../../src/shareImage/tileMap.ts';

const { SAMPLE_DATA_DIRECTORY } = parseEnvironment(z.object({ SAMPLE_DATA_DIRECTORY: z.string() }), process.env);
const TILE_DIRECTORY = path.join(resolveUserPath(SAMPLE_DATA_DIRECTORY), 'tiles');
const HOME_PLATE = { lat: 27.8741994, lng: -81.8441544 };

/** The field is grass, with clay only around the bases. */
async function isClayUnderPlatePin(plate) {
    const panel = await drawTileMap(TILE_DIRECTORY, plate, offsetPosition(plate, { eastM: 45, northM: 50 }));
    const [{ input, raw }] = panel.layers;
    const [red, green] = await sharp(input as Buffer, { raw })
        .extract({ left: Math.round(panel.plate.x), top: Math.round(panel.plate.y), width: 1, height: 1 })
        .raw()
        .toBuffer();
    return red > green + 10;
}

test('a home run from a known home plate starts on its clay', async () => {
    expect(await isClayUnderPlatePin(HOME_PLATE)).toBe(true);
});

test('a pin 8 m up the first base line is on grass', async () => {
    expect(await isClayUnderPlatePin(offsetPosition(HOME_PLATE, { eastM: 8, northM: 0 }))).toBe(false);
});
