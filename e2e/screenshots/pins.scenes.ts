import { configureDevice } from '../support/device';
import { expect } from '../support/fixtures';
import { placePins, tapMap } from '../support/pins';
import { openPinStep } from '../support/pinStep';
import { scene } from './scene';

scene('pins-grid', async ({ page, api, openSignedIn, capture }) => {
    await openPinStep({ page, api, openSignedIn });
    await capture('pins-empty');

    await tapMap(page, 0, 120);
    await capture('pins-plate');

    await page.getByRole('button', { name: 'Confirm home plate' }).click();
    await tapMap(page, 48, -163);
    await capture('pins-measured');

    await page.getByRole('button', { name: 'Switch to grid' }).click();
});

scene('pins-plate-too-far', async ({ page, api, openSignedIn, capture }) => {
    await openPinStep({ page, api, openSignedIn }, 'Cedar Ridge Ballfields');
    await expect(page.getByText('Check the pin')).toBeVisible();
    await capture('pins-suggested-plate');

    await placePins(page, 160);
    await capture('pins-out-of-range');

    await page.getByRole('button', { name: 'Reset pins' }).click();
    await page.getByRole('button', { name: 'Zoom out' }).click();
    await page.getByRole('button', { name: 'Zoom out' }).click();
    await page.getByRole('button', { name: 'Zoom out' }).click();
    await tapMap(page, -150, 0);
    await expect(page.getByRole('button', { name: 'Add this field' })).toBeVisible();
});

scene('pins-imagery-unavailable', async ({ page, api, openSignedIn }) => {
    await configureDevice(page, { isImageryUnavailable: true });
    await openPinStep({ page, api, openSignedIn });
    await expect(page.getByText('The map is slow to load.')).toBeVisible();
});

scene('pins-offline-grid', async ({ page, context, api, openSignedIn }) => {
    await openPinStep({ page, api, openSignedIn });
    await context.setOffline(true);
    await page.getByRole('button', { name: 'Measure on a grid instead' }).click();
    await placePins(page, 80);
});
