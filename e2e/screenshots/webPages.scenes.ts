import type { HomeRunSummary, WitnessRequest } from '../../src/state/api/api.generated';
import type { TestApi } from '../support/api';
import { API_URL } from '../support/environment';
import { expect } from '../support/fixtures';
import { createPhone } from '../support/testData';
import { scene } from './scene';

async function createWitnessLink(api: TestApi) {
    const session = await api.createSession();
    const player = await api.createPlayer(session);
    const submission = await api.submitHomeRun(session, { playerId: player.id });
    const { url } = await api.send<WitnessRequest>(session, 'POST', `/homeruns/${submission.id}/witness-requests`, {
        data: { phone: createPhone() },
    });
    return { submission, url };
}

scene('web-witness-used', async ({ page, api, capture }) => {
    const { url } = await createWitnessLink(api);
    await page.goto(url);
    await capture('web-witness');

    await page.getByRole('button', { name: 'Confirm' }).click();
    await expect(page.getByRole('heading', { name: 'Thank you!' })).toBeVisible();
    await capture('web-witness-confirmed');

    await page.goto(url);
    await expect(page.getByRole('heading', { name: 'This link was already used' })).toBeVisible();
});

scene('web-witness-expired', async ({ page, api }) => {
    const { submission, url } = await createWitnessLink(api);
    await api.rejectHomeRun(submission, 'The photo does not show a home run.');
    await page.goto(url);
    await expect(page.getByRole('heading', { name: 'This link has expired' })).toBeVisible();
});

scene('web-share', async ({ page, api }) => {
    const { items } = await api.send<{ items: HomeRunSummary[] }>(null, 'GET', '/leaderboard');
    await page.goto(`${API_URL}/h/${items.find(({ verified }) => verified)?.id}`);
    await expect(page.getByRole('link', { name: 'Open in the Big Fly app' })).toBeVisible();
});

scene('web-share-unavailable', async ({ page, api, capture }) => {
    const session = await api.createSession();
    const player = await api.createPlayer(session, { firstName: 'Maximiliano Bartholomew-Alexander', lastName: 'de la Cruz' });
    const { id } = await api.createApprovedHomeRun(session, { playerId: player.id, distanceFt: 188, gameType: 'practice' });
    await page.goto(`${API_URL}/h/${id}`);
    await capture('web-share-long-name');

    await api.send(session, 'DELETE', `/homeruns/${id}`);
    await page.reload();
    await expect(page.getByRole('heading', { name: 'This home run isn’t available' })).toBeVisible();
});

scene('web-removal-sent', async ({ page, capture }) => {
    await page.goto(`${API_URL}/removal-request`);
    await capture('web-removal');

    await page.getByLabel('What should we remove?').fill('Sam R., 12U, Texas. I am his mother.');
    await page.getByLabel('Your email or phone number').fill('dana');
    await page.getByRole('button', { name: 'Send request' }).click();
    await expect(page.getByText('Enter an email address')).toBeVisible();
    await capture('web-removal-invalid');

    await page.getByLabel('Your email or phone number').fill('dana@example.com');
    await page.getByRole('button', { name: 'Send request' }).click();
    await expect(page.getByRole('heading', { name: 'We have your request' })).toBeVisible();
});

scene('web-deletion-done', async ({ page, api, capture }) => {
    const phone = createPhone();
    await api.createSession(phone);
    await page.goto(`${API_URL}/delete-account`);
    await capture('web-deletion');

    await page.getByLabel('Phone number').fill(phone);
    await page.getByRole('button', { name: 'Text me a code' }).click();
    await page.getByLabel('Code').fill(await api.getSignInCode(phone));
    await capture('web-deletion-code');

    await page.getByRole('button', { name: 'Delete my account' }).click();
    await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
});

scene('web-home', ({ page }) => page.goto(API_URL));

for (const name of ['terms', 'privacy', 'child-safety', 'contact', 'not-found']) {
    scene(`web-${name}`, ({ page }) => page.goto(`${API_URL}/${name}`));
}
