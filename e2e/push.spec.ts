import type { TestApi } from './support/api';
import { configureDevice, tapNotification } from './support/device';
import { expect, test } from './support/fixtures';

async function createPendingHomeRun(api: TestApi) {
    const owner = await api.createSession();
    const player = await api.createPlayer(owner);
    return { owner, player, homeRun: await api.submitHomeRun(owner, { playerId: player.id }) };
}

test('start-up registers the token when permission exists', async ({ page, api, openSignedIn }) => {
    await configureDevice(page, { notificationPermission: 'granted' });
    const response = page.waitForResponse(
        (candidate) => candidate.url().endsWith('/devices') && candidate.request().method() === 'POST'
    );

    await openSignedIn(await api.createSession());

    expect((await response).status()).toBe(204);
});

test('start-up does not ask for permission', async ({ page, api, openSignedIn }) => {
    await openSignedIn(await api.createSession(), '/my-players');
    await expect(page.getByText('Add your first player.')).toBeVisible();

    expect(await page.evaluate(() => window.deviceSettings?.notificationPermission)).toBeUndefined();
});

test('a notification that launches the app opens its home run', async ({ page, api, openSignedIn }) => {
    const { owner, homeRun } = await createPendingHomeRun(api);
    await api.approveHomeRun(homeRun);
    await configureDevice(page, { launchNotification: { homeRunId: homeRun.id, event: 'approved' } });

    await openSignedIn(owner);

    await expect(page.getByRole('heading', { name: '250 feet' })).toBeVisible();
});

test('a tap on a notification about a home run that is not public opens My Submissions', async ({ page, api, openSignedIn }) => {
    const { owner, player, homeRun } = await createPendingHomeRun(api);
    await openSignedIn(owner, '/my-players');
    await expect(page.getByText('Sam Rivera')).toBeVisible();

    await tapNotification(page, { homeRunId: homeRun.id, event: 'witnessConfirmed' });

    await expect(page).toHaveURL(`/submissions?playerId=${player.id}`);
});
