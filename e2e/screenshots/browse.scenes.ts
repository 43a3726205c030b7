import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import type { LeaderboardPage } from '../../src/state/api/api.generated';
import type { TestApi } from '../support/api';
import { createField, createPublicPlayer, getRows, mockLeaderboard } from '../support/browse';
import { expect } from '../support/fixtures';
import { disconnectApi, failRequests, stallRequests } from '../support/network';
import { scene } from './scene';

async function findLeader(api: TestApi) {
    const [leader] = (await api.send<LeaderboardPage>(null, 'GET', '/leaderboard')).items;
    if (!leader) throw new Error('The 12U leaderboard is empty');
    return leader;
}

scene('leaderboard-offline', async ({ page, context, capture }) => {
    await page.goto('/');
    await expect(getRows(page).first()).toBeVisible();
    await capture('leaderboard');

    await page.getByRole('button', { name: /^State:/ }).click();
    await capture('leaderboard-state-picker');

    await failRequests(page, '/leaderboard');
    await context.setOffline(true);
    await expect(page.getByText("You're offline.")).toBeVisible();
    await context.setOffline(false);
    await expect(page.getByText("Couldn't refresh.")).toBeVisible();
    await capture('leaderboard-refresh-failed');

    await disconnectApi(page);
    await page.reload();
    await page.getByRole('radio', { name: '9U' }).click();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await capture('leaderboard-offline-unsaved');
    await page.getByRole('button', { name: 'Show the saved leaderboard' }).click();
});

scene('leaderboard-empty', async ({ page, capture }) => {
    await stallRequests(page, '/leaderboard');
    await page.goto('/');
    await expect(page.getByRole('progressbar')).toBeVisible();
    await capture('leaderboard-loading');

    await failRequests(page, '/leaderboard');
    await page.reload();
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await capture('leaderboard-error');

    await mockLeaderboard(page, 0);
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect(page.getByText('No home runs yet in this division.')).toBeVisible();
});

scene('home-run-viewer', async ({ page, api, capture }) => {
    await page.goto(`/home-runs/${(await findLeader(api)).id}`);
    await expect(page.getByRole('button', { name: 'Share this home run' })).toBeVisible();
    await capture('home-run');

    const preview = page.getByRole('button', { name: /^(Open photo|Play video)/ }).first();
    await preview.scrollIntoViewIfNeeded();
    await capture('home-run-media');
    await preview.click();
});

scene('home-run-unavailable', async ({ page, capture }) => {
    const id = randomUUID();
    await stallRequests(page, `/homeruns/${id}`);
    await page.goto(`/h/${id}`);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await capture('home-run-loading');

    await page.unrouteAll();
    await page.reload();
    await expect(page.getByText("This home run isn't available")).toBeVisible();
});

scene('player-blocked', async ({ page, api, openSignedIn, capture }) => {
    const { homeRun } = await createPublicPlayer(api, { firstName: 'Sam' });
    await openSignedIn(await api.createSession(), `/home-runs/${homeRun.id}`);
    await page.getByRole('button', { name: 'Report this home run' }).click();
    await page.getByRole('radio', { name: 'Wrong distance' }).click();
    await capture('report');

    await page.getByRole('button', { name: 'Send report' }).click();
    await expect(page.getByRole('heading', { name: 'Report sent' })).toBeVisible();
    await capture('report-sent');

    await page.getByRole('button', { name: /^Block / }).click();
    await expect(page.getByRole('button', { name: 'Unblock' })).toBeVisible();
});

scene('cards-locked', async ({ page, api, openSignedIn, capture }) => {
    const session = await api.createSession();
    const player = await api.createPlayer(session);
    for (const [index, distanceFt] of [233, 241, 238, 262, 248, 271, 304].entries()) {
        const date = dayjs()
            .subtract(100 - index * 15, 'day')
            .format('YYYY-MM-DD');
        await api.createApprovedHomeRun(session, { playerId: player.id, date, distanceFt });
    }
    await openSignedIn(session, `/players/${player.id}`, { keepCardReveals: true });
    await expect(page.getByRole('button', { name: 'Next card' })).toBeVisible();
    await capture('card-reveal');

    await page.getByRole('button', { name: 'Close', exact: true }).click();
    await capture('profile');
    await page.getByRole('heading', { name: 'Highlights' }).evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
    await capture('profile-highlights');

    await page.getByRole('button', { name: 'See all cards' }).click();
    await capture('cards');
    await page.getByRole('button', { name: '300 Ft Club' }).click();
    await capture('cards-flipped');
    await page.mouse.wheel(0, 1000);
    await page.getByRole('button', { name: 'Double Digits' }).click();
});

scene('profile-private', async ({ page, api, openSignedIn, capture }) => {
    const session = await api.createSession();
    const player = await api.createPlayer(session);
    await stallRequests(page, `/players/${player.id}`);
    await openSignedIn(session, `/players/${player.id}`);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await capture('profile-loading');

    await page.unrouteAll();
    await page.reload();
    await expect(page.getByText('Only you can see this.')).toBeVisible();
});

scene('long-names-ballpark', async ({ page, api, capture }) => {
    const session = await api.createSession();
    const player = await api.createPlayer(session, { firstName: 'Maximiliano-Bartholomew de la Cruz', homeState: 'DC' });
    const ballpark = await createField(api, session, 'Lieutenant Governor Memorial Youth Baseball and Softball Complex, Field 12');
    const homeRun = await api.createApprovedHomeRun(session, { playerId: player.id, ballpark });

    await page.goto(`/home-runs/${homeRun.id}`);
    await page.getByRole('button', { name: player.displayName }).scrollIntoViewIfNeeded();
    await capture('long-names-home-run');
    await page.getByRole('button', { name: player.displayName }).click();
    await expect(page.getByRole('heading', { name: player.displayName })).toBeVisible();
    await capture('long-names-profile');
    await page.goto(`/ballparks/${ballpark.id}`);
    await expect(getRows(page)).toBeVisible();
});

scene('home-run-viewer-report', async ({ page, api, openSignedIn }) => {
    await openSignedIn(await api.createSession(), `/home-runs/${(await findLeader(api)).id}`);
    await page
        .getByRole('button', { name: /^Open photo/ })
        .first()
        .click();
    await page.getByRole('dialog').getByRole('button', { name: 'Report this photo' }).click();
    await expect(page.getByRole('heading', { name: 'Report this photo' })).toBeVisible();
});

scene('profile-error', async ({ page, api, capture }) => {
    const { id, playerId } = await findLeader(api);
    await failRequests(page, `/homeruns/${id}`);
    await page.goto(`/home-runs/${id}`);
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await capture('home-run-error');

    await stallRequests(page, `/players/${playerId}`);
    await page.goto(`/players/${playerId}/cards`);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await capture('cards-loading');

    await failRequests(page, `/players/${playerId}`);
    await page.goto(`/players/${playerId}`);
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

scene('cards-offline', async ({ page, context, api, capture }) => {
    const { id, displayName } = await findLeader(api);
    await page.goto(`/home-runs/${id}`);
    await expect(page.getByRole('button', { name: displayName })).toBeVisible();
    await context.setOffline(true);
    await capture('home-run-offline');

    await context.setOffline(false);
    await page.getByRole('button', { name: displayName }).click();
    await expect(page.getByRole('button', { name: 'See all cards' })).toBeVisible();
    await context.setOffline(true);
    await capture('profile-offline');
    await page.getByRole('button', { name: 'See all cards' }).click();
});
