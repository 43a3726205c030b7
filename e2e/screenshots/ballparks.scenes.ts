import type { LeaderboardPage } from '../../src/state/api/api.generated';
import { createField, getRows } from '../support/browse';
import { configureDevice } from '../support/device';
import { expect } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import { scene } from './scene';

scene('ballpark-search-no-match', async ({ page, capture }) => {
    await page.goto('/ballparks');
    await expect(page.getByText('Find a ballpark')).toBeVisible();
    await capture('ballpark-search');

    await configureDevice(page, { locationStatus: 'denied' });
    await page.getByRole('button', { name: 'Show fields near me' }).click();
    await expect(page.getByText('Location is off.')).toBeVisible();
    await capture('ballpark-search-denied');

    await page.getByLabel('Search ballparks').fill('qqqqzzzz');
    await expect(page.getByText('No ballparks found')).toBeVisible();
});

scene('ballpark-search-results', async ({ page, context }) => {
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation({ latitude: 30.5, longitude: -97.6, accuracy: 20 });
    await page.goto('/ballparks');
    await page.getByLabel('Search ballparks').fill('field');
    await expect(page.getByRole('button', { name: /mi away$/ }).nth(5)).toBeVisible();
});

scene('ballpark', async ({ page, api }) => {
    const { items } = await api.send<LeaderboardPage>(null, 'GET', '/leaderboard');
    await page.goto(`/ballparks/${items[0]?.ballpark.id}`);
    await expect(getRows(page).first()).toBeVisible();
});

scene('ballpark-empty', async ({ page, api, openSignedIn }) => {
    const session = await api.createSession();
    const ballpark = await createField(api, session, 'Riverside Ballfields');
    await openSignedIn(session, `/ballparks/${ballpark.id}`);
    await expect(page.getByText('No home runs here yet')).toBeVisible();
});

scene('ballpark-error', async ({ page, api, capture }) => {
    const path = `/ballparks/${(await api.findBallpark()).id}`;
    await stallRequests(page, path);
    await page.goto(path);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await capture('ballpark-loading');

    await failRequests(page, path);
    await page.reload();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});
