import { expect } from '../support/fixtures';
import { failRequests, stallRequests } from '../support/network';
import { CURRENT_YEAR, fillPlayerForm } from '../support/players';
import { scene } from './scene';

scene('my-players-signed-out', async ({ page }) => {
    await page.goto('/my-players');
    await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

scene('my-players-loading', async ({ page, api, openSignedIn }) => {
    await stallRequests(page, '/players');
    await openSignedIn(await api.createSession(), '/my-players');
    await expect(page.getByRole('progressbar')).toBeVisible();
});

scene('my-players-error', async ({ page, api, openSignedIn }) => {
    await failRequests(page, '/players');
    await openSignedIn(await api.createSession(), '/my-players');
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

scene('my-players-offline', async ({ page, context, api, openSignedIn, capture }) => {
    const session = await api.createSession();
    const sam = await api.createPlayer(session);
    await api.createPlayer(session, {
        firstName: 'Maximiliana',
        lastName: 'de la Cruz-Wolfeschlegel',
        birthYear: CURRENT_YEAR - 9,
        homeState: 'DC',
    });
    await api.createApprovedHomeRun(session, { playerId: sam.id, distanceFt: 304 });
    await api.submitHomeRun(session, { playerId: sam.id });
    await openSignedIn(session, '/my-players');
    await expect(page.getByRole('heading', { name: 'Sam Rivera' })).toBeVisible();
    await capture('my-players');

    await page.getByRole('button', { name: 'Edit Sam' }).click();
    await page.getByLabel('First name').fill('Samuel');
    await capture('player-edit');

    await page.getByRole('button', { name: 'Delete player' }).click();
    await capture('player-delete-confirmation');

    await page.getByRole('button', { name: 'Cancel' }).click();
    await page.getByRole('button', { name: 'Save changes' }).click();
    await expect(page.getByText('New name in review.')).toBeVisible();
    await context.setOffline(true);
});

scene('player-add-division', async ({ page, api, openSignedIn, capture }) => {
    await openSignedIn(await api.createSession(), '/my-players');
    await expect(page.getByRole('heading', { name: 'Add your first player.' })).toBeVisible();
    await capture('my-players-empty');

    await page.getByRole('button', { name: 'Add player' }).click();
    await capture('player-add');

    await page.getByRole('button', { name: 'Save player' }).click();
    await capture('player-add-errors');

    await page.getByRole('button', { name: 'Home state' }).click();
    await capture('player-add-state');

    await page.getByRole('button', { name: 'Close' }).click();
    await fillPlayerForm(page);
    await page.getByRole('button', { name: 'Division: 12U' }).click();
});
