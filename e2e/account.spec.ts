import { configureDevice, getDeviceLog } from './support/device';
import { expect, test } from './support/fixtures';
import { disconnectApi } from './support/network';
import { createUniqueName } from './support/testData';

async function confirmSignOut(page) {
    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
}

test("acceptance check 12: deleting the account signs out and removes its players' home runs", async ({
    page,
    api,
    openSignedIn,
}) => {
    const session = await api.createSession();
    const player = await api.createPlayer(session, { firstName: createUniqueName() });
    await api.createApprovedHomeRun(session, { playerId: player.id, distanceFt: 440 });
    await openSignedIn(session);
    await expect(page.getByText(player.displayName)).toBeVisible();

    await page.getByRole('tab', { name: 'Account' }).click();
    await page.getByRole('button', { name: 'Delete Account' }).click();
    await page.getByLabel('Type DELETE to confirm').fill('DELETE');
    await page.getByRole('button', { name: 'Delete my account' }).click();
    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();

    await page.getByRole('tab', { name: 'Leaderboards' }).click();
    await expect(page.getByTestId('home-run-row').first()).toBeVisible();
    await expect(page.getByText(player.displayName)).toHaveCount(0);
});

test('account deletion stays disabled until DELETE is typed', async ({ page, api, openSignedIn }) => {
    await openSignedIn(await api.createSession(), '/delete-account');

    await page.getByLabel('Type DELETE to confirm').fill('DELET');

    await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

test('signing out leaves no private data on the device', async ({ page, api, openSignedIn }) => {
    const session = await api.createSession();
    await api.createPlayer(session);
    await openSignedIn(session, '/my-players');
    await expect(page.getByRole('heading', { name: 'Sam Rivera' })).toBeVisible();
    await page.getByRole('tab', { name: 'Account' }).click();

    await confirmSignOut(page);
    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();

    const storedText = await page.evaluate(() => JSON.stringify(localStorage));
    expect([session.token, session.account.phone, 'Rivera'].filter((value) => storedText.includes(value))).toEqual([]);
});

test('signing out without a connection warns about notifications first', async ({ page, api, openSignedIn }) => {
    await openSignedIn(await api.createSession(), '/account');
    await disconnectApi(page);

    await confirmSignOut(page);
    await page.getByRole('button', { name: 'Sign out anyway' }).click();

    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('a revoked session signs the user out with a notice', async ({ page, api, openSignedIn }) => {
    const session = await api.createSession();
    await api.send(session, 'DELETE', '/auth/session');

    await openSignedIn(session, '/', { keepCardReveals: true });

    await expect(page.getByText("You've been signed out.")).toBeVisible();
    await expect(page.getByTestId('home-run-row').first()).toBeVisible();
});

test('the notification toggle is saved on the server', async ({ page, api, openSignedIn }) => {
    const session = await api.createSession();
    await openSignedIn(session, '/account');

    await page.getByRole('switch', { name: 'Notifications' }).click();

    await expect.poll(() => api.send(session, 'GET', '/account')).toMatchObject({ pushEnabled: false });
});

test('a denied notification permission links to Settings', async ({ page, api, openSignedIn }) => {
    await configureDevice(page, { notificationPermission: 'denied' });
    await openSignedIn(await api.createSession(), '/account');

    await page.getByRole('button', { name: 'Open Settings' }).click();

    expect((await getDeviceLog(page)).openedSettingsCount).toBe(1);
});

test('the role can be changed', async ({ page, api, openSignedIn }) => {
    const session = await api.createSession();
    await openSignedIn(session, '/account');

    await page.getByRole('button', { name: 'Role, Parent' }).click();
    await page.getByRole('radio', { name: 'Coach' }).click();

    await expect.poll(() => api.send(session, 'GET', '/account')).toMatchObject({ role: 'coach' });
});

test('a blocked player can be unblocked', async ({ page, api, openSignedIn }) => {
    const session = await api.createSession();
    const { items } = await api.send(null, 'GET', '/leaderboard?division=9U&game=game');
    await api.send(session, 'PUT', `/blocks/${items[0].playerId}`);
    await openSignedIn(session, '/blocked-players');

    await page.getByRole('button', { name: `Unblock ${items[0].displayName}` }).click();

    await expect(page.getByRole('heading', { name: 'No one is blocked' })).toBeVisible();
});

test('every policy link in About opens a page', async ({ page, context }) => {
    await page.goto('/about');

    for (const name of ['Contact us', 'Remove my child', 'Child safety', 'Privacy Policy', 'Terms of Use']) {
        const response = context.waitForEvent('response', (candidate) => candidate.request().isNavigationRequest());
        await page.getByRole('button', { name }).click();
        expect((await response).status(), name).toBe(200);
    }
});

test('an unknown link offers the leaderboards', async ({ page }) => {
    await page.goto('/no-such-screen');

    await page.getByRole('button', { name: 'Go to Leaderboards' }).click();

    await expect(page.getByTestId('home-run-row').first()).toBeVisible();
});
