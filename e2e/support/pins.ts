import { expect, type Locator, type Page } from '@playwright/test';

import { FEET_PER_METER } from '../../src/domain';

const PLATE_BELOW_CENTER_POINTS = 70;
const PROBE_POINTS = 200;

export function getPinDistance(page: Page): Locator {
    return page.getByTestId('pin-distance');
}

export async function readDistanceFt(page: Page): Promise<number> {
    return parseInt(await getPinDistance(page).innerText(), 10);
}

export async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
    const box = await locator.boundingBox();
    if (!box) throw new Error(`${locator.toString()} has no bounding box`);
    return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Taps the map `x` points right of and `y` points below its center. */
export async function tapMap(page: Page, x: number, y: number): Promise<void> {
    const center = await getCenter(page.getByTestId('pin-map'));
    await page.mouse.click(center.x + x, center.y + y);
}

/** Clears any pins, then places home plate and a landing pin `distanceM` north of it, by taps and nudges. */
export async function placePins(page: Page, distanceM: number): Promise<void> {
    const targetFt = Math.round(distanceM * FEET_PER_METER);
    const resetButton = page.getByRole('button', { name: 'Reset pins' });
    await page.getByRole('button', { name: 'Zoom out' }).click();
    if (await resetButton.isEnabled()) await resetButton.click();
    await tapMap(page, 0, PLATE_BELOW_CENTER_POINTS);
    await page.getByRole('button', { name: 'Confirm home plate' }).click();

    // The scale depends on the size of the map, so a first tap measures it.
    await tapMap(page, 0, PLATE_BELOW_CENTER_POINTS - PROBE_POINTS);
    const feetPerPoint = (await readDistanceFt(page)) / PROBE_POINTS;
    await page.getByRole('button', { name: 'Undo' }).click();
    await expect(getPinDistance(page)).toBeHidden();
    await tapMap(page, 0, PLATE_BELOW_CENTER_POINTS - targetFt / feetPerPoint);

    const missingFt = targetFt - (await readDistanceFt(page));
    const nudgeButton = page.getByRole('button', { name: `Move landing spot 1 foot ${missingFt > 0 ? 'north' : 'south'}` });
    for (let count = 0; count < Math.abs(missingFt); count++) await nudgeButton.click();
    await expect(getPinDistance(page)).toHaveAccessibleName(`${targetFt} feet`);
}
