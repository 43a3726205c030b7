import type { Page } from '@playwright/test';

import { API_URL } from '../support/environment';
import { expect } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import { findReportCase, openReviewItem, sendReport } from '../support/review';
import { createUniqueName } from '../support/testData';
import { scene } from './scene';

/** The shared database always has a queue, so the empty state needs a stubbed response. */
async function stubEmptyQueues(page: Page) {
    const json = { items: [], nextCursor: null, counts: { homeRuns: 0, nameChanges: 0, reports: 0 } };
    await page.route(`${API_URL}/review/*`, (route) => route.fulfill({ headers: { 'Access-Control-Allow-Origin': '*' }, json }));
}

scene('review-map', async ({ page, api, openSignedIn, capture }) => {
    const name = createUniqueName('Eli');
    const owner = await api.createSession();
    const player = await api.createPlayer(owner, { firstName: name, birthYear: new Date().getFullYear() - 10 });
    const mediaIds = [await api.uploadPhoto(owner), await api.uploadPhoto(owner)];
    await api.submitHomeRun(owner, { playerId: player.id, distanceFt: 312, mediaIds });
    await openSignedIn(await api.createReviewerSession(), '/review');
    await openReviewItem(page, name);
    await capture('review-item');

    await page.getByRole('button', { name: 'Remove photo 2' }).click();
    await capture('review-photo-removed');

    await page.getByRole('button', { name: 'Reject…' }).click();
    await page.getByRole('radio', { name: "Landing pin doesn't match" }).click();
    await capture('review-reject-reasons');

    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('button', { name: 'Show the whole queue' }).click();
    await capture('review-queue');

    await page.getByRole('button', { name: 'Review one at a time' }).click();
    await page.getByRole('button', { name: 'Open the map' }).click();
});

scene('review-name-changes', async ({ page, api, openSignedIn, capture }) => {
    const name = createUniqueName();
    const owner = await api.createSession();
    const player = await api.createPlayer(owner, { firstName: name });
    const mediaId = await api.uploadPhoto(owner);
    const homeRun = await api.createApprovedHomeRun(owner, { playerId: player.id, mediaIds: [mediaId] });
    for (const note of ['Another child is clearly visible.', undefined, undefined]) {
        await sendReport(api, { targetType: 'media', targetId: mediaId, reason: 'inappropriate', note });
    }
    const form = {
        link: `${API_URL}/h/${homeRun.id}`,
        description: 'This is my son. I did not agree to this.',
        contact: 'dana@example.com',
    };
    await page.request.post(`${API_URL}/removal-request`, { form, failOnStatusCode: true });
    await api.send(owner, 'PATCH', `/players/${player.id}`, { data: { firstName: 'Maximiliano' } });
    await openSignedIn(await api.createReviewerSession(), '/review');

    await findReportCase(page, 'Removal request');
    await capture('review-removal-request');

    await (await findReportCase(page, `Photo · ${name}`)).scrollIntoViewIfNeeded();
    await capture('review-reports');

    await page.getByRole('radio', { name: 'Names' }).click();
});

scene('review-empty', async ({ page, api, openSignedIn, capture }) => {
    await stallRequests(page, '/review/homeruns');
    await openSignedIn(await api.createReviewerSession(), '/review');
    await expect(page.getByRole('progressbar')).toBeVisible();
    await capture('review-loading');

    await failRequests(page, '/review/homeruns');
    await page.reload();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await capture('review-error');

    await stubEmptyQueues(page);
    await page.reload();
    await expect(page.getByText('All caught up')).toBeVisible();
});

scene('review-offline', async ({ page, context, api, openSignedIn }) => {
    await openSignedIn(await api.createReviewerSession(), '/review');
    await expect(page.getByTestId('review-item')).toBeVisible();
    await page.waitForLoadState('networkidle');
    await context.setOffline(true);
});
