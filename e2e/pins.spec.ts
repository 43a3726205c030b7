import type { Page } from '@playwright/test';

import type { Draft } from '../src/state/drafts/draftSchema';
import { expect, test } from './support/fixtures';
import { getCenter, getPinDistance, placePins, readDistanceFt } from './support/pins';
import { openPinStep } from './support/pinStep';

const METERS_PER_LATITUDE_DEGREE = 111_195;

async function readDraft(page: Page): Promise<Draft> {
    return page.evaluate(() => {
        const key = Object.keys(localStorage).find((name) => name.startsWith('draft:') && !name.endsWith(':context'));
        return JSON.parse(localStorage.getItem(key ?? '') ?? '{}').value;
    });
}

/** Computed from the saved pins, independently of the app's formula. `placePins` puts them on one meridian. */
async function readPinSeparationM(page: Page) {
    const { plate, landing } = await readDraft(page);
    return plate && landing && (landing.lat - plate.lat) * METERS_PER_LATITUDE_DEGREE;
}

async function startDrag(page: Page, start: { x: number; y: number }, x: number, y: number) {
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await page.mouse.move(start.x + x, start.y + y, { steps: 20 });
}

test.beforeEach(({ page, api, openSignedIn }) => openPinStep({ page, api, openSignedIn }));

test('acceptance check 3: pins 100.0 m apart show 328 ft', async ({ page }) => {
    await placePins(page, 100);

    await expect.poll(() => readPinSeparationM(page)).toBeCloseTo(100, 0);
    await expect(getPinDistance(page)).toHaveText('328FT');
});

test('acceptance check 4: pins 160 m apart are blocked with an out-of-range message', async ({ page }) => {
    await placePins(page, 160);

    await expect.poll(() => readPinSeparationM(page)).toBeCloseTo(160, 0);
    await expect(page.getByText('Out of range. It must be 100 to 450 ft.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('the distance follows a drag before the finger lifts', async ({ page }) => {
    await placePins(page, 70);
    const initialFt = await readDistanceFt(page);

    await startDrag(page, await getCenter(page.getByTestId('landing-pin')), 0, -40);

    await expect.poll(() => readDistanceFt(page)).toBeGreaterThan(initialFt + 15);
});

test('a pin held from below does not jump under the finger', async ({ page }) => {
    await placePins(page, 70);
    const pin = page.getByTestId('landing-pin');
    const { x, y } = await getCenter(pin);

    await startDrag(page, { x, y: y + 30 }, 60, 0);
    await page.mouse.up();

    await expect.poll(async () => (await getCenter(pin)).x).toBeGreaterThan(x + 50);
    expect((await getCenter(pin)).y).toBeCloseTo(y, 0);
});

test('panning the map leaves the pins on the ground', async ({ page }) => {
    await placePins(page, 70);
    const pin = page.getByTestId('plate-pin');
    const { x, y } = await getCenter(pin);

    await startDrag(page, { x: x - 120, y }, 80, 0);
    await page.mouse.up();

    await expect.poll(async () => (await getCenter(pin)).x).toBeGreaterThan(x + 60);
    await expect(getPinDistance(page)).toHaveAccessibleName('230 feet');
});

test('offline, pins placed on the grid are measured and marked as such', async ({ page, context }) => {
    await context.setOffline(true);
    await page.getByRole('button', { name: 'Measure on a grid instead' }).click();

    await placePins(page, 80);

    await expect.poll(() => readDraft(page)).toMatchObject({ pinSource: 'grid' });
    await expect(page.getByRole('button', { name: 'Next' })).toBeEnabled();
});
