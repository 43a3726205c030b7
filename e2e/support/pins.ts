import { expect, type Locator, type Page } from '@playwright/test';

import { getStageCamera } from '../../src/components/map/pins/pinCamera';
import { FEET_PER_METER } from '../../src/domain';
import { getMetersPerPoint } from '../../src/utils/mapProjection';

const SAMPLE_PLATE = { lat: 35, lng: -95 };

export function getPinDistance(page: Page): Locator {
    return page.getByTestId('pin-distance');
}

export async function readDistanceFt(page: Page): Promise<number> {
    return parseInt(await getPinDistance(page).innerText(), 10);
}

async function getBox(locator: Locator) {
    await expect(locator).toBeVisible();
    const box = await locator.boundingBox();
    if (!box) throw new Error(`${locator.toString()} has no bounding box`);
    return box;
}

export async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
    const { x, y, width, height } = await getBox(locator);
    return { x: x + width / 2, y: y + height / 2 };
}

/** Taps the map `x` points right of and `y` points below its center. */
export async function tapMap(page: Page, x: number, y: number): Promise<void> {
    const center = await getCenter(page.getByTestId('pin-map'));
    await page.mouse.click(center.x + x, center.y + y);
}

/** Clears any pins, then places home plate and a landing pin `distanceM` north of it, by a tap and nudges. */
export async function placePins(page: Page, distanceM: number): Promise<void> {
    const targetFt = Math.round(distanceM * FEET_PER_METER);
    const resetButton = page.getByRole('button', { name: 'Reset pins' });
    if (await resetButton.isEnabled()) await resetButton.click();
    // Unlike the drop button, a tap leaves a plate at the center whether or not a suggested one has arrived yet.
    await tapMap(page, 0, 0);
    await page.getByRole('button', { name: 'Confirm home plate' }).click();
    await page.getByRole('button', { name: 'Zoom out' }).click();

    // Home plate is now at the center, one zoom level out from a view whose scale depends only on the size of the map.
    const progress = { pins: { plate: SAMPLE_PLATE, landing: null }, activePin: 'landing' } as const;
    const camera = getStageCamera(progress, SAMPLE_PLATE, await getBox(page.getByTestId('pin-map')));
    await tapMap(page, 0, -distanceM / getMetersPerPoint({ ...camera, zoom: camera.zoom - 1 }));

    const missingFt = targetFt - (await readDistanceFt(page));
    const nudgeButton = page.getByRole('button', { name: `Move landing spot 1 foot ${missingFt > 0 ? 'north' : 'south'}` });
    for (let count = 0; count < Math.abs(missingFt); count++) await nudgeButton.click();
    await expect(getPinDistance(page)).toHaveAccessibleName(`${targetFt} feet`);
}
