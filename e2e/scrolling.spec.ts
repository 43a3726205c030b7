import type { Page } from '@playwright/test';

import { PAGE_SIZE } from '../src/domain';
import { createPublicPlayer, getRows } from './support/browse';
import { expect, test } from './support/fixtures';
import { openReviewItem } from './support/review';
import { createUniqueName } from './support/testData';

const SMALL_VIEWPORT = { width: 320, height: 568 };

async function scrollDownUntil(page: Page, assertCondition: () => Promise<void>) {
    await page.mouse.move(160, 400);
    await expect(async () => {
        await page.mouse.wheel(0, 500);
        await assertCondition();
    }).toPass({ intervals: [0], timeout: 60_000 });
}

test('on a small phone, Approve appears only after the photos have been on screen', async ({ page, api, openSignedIn }) => {
    const owner = await api.createSession();
    const player = await api.createPlayer(owner, { firstName: createUniqueName() });
    await api.submitHomeRun(owner, { playerId: player.id });
    await page.setViewportSize(SMALL_VIEWPORT);
    await openSignedIn(await api.createReviewerSession(), '/review');
    await openReviewItem(page, player.firstName);
    await expect(page.getByRole('button', { name: 'Approve' })).toBeHidden();

    await page.getByRole('button', { name: 'See photos' }).click();

    await expect(page.getByRole('button', { name: 'Open photo 1' })).toBeInViewport({ ratio: 0.9 });
    await expect(page.getByRole('button', { name: 'Approve' })).toBeEnabled();
});

test('a home run keeps its back button on screen while scrolled', async ({ page, api }) => {
    const { homeRun } = await createPublicPlayer(api);
    await page.setViewportSize(SMALL_VIEWPORT);
    await page.goto(`/home-runs/${homeRun.id}`);

    await page.getByRole('button', { name: 'Open photo' }).scrollIntoViewIfNeeded();

    await expect(page.getByRole('button', { name: 'Back' })).toBeInViewport();
});

test('a profile loads the home runs beyond its first page', async ({ page, api }) => {
    test.slow();
    const { session, player } = await createPublicPlayer(api, {}, { distanceFt: 123, gameType: 'practice' });
    const ballpark = await api.findBallpark();
    for (let index = 0; index < PAGE_SIZE; index++) {
        await api.createApprovedHomeRun(session, { playerId: player.id, ballpark, distanceFt: 130 + index, gameType: 'practice' });
    }
    await page.goto(`/players/${player.id}`);
    await expect(page.getByRole('heading', { name: player.displayName })).toBeVisible();

    await scrollDownUntil(page, () => expect(getRows(page).filter({ hasText: '123' })).toBeVisible({ timeout: 200 }));
});

test('My Submissions keeps its scroll offset after a visit to a home run', async ({ page, api, openSignedIn }) => {
    const { session, player } = await createPublicPlayer(api, {}, { distanceFt: 123, gameType: 'practice' });
    for (let index = 0; index < 5; index++) {
        await api.createApprovedHomeRun(session, { playerId: player.id, distanceFt: 130 + index, gameType: 'practice' });
    }
    await page.setViewportSize(SMALL_VIEWPORT);
    await openSignedIn(session, '/submissions');
    const oldestCard = page.getByRole('button', { name: 'Approved: 123 feet' });
    await scrollDownUntil(page, () => expect(oldestCard).toBeInViewport({ timeout: 200 }));

    await oldestCard.click();
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(oldestCard).toBeInViewport();
});
