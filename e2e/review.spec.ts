import type { Page } from '@playwright/test';

import { PAGE_SIZE } from '../src/domain';
import type { PlayerProfile, ReviewItem, Submission } from '../src/state/api/api.generated';
import type { TestApi } from './support/api';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { failRequests } from './support/network';
import { findReportCase, openReviewItem, sendReport } from './support/review';
import { createUniqueName } from './support/testData';

async function createPendingHomeRun(api: TestApi, photoCount = 1) {
    const name = createUniqueName();
    const owner = await api.createSession();
    const player = await api.createPlayer(owner, { firstName: name });
    const mediaIds = await Promise.all(Array.from({ length: photoCount }, () => api.uploadPhoto(owner)));
    const homeRun = await api.submitHomeRun(owner, { playerId: player.id, mediaIds });
    const getSubmission = () => api.send<Submission>(owner, 'GET', `/submissions/${homeRun.id}`);
    return { name, owner, player, mediaIds, homeRun, getSubmission };
}

async function createReportedHomeRun(api: TestApi) {
    const fixture = await createPendingHomeRun(api);
    await api.approveHomeRun(fixture.homeRun);
    await sendReport(api, { targetType: 'homeRun', targetId: fixture.homeRun.id, reason: 'wrong distance' });
    return fixture;
}

function clickButton(page: Page, name: string) {
    return page.getByRole('button', { name, exact: true }).click();
}

test('an account without the reviewer role has no Review tab', async ({ page, api, openSignedIn }) => {
    await openSignedIn(await api.createSession());
    await expect(page.getByRole('tab', { name: 'Account' })).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Review' })).toBeHidden();
});

test('one tap approves and advances without reloading the queue', async ({ page, api, openSignedIn }) => {
    const { name, getSubmission } = await createPendingHomeRun(api);
    await createPendingHomeRun(api);
    await openSignedIn(await api.createReviewerSession(), '/review');
    await openReviewItem(page, name);
    await failRequests(page, '/review/homeruns');

    await clickButton(page, 'Approve');

    await expect(page.getByTestId('review-item')).not.toContainText(name);
    expect((await getSubmission()).status).toBe('approved');
});

test('a rejection sends the preset reason followed by the note', async ({ page, api, openSignedIn }) => {
    const { name, getSubmission } = await createPendingHomeRun(api);
    await openSignedIn(await api.createReviewerSession(), '/review');
    await openReviewItem(page, name);

    await clickButton(page, 'Reject…');
    await page.getByRole('radio', { name: 'Home plate pin is off' }).click();
    await page.getByLabel('Note to the family').fill('It is on the mound.');
    await clickButton(page, 'Reject home run');

    await expect.poll(getSubmission).toMatchObject({
        status: 'rejected',
        rejectReason: "The home plate pin isn't on home plate. It is on the mound.",
    });
});

test('a rejection can suspend the account, which clears its other items from the queue', async ({ page, api, openSignedIn }) => {
    const { name, owner, player } = await createPendingHomeRun(api);
    await api.submitHomeRun(owner, { playerId: player.id });
    await openSignedIn(await api.createReviewerSession(), '/review');
    await openReviewItem(page, name);

    await clickButton(page, 'Reject…');
    await page.getByRole('radio', { name: "Media can't be public" }).click();
    await page.getByRole('checkbox', { name: 'Also suspend this account' }).click();
    await clickButton(page, 'Reject home run');
    await clickButton(page, 'Suspend');

    await expect(page.getByText('Rejected, and account suspended')).toBeVisible();
    await expect(page.getByTestId('review-item')).not.toContainText(name);
});

test('a rejection needs a reason', async ({ page, api, openSignedIn }) => {
    await createPendingHomeRun(api);
    await openSignedIn(await api.createReviewerSession(), '/review');

    await clickButton(page, 'Reject…');
    await clickButton(page, 'Reject home run');

    await expect(page.getByText('Choose a reason or write your own.')).toBeVisible();
});

test('a failed rejection keeps the note', async ({ page, api, openSignedIn }) => {
    const { name, homeRun } = await createPendingHomeRun(api);
    await openSignedIn(await api.createReviewerSession(), '/review');
    await openReviewItem(page, name);
    await failRequests(page, `/review/homeruns/${homeRun.id}/reject`);

    await clickButton(page, 'Reject…');
    await page.getByLabel('Note to the family').fill('Please add the video.');
    await clickButton(page, 'Reject home run');
    await expect(page.getByText('Something went wrong on our side.')).toBeVisible();
    await clickButton(page, 'Reject…');

    await expect(page.getByLabel('Note to the family')).toHaveValue('Please add the video.');
});

test('approves without a removed photo', async ({ page, api, openSignedIn }) => {
    const { name, mediaIds, getSubmission } = await createPendingHomeRun(api, 2);
    await openSignedIn(await api.createReviewerSession(), '/review');
    await openReviewItem(page, name);

    await clickButton(page, 'Remove photo 1');
    await clickButton(page, 'Approve');

    await expect.poll(getSubmission).toMatchObject({ status: 'approved', media: [{ id: mediaIds[1] }] });
});

