import { createPublicPlayer } from './support/browse';
import { expect, test } from './support/fixtures';

test('acceptance check 8: a second home run on the same date earns the multi-home-run card, which flips to its requirement', async ({
    page,
    api,
}) => {
    const { session, player, homeRun } = await createPublicPlayer(api);
    const card = page.getByRole('button', { name: 'Multi-Homer Day' });
    await page.goto(`/players/${player.id}/cards`);
    await expect(card).toHaveAccessibleName('Multi-Homer Day, silver card, locked');

    await api.createApprovedHomeRun(session, { playerId: player.id, date: homeRun.date, distanceFt: 240 });
    await page.reload();
    await expect(card).toHaveAccessibleName('Multi-Homer Day, silver card, earned');
    await card.click();

    await expect(card.getByText('Hit 2 or more home runs in one day.')).toBeVisible();
});

test('a locked card flips to its progress', async ({ page, api }) => {
    const { player } = await createPublicPlayer(api);
    await page.goto(`/players/${player.id}/cards`);
    const card = page.getByRole('button', { name: 'Three Deep' });

    await card.click();

    await expect(card).toContainText('1 / 3');
    await expect(card).toContainText('2 home runs to go');
});

test('new cards are revealed in one sequence that ends in the collection', async ({ page, api, openSignedIn }) => {
    const { session, player } = await createPublicPlayer(api, {}, { distanceFt: 130 });
    await openSignedIn(session, '/', { keepCardReveals: true });
    const dialog = page.getByRole('dialog', { name: 'New card' });

    await expect(dialog).toContainText('Hit your first home run.');
    await dialog.getByRole('button', { name: 'Next card' }).click();
    await expect(dialog).toContainText('Hit a home run of 125 feet or more.');
    await dialog.getByRole('button', { name: 'See the collection' }).click();

    await expect(page.getByRole('heading', { name: `${player.firstName}'s cards` })).toBeVisible();
});

test('closing the reveal records every card as seen', async ({ page, api, openSignedIn }) => {
    const { session } = await createPublicPlayer(api);
    await openSignedIn(session, '/', { keepCardReveals: true });

    await page.getByRole('dialog', { name: 'New card' }).getByRole('button', { name: 'Close' }).click();

    await expect.poll(() => api.send(session, 'GET', '/card-reveals')).toMatchObject({ items: [] });
});

test('a card earned while the app is in the background is revealed on return', async ({ page, api, openSignedIn }) => {
    const { session, player } = await createPublicPlayer(api, {}, { distanceFt: 110 });
    const firstResponse = page.waitForResponse('**/card-reveals');
    await openSignedIn(session, '/');
    await firstResponse;
    await api.createApprovedHomeRun(session, { playerId: player.id, distanceFt: 110 });

    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

    await expect(page.getByRole('dialog', { name: 'New card' })).toContainText('Hit 2 or more home runs in one day.');
});

test('the owner sees a private profile before the first approval', async ({ page, api, openSignedIn }) => {
    const session = await api.createSession();
    const player = await api.createPlayer(session);

    await openSignedIn(session, `/players/${player.id}`);

    await expect(page.getByText('Only you can see this.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Edit player' })).toBeVisible();
});

test('a guest cannot open a profile before the first approval', async ({ page, api }) => {
    const player = await api.createPlayer(await api.createSession());

    await page.goto(`/players/${player.id}`);

    await expect(page.getByRole('heading', { name: "This profile isn't available" })).toBeVisible();
});
