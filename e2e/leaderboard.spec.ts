import type { Division, GameType } from '../src/domain';
import { createPublicPlayer, getRowLabels, getRows, mockLeaderboard, scrollToRank, selectState } from './support/browse';
import { expect, test } from './support/fixtures';
import { disconnectApi, failRequests, stallRequests } from './support/network';

const MAX_MOUNTED_ROW_COUNT = 60;

test('acceptance check 10: 10U, Texas, Practice, Longest shows only matching rows in descending distance order', async ({
    page,
    api,
}) => {
    const createEntry = async (divisionOverride: Division, stateName: string, gameType: GameType, distanceFt: number) => {
        const ballpark = await api.findBallpark(stateName);
        return (await createPublicPlayer(api, { divisionOverride }, { ballpark, gameType, distanceFt })).player.displayName;
    };
    const shorterName = await createEntry('10U', 'texas', 'practice', 301);
    const longerName = await createEntry('10U', 'texas', 'practice', 302);
    const excludedNames = [
        await createEntry('11U', 'texas', 'practice', 303),
        await createEntry('10U', 'oregon', 'practice', 303),
        await createEntry('10U', 'texas', 'game', 303),
    ];

    await page.goto('/');
    await page.getByRole('radio', { name: '10U' }).click();
    await selectState(page, 'Texas');
    await page.getByRole('radio', { name: 'Practice' }).click();
    await expect(page.getByRole('radio', { name: 'Longest' })).toBeChecked();
    await expect(page.getByText(shorterName)).toBeVisible();
    await expect(page.getByText(longerName)).toBeVisible();

    const labels = await getRowLabels(page);
    const distances = labels.map((label) => Number(/(\d+) feet/.exec(label)?.[1]));
    expect(distances).toEqual([...distances].sort((left, right) => right - left));
    expect(labels.filter((label) => !label.includes(', Texas, on '))).toEqual([]);
    expect(excludedNames.filter((name) => labels.join().includes(name))).toEqual([]);
});

test('a row reads as one sentence', async ({ page }) => {
    await mockLeaderboard(page, 3);

    await page.goto('/');

    await expect(getRows(page).nth(1)).toHaveAccessibleName(
        /^Rank 2, Sam R\., 350 feet, verified, at Riverside Ballfields, Texas, on Jun 6/
    );
});

test('scrolling loads the second page of the real leaderboard', async ({ page }) => {
    await page.goto('/');

    const row = await scrollToRank(page, 60, 500);

    await expect(row).toHaveCount(1);
});

test('scrolling through 2,000 rows keeps a bounded number mounted', async ({ page }) => {
    await mockLeaderboard(page, 2000);
    const mountedRowCounts: number[] = [];
    await page.goto('/');

    await scrollToRank(page, 2000, 3000, async () => {
        mountedRowCounts.push(await page.getByTestId('home-run-row').count());
    });

    test.info().annotations.push({ type: 'peak mounted rows', description: String(Math.max(...mountedRowCounts)) });
    expect(Math.max(...mountedRowCounts)).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test('going back from a home run keeps the filters and the scroll position', async ({ page }) => {
    await page.goto('/');
    await page.getByRole('radio', { name: 'Recent' }).click();
    await getRows(page).first().hover();
    await page.mouse.wheel(0, 1500);
    await expect.poll(() => page.getByTestId('leaderboard').evaluate((list) => list.scrollTop)).toBe(1500);
    const label = await page.evaluate(() => document.elementFromPoint(200, 450)?.closest('[role=button]')?.ariaLabel ?? '');
    const row = page.getByRole('button', { name: label, exact: true });
    const expectedBox = await row.boundingBox();

    await row.click();
    await expect(page.getByRole('button', { name: 'Share this home run' })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(page.getByRole('radio', { name: 'Recent' })).toBeChecked();
    await expect.poll(() => row.boundingBox()).toEqual(expectedBox);
});

test('the number of mounted rows is still bounded after going back', async ({ page }) => {
    await mockLeaderboard(page, 2000);
    await page.goto('/');
    const row = await scrollToRank(page, 120, 500);
    await row.scrollIntoViewIfNeeded();
    await expect(row).toBeInViewport();
    await row.click();

    await page.getByRole('button', { name: 'Back' }).click();

    await expect(row).toBeInViewport();
    await expect.poll(() => getRows(page).count()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test('a cold start without a connection shows the last leaderboard viewed, with its time', async ({ page }) => {
    await page.goto('/');
    await page.getByRole('radio', { name: '11U' }).click();
    await expect(getRows(page).first()).toBeVisible();
    const [expectedLabel] = await getRowLabels(page);
    await disconnectApi(page);

    await page.reload();

    await expect(page.getByText(/You're offline\. Showing results from \d{1,2}:\d\d [AP]M\./)).toBeVisible();
    await expect(page.getByRole('radio', { name: '11U' })).toBeChecked();
    await expect(page.getByRole('button', { name: expectedLabel })).toBeVisible();
});

test('a cold start on a connection that does not answer shows the saved leaderboard', async ({ page }) => {
    await page.goto('/');
    await expect(getRows(page).first()).toBeVisible();
    await stallRequests(page, '/leaderboard');

    await page.reload();

    await expect(page.getByText(/Weak signal\. Showing results from/)).toBeVisible();
    await expect(getRows(page).first()).toBeVisible();
});

test('offline, a leaderboard that was not saved leads back to the saved one', async ({ page }) => {
    await page.goto('/');
    await expect(getRows(page).first()).toBeVisible();
    await disconnectApi(page);
    await page.reload();

    await page.getByRole('radio', { name: '9U' }).click();
    await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
    await page.getByRole('button', { name: 'Show the saved leaderboard' }).click();

    await expect(getRows(page).first()).toBeVisible();
});

test('Retry loads the leaderboard after a server error', async ({ page }) => {
    await failRequests(page, '/leaderboard');
    await page.goto('/');
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await page.unrouteAll();

    await page.getByRole('button', { name: 'Retry' }).click();

    await expect(getRows(page).first()).toBeVisible();
});
