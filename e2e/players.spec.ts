import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { disconnectApi, failRequests } from './support/network';
import { CURRENT_YEAR, fillPlayerForm } from './support/players';

test.describe('Add Player', () => {
    test.beforeEach(async ({ page, api, openSignedIn }) => {
        await openSignedIn(await api.createSession(), '/my-players');
        await page.getByRole('button', { name: 'Add player' }).click();
    });

    test('adds the player to the list with the name as typed', async ({ page }) => {
        await fillPlayerForm(page, { firstName: ' Zoë ', lastName: 'de la Cruz' });
        await page.getByRole('button', { name: 'Save player' }).click();

        await expect(page.getByRole('heading', { name: 'Zoë de la Cruz', exact: true })).toBeVisible();
        await expect(page.getByText('12U · Texas')).toBeVisible();
    });

    test('shows the division as the birth data is entered', async ({ page }) => {
        await page.getByLabel('Birth year', { exact: true }).fill(String(CURRENT_YEAR - 11));
        await page.getByRole('radio', { name: 'Jan 1 to May 1' }).click();
        await expect(page.getByRole('button', { name: 'Division: 11U' })).toBeVisible();

        await page.getByRole('radio', { name: 'After May 1' }).click();
        await expect(page.getByRole('button', { name: 'Division: 10U' })).toBeVisible();
    });

    test('saves a division override', async ({ page }) => {
        await fillPlayerForm(page);
        await page.getByRole('button', { name: 'Division: 12U' }).click();
        await page.getByRole('radio', { name: '13U' }).click();
        await page.getByRole('button', { name: 'Save player' }).click();

        await expect(page.getByText('13U · Texas')).toBeVisible();
    });

    test('lists every state again when the picker reopens after a search', async ({ page }) => {
        await fillPlayerForm(page);

        await page.getByRole('button', { name: 'Home state' }).click();

        await expect(page.getByRole('radio', { name: 'Alabama' })).toBeVisible();
    });

    test('names each missing field', async ({ page }) => {
        await page.getByRole('button', { name: 'Save player' }).click();

        await expect(page.getByRole('alert')).toContainText([
            'Enter a first name.',
            'Enter a last name.',
            'Enter a year from',
            'Choose when the birthday falls.',
            'Choose a home state.',
            'Confirm this to add the player.',
        ]);
    });

    test('keeps the typed text when the user declines to discard it', async ({ page }) => {
        await page.getByLabel('First name').fill('Sam');
        await page.getByRole('button', { name: 'Back' }).click();
        await page.getByRole('button', { name: 'Keep editing' }).click();

        await expect(page.getByLabel('First name')).toHaveValue('Sam');
    });

    test('leaves the form when the user discards the typed text', async ({ page }) => {
        await page.getByLabel('First name').fill('Sam');
        await page.getByRole('button', { name: 'Back' }).click();
        await page.getByRole('button', { name: 'Discard' }).click();

        await expect(page.getByRole('heading', { name: 'Add your first player.' })).toBeVisible();
    });

    test('creates one player, with later edits, when the first response is lost', async ({ page }) => {
        await fillPlayerForm(page);
        const dropResponse = async (route) => {
            await route.fetch();
            await route.abort();
        };
        await page.route(`${API_URL}/players`, dropResponse, { times: 1 });

        await page.getByRole('button', { name: 'Save player' }).click();
        await expect(page.getByRole('alert')).toContainText("We can't reach Big Fly.");
        await page.getByLabel('First name').fill('Samuel');
        await page.getByRole('button', { name: 'Save player' }).click();
        await expect(page).toHaveURL('/my-players');
        await page.reload();

        await expect(page.getByRole('heading', { name: 'Rivera' })).toHaveText(['Samuel Rivera']);
    });
});

test('a new public name waits for review', async ({ page, api, openSignedIn }) => {
    const session = await api.createSession();
    const player = await api.createPlayer(session);
    await api.createApprovedHomeRun(session, { playerId: player.id });
    await openSignedIn(session, '/my-players');

    await page.getByRole('button', { name: 'Edit Sam' }).click();
    await page.getByLabel('First name').fill('Samuel');
    await page.getByRole('button', { name: 'Save changes' }).click();

    await expect(page.getByRole('heading', { name: 'Samuel Rivera' })).toBeVisible();
    await expect(page.getByText('Others still see “Sam R.”')).toBeVisible();
});

test('a confirmed deletion removes the player', async ({ page, api, openSignedIn }) => {
    const session = await api.createSession();
    const player = await api.createPlayer(session);
    await openSignedIn(session, `/players/${player.id}/edit`);

    await page.getByRole('button', { name: 'Delete player' }).click();
    await page.getByRole('alertdialog', { name: 'Delete Sam?' }).getByRole('button', { name: 'Delete' }).click();

    await expect(page.getByRole('heading', { name: 'Add your first player.' })).toBeVisible();
});

test('a cold start without a connection shows the saved players', async ({ page, api, openSignedIn }) => {
    const session = await api.createSession();
    await api.createPlayer(session);
    await openSignedIn(session, '/my-players');
    await expect(page.getByRole('heading', { name: 'Sam Rivera' })).toBeVisible();

    await disconnectApi(page);
    await page.reload();

    await expect(page.getByRole('heading', { name: 'Sam Rivera' })).toBeVisible();
});

test('Retry loads the players after a server error', async ({ page, api, openSignedIn }) => {
    const session = await api.createSession();
    await api.createPlayer(session);
    await failRequests(page, '/players');
    await openSignedIn(session, '/my-players');
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();

    await page.unrouteAll();
    await page.getByRole('button', { name: 'Retry' }).click();

    await expect(page.getByRole('heading', { name: 'Sam Rivera' })).toBeVisible();
});
