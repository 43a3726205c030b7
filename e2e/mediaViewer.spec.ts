import type { Page } from '@playwright/test';

import type { TestApi } from './support/api';
import { expect, test } from './support/fixtures';
import { signInWithCode } from './support/signIn';

async function createHomeRunWithTwoPhotos(api: TestApi) {
    const owner = await api.createSession();
    const player = await api.createPlayer(owner);
    const mediaIds = [await api.uploadPhoto(owner), await api.uploadPhoto(owner)];
    const homeRun = await api.createApprovedHomeRun(owner, { playerId: player.id, mediaIds });
    return { owner, player, homeRun, mediaIds };
}

function getViewer(page: Page) {
    return page.getByRole('dialog', { name: 'Photos and video' });
}

/** Completes the open report sheet and resolves to the id of its target. */
async function completeReport(page: Page) {
    await page.getByRole('radio', { name: 'Inappropriate' }).click();
    const request = page.waitForRequest('**/reports');
    await page.getByRole('button', { name: 'Send report' }).click();
    await expect(page.getByRole('heading', { name: 'Report sent' })).toBeVisible();
    return (await request).postDataJSON().targetId;
}

test('after a swipe, the carousel reports the photo that is visible', async ({ page, api, openSignedIn }) => {
    const { homeRun, mediaIds } = await createHomeRunWithTwoPhotos(api);
    await openSignedIn(await api.createSession(), `/home-runs/${homeRun.id}`);
    await page.getByRole('button', { name: 'Open photo 1 of 2' }).hover();

    await page.mouse.wheel(400, 0);
    await expect(page.getByRole('button', { name: 'Open photo 1 of 2' })).not.toBeInViewport({ ratio: 0.01 });
    await page.getByRole('button', { name: 'Report this photo' }).click();

    expect(await completeReport(page)).toBe(mediaIds[1]);
});

test('the viewer reports the photo that is visible', async ({ page, api, openSignedIn }) => {
    const { homeRun, mediaIds } = await createHomeRunWithTwoPhotos(api);
    await openSignedIn(await api.createSession(), `/home-runs/${homeRun.id}`);
    await page.getByRole('button', { name: 'Open photo 1 of 2' }).click();

    await getViewer(page).getByRole('button', { name: 'Next' }).click();
    await getViewer(page).getByRole('button', { name: 'Report this photo' }).click();

    expect(await completeReport(page)).toBe(mediaIds[1]);
});

test('a guest who reports a highlight signs in and returns to the report', async ({ page, api }) => {
    const { player, mediaIds } = await createHomeRunWithTwoPhotos(api);
    const { account } = await api.createSession();
    await page.goto(`/players/${player.id}`);
    await page
        .getByRole('button', { name: /^Open photo/ })
        .first()
        .click();

    await getViewer(page).getByRole('button', { name: 'Report this photo' }).click();
    await signInWithCode(page, api, account.phone);

    expect(await completeReport(page)).toBe(mediaIds[0]);
});

test("the viewer has no report button for the account's own player", async ({ page, api, openSignedIn }) => {
    const { owner, homeRun } = await createHomeRunWithTwoPhotos(api);
    await openSignedIn(owner, `/home-runs/${homeRun.id}`);

    await page.getByRole('button', { name: 'Open photo 1 of 2' }).click();

    await expect(getViewer(page).getByRole('button', { name: 'Close' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Report this photo' })).toBeHidden();
});