test('a decision on an item that another reviewer decided is refused', async ({ page, api, openSignedIn }) => {
    const { name, homeRun, getSubmission } = await createPendingHomeRun(api);
    await createPendingHomeRun(api);
    await openSignedIn(await api.createReviewerSession(), '/review');
    await openReviewItem(page, name);
    await api.rejectHomeRun(homeRun, 'Duplicate');

    await clickButton(page, 'Approve');

    await expect(page.getByText('Not saved')).toBeVisible();
    await expect(page.getByTestId('review-item')).not.toContainText(name);
    expect((await getSubmission()).status).toBe('rejected');
});

test('an approved name change becomes public', async ({ page, api, openSignedIn }) => {
    const { owner, player, homeRun } = await createPendingHomeRun(api);
    await api.approveHomeRun(homeRun);
    const firstName = createUniqueName('Zoë');
    await api.send(owner, 'PATCH', `/players/${player.id}`, { data: { firstName } });
    await openSignedIn(await api.createReviewerSession(), '/review');

    await page.getByRole('radio', { name: 'Names' }).click();
    await clickButton(page, `Approve the name ${firstName} R.`);

    await expect
        .poll(() => api.send<PlayerProfile>(null, 'GET', `/players/${player.id}`))
        .toMatchObject({ displayName: `${firstName} R.` });
});

test('acceptance check 11: a photo reported by three accounts is hidden and queued', async ({
    page,
    request,
    api,
    openSignedIn,
}) => {
    const { name, homeRun, mediaIds } = await createPendingHomeRun(api);
    await api.approveHomeRun(homeRun);

    for (let reportCount = 0; reportCount < 3; reportCount++) {
        await openSignedIn(await api.createSession(), `/home-runs/${homeRun.id}`);
        await clickButton(page, 'Report this photo');
        await page.getByRole('radio', { name: 'Inappropriate' }).click();
        await clickButton(page, 'Send report');
        await expect(page.getByRole('heading', { name: 'Report sent' })).toBeVisible();
    }

    await openSignedIn(await api.createSession(), `/home-runs/${homeRun.id}`);
    await expect(page.getByRole('heading', { name: '250 feet' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Open photo' })).toBeHidden();
    expect((await request.get(`${API_URL}/media/${mediaIds[0]}/content`)).status()).toBe(404);

    await openSignedIn(await api.createReviewerSession(), '/review');
    await expect(await findReportCase(page, `Photo · ${name}`)).toContainText(/3 reports.*Hidden/);
});

for (const [action, expectedStatus] of [
    ['Hide', 'hidden'],
    ['Dismiss', 'approved'],
] as const) {
    test(`${action} closes a report and leaves the home run ${expectedStatus}`, async ({ page, api, openSignedIn }) => {
        const { name, getSubmission } = await createReportedHomeRun(api);
        await openSignedIn(await api.createReviewerSession(), '/review');
        const card = await findReportCase(page, name);

        await card.getByRole('button', { name: action }).click();

        await expect(card).toBeHidden();
        expect((await getSubmission()).status).toBe(expectedStatus);
    });
}

test('suspending an account asks first and hides its player', async ({ page, request, api, openSignedIn }) => {
    const { name, player } = await createReportedHomeRun(api);
    await openSignedIn(await api.createReviewerSession(), '/review');
    const card = await findReportCase(page, name);

    await card.getByRole('button', { name: 'Suspend account' }).click();
    await clickButton(page, 'Suspend');

    await expect.poll(async () => (await request.get(`${API_URL}/players/${player.id}`)).status()).toBe(404);
});

/** Serves a queue of 300 copies of a real item. Three hundred real ones would slow every other test's queue. */
async function stubLongQueue(page: Page, template: ReviewItem) {
    const headers = { 'Access-Control-Allow-Origin': '*' };
    const items = Array.from({ length: 300 }, (_, index) => ({
        ...template,
        id: `item-${index}`,
        displayName: `Player ${index + 1}.`,
        submittedAt: new Date(index * 1000).toISOString(),
    }));
    await page.route(`${API_URL}/review/homeruns/*/approve`, (route) => route.fulfill({ status: 204, headers }));
    await page.route(`${API_URL}/review/homeruns{,?*}`, (route) => {
        const start = Number(new URL(route.request().url()).searchParams.get('cursor'));
        const nextCursor = start + PAGE_SIZE < items.length ? String(start + PAGE_SIZE) : null;
        const counts = { homeRuns: items.length, nameChanges: 0, reports: 0 };
        return route.fulfill({ headers, json: { items: items.slice(start, start + PAGE_SIZE), nextCursor, counts } });
    });
}

test('a queue of 300 continues in order across pages and counts down', async ({ page, api, openSignedIn }) => {
    await createPendingHomeRun(api);
    const reviewer = await api.createReviewerSession();
    const { items } = await api.send<{ items: [ReviewItem] }>(reviewer, 'GET', '/review/homeruns');
    await stubLongQueue(page, items[0]);
    await openSignedIn(reviewer, '/review');
    await openReviewItem(page, 'Player 49.');

    for (const nextName of ['Player 50.', 'Player 51.', 'Player 52.']) {
        await clickButton(page, 'Approve');
        await expect(page.getByTestId('review-item')).toContainText(nextName);
    }

    await expect(page.getByRole('radio', { name: /^Pending\D+297$/ })).toBeVisible();
});
