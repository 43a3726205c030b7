import type { Page } from '@playwright/test';

import { createPublicPlayer, getRows } from './support/browse';
import { expect, test } from './support/fixtures';
import { disconnectApi, failRequests } from './support/network';
import { signInWithCode } from './support/signIn';

async function blockFromProfile(page: Page) {
    await page.getByRole('button', { name: 'Report this profile' }).click();
    await page.getByRole('button', { name: /^Block / }).click();
    await expect(page.getByRole('heading', { name: 'You blocked this player' })).toBeVisible();
}

test('a report sends the reason and the note', async ({ page, api, openSignedIn }) => {
    const { homeRun } = await createPublicPlayer(api);
    await openSignedIn(await api.createSession(), `/home-runs/${homeRun.id}`);
    await page.getByRole('button', { name: 'Report this home run' }).click();
    await page.getByRole('radio', { name: 'Wrong distance' }).click();
    await page.getByLabel('Note (optional)').fill('The fence is 200 ft.');
    const request = page.waitForRequest('**/reports');

    await page.getByRole('button', { name: 'Send report' }).click();

    await expect(page.getByRole('heading', { name: 'Report sent' })).toBeVisible();
    expect((await request).postDataJSON()).toEqual({
        targetType: 'homeRun',
        targetId: homeRun.id,
        reason: 'wrong distance',
        note: 'The fence is 200 ft.',
    });
});

test('a report needs a reason', async ({ page, api, openSignedIn }) => {
    const { homeRun } = await createPublicPlayer(api);
    await openSignedIn(await api.createSession(), `/home-runs/${homeRun.id}`);
    await page.getByRole('button', { name: 'Report this photo' }).click();

    await page.getByRole('button', { name: 'Send report' }).click();

    await expect(page.getByRole('alert')).toContainText('Choose a reason.');
});

test('a failed report keeps the note', async ({ page, api, openSignedIn }) => {
    const { homeRun } = await createPublicPlayer(api);
    await openSignedIn(await api.createSession(), `/home-runs/${homeRun.id}`);
    await failRequests(page, '/reports');
    await page.getByRole('button', { name: 'Report this home run' }).click();
    await page.getByRole('radio', { name: 'Something else' }).click();
    await page.getByLabel('Note (optional)').fill('Posted twice.');

    await page.getByRole('button', { name: 'Send report' }).click();

    await expect(page.getByRole('alert')).toBeVisible();
    await expect(page.getByLabel('Note (optional)')).toHaveValue('Posted twice.');
});

test('a guest who reports signs in and returns to the report', async ({ page, api }) => {
    const { homeRun } = await createPublicPlayer(api);
    const { account } = await api.createSession();
    await page.goto(`/home-runs/${homeRun.id}`);

    await page.getByRole('button', { name: 'Report this photo' }).click();
    await signInWithCode(page, api, account.phone);

    await expect(page.getByRole('heading', { name: 'Report this photo' })).toBeVisible();
});

test('a blocked player leaves the leaderboard, also offline after a cold start', async ({ page, api, openSignedIn }) => {
    const { player } = await createPublicPlayer(api, { divisionOverride: '14U' }, { distanceFt: 448 });
    await openSignedIn(await api.createSession(), '/');
    await page.getByRole('radio', { name: '14U' }).click();
    await expect(page.getByRole('button', { name: player.displayName })).toBeVisible();
    await page.goto(`/players/${player.id}`);
    await blockFromProfile(page);

    await disconnectApi(page);
    await page.goto('/');

    await expect(getRows(page).first()).toBeVisible();
    await expect(page.getByText(player.displayName)).toHaveCount(0);
});

test("a block made on another device hides the player in a ballpark's list", async ({ page, api, openSignedIn }) => {
    const ballpark = await api.findBallpark('vermont');
    const blocked = await createPublicPlayer(api, {}, { ballpark, gameType: 'practice', distanceFt: 447 });
    const other = await createPublicPlayer(api, {}, { ballpark, gameType: 'practice', distanceFt: 447 });
    const session = await api.createSession();
    await api.send(session, 'PUT', `/blocks/${blocked.player.id}`);

    await openSignedIn(session, `/ballparks/${ballpark.id}`);

    await expect(page.getByRole('button', { name: other.player.displayName })).toBeVisible();
    await expect(page.getByRole('button', { name: blocked.player.displayName })).toHaveCount(0);
});

test("Unblock brings back a blocked player's home run", async ({ page, api, openSignedIn }) => {
    const { player, homeRun } = await createPublicPlayer(api);
    const session = await api.createSession();
    await api.send(session, 'PUT', `/blocks/${player.id}`);
    await openSignedIn(session, `/home-runs/${homeRun.id}`);

    await page.getByRole('button', { name: 'Unblock' }).click();

    await expect(page.getByRole('button', { name: player.displayName })).toBeVisible();
});
