import { configureDevice } from '../support/device';
import { API_URL } from '../support/environment';
import { expect } from '../support/fixtures';
import { scene } from './scene';

scene('about', async ({ page, capture }) => {
    await page.goto('/account');
    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
    await capture('account-signed-out');

    await page.getByRole('button', { name: 'About Big Fly' }).click();
});

scene('account', async ({ page, api, openSignedIn }) => {
    await openSignedIn(await api.createReviewerSession(), '/account');
    await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
});

scene('account-delete', async ({ page, api, openSignedIn, capture }) => {
    const session = await api.createSession();
    await api.createPlayer(session);
    await configureDevice(page, { notificationPermission: 'denied' });
    await openSignedIn(session, '/account');
    await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
    await capture('account-notifications-denied');

    await page.getByRole('button', { name: 'Delete Account' }).click();
    await page.getByLabel('Type DELETE to confirm').fill('DELETE');
});

scene('blocked-players-empty', async ({ page, api, openSignedIn, capture }) => {
    const session = await api.createSession();
    const { items } = await api.send(null, 'GET', '/leaderboard?division=9U&game=game');
    await api.send(session, 'PUT', `/blocks/${items[0].playerId}`);
    await openSignedIn(session, '/blocked-players');
    await expect(page.getByRole('button', { name: 'Unblock' })).toBeVisible();
    await capture('blocked-players');

    await page.getByRole('button', { name: 'Unblock' }).click();
    await expect(page.getByRole('heading', { name: 'No one is blocked' })).toBeVisible();
});

scene('not-found', async ({ page }) => {
    await page.goto('/no-such-screen');
    await expect(page.getByRole('heading', { name: 'Foul ball' })).toBeVisible();
});

scene('crash', async ({ page, api, openSignedIn }) => {
    // A player without a name makes the list throw while it renders.
    await page.route(`${API_URL}/players`, async (route) =>
        route.fulfill({ response: await route.fetch(), json: { items: [{ id: '1' }] } })
    );
    await openSignedIn(await api.createSession(), '/my-players');
    await expect(page.getByRole('heading', { name: 'We dropped the ball' })).toBeVisible();
});
