import { expect, test } from './support/fixtures';
import { disconnectApi } from './support/network';
import { completeRegistration, enterWrongCode, requestCode, signInWithCode } from './support/signIn';
import { createPhone } from './support/testData';

const MAX_FAILURE_COUNT = 5;

test('acceptance check 1: a guest sees leaderboard rows, and Submit asks for sign-in', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByTestId('home-run-row').first()).toBeVisible();
    await expect(page.getByRole('button', { name: 'Sign in' })).toHaveCount(0);

    await page.getByRole('tab', { name: 'Submit' }).click();
    await page.getByRole('button', { name: 'Sign in' }).click();

    await expect(page.getByLabel('Mobile number')).toBeVisible();
});

test('acceptance check 2: a new number leads to the role screen, then to an empty My Players', async ({ page, api }) => {
    await page.goto('/submit');
    await page.getByRole('button', { name: 'Sign in' }).click();
    await signInWithCode(page, api, createPhone());

    await expect(page.getByRole('radiogroup', { name: 'Your role' })).toBeVisible();
    await completeRegistration(page);

    await expect(page).toHaveURL('/my-players');
    await expect(page.getByRole('heading', { name: 'Add your first player.' })).toBeVisible();
});

test('an existing account returns to the tab that opened sign-in', async ({ page, api }) => {
    const { account } = await api.createSession();
    await page.goto('/account');
    await page.getByRole('button', { name: 'Sign in' }).click();

    await signInWithCode(page, api, account.phone);

    await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
});

test('a new account returns to the report that opened sign-in', async ({ page, api }) => {
    await page.goto('/');
    await page.getByTestId('home-run-row').first().click();
    await page.getByRole('button', { name: 'Report this home run' }).click();

    await signInWithCode(page, api, createPhone());
    await completeRegistration(page);

    await expect(page.getByRole('button', { name: 'Send report' })).toBeVisible();
});

test('a number typed with punctuation receives the code', async ({ page, api }) => {
    const phone = createPhone();
    await page.goto('/sign-in');

    await requestCode(page, ` (${phone.slice(2, 5)}) ${phone.slice(5, 8)}.${phone.slice(8)}`);

    expect(await api.getSignInCode(phone)).toHaveLength(6);
});

test('an unreachable server shows an inline retry message', async ({ page }) => {
    await page.goto('/sign-in');
    await disconnectApi(page);
    await page.getByLabel('Mobile number').fill(createPhone());

    await page.getByRole('button', { name: 'Text me a code' }).click();

    await expect(page.getByRole('alert')).toContainText('Check your connection and try again.');
});

test('a wrong code shows an inline error', async ({ page, api }) => {
    const phone = createPhone();
    await page.goto('/sign-in');
    await requestCode(page, phone);

    await enterWrongCode(page, await api.getSignInCode(phone));

    await expect(page.getByRole('alert')).toContainText("That code isn't right.");
});

test('five wrong codes start a cooldown, after which a new code is offered', async ({ page, api }) => {
    const phone = createPhone();
    await page.clock.install();
    await page.goto('/sign-in');
    await requestCode(page, phone);
    const code = await api.getSignInCode(phone);

    for (let attempt = 0; attempt < MAX_FAILURE_COUNT; attempt++) await enterWrongCode(page, code);
    await expect(page.getByRole('button', { name: 'Send a new code in' })).toBeDisabled();

    await page.clock.fastForward(60_000);
    await expect(page.getByRole('button', { name: 'Send a new code', exact: true })).toBeEnabled();
});

test('a resent code signs in', async ({ page, api }) => {
    const phone = createPhone();
    await page.clock.install();
    await page.goto('/sign-in');
    await requestCode(page, phone);
    await page.clock.fastForward(30_000);

    await page.getByRole('button', { name: 'Send a new code' }).click();
    await expect(page.getByText('We sent a new code.')).toBeVisible();
    await page.getByLabel('6-digit code').fill(await api.getSignInCode(phone));

    await expect(page.getByRole('radiogroup', { name: 'Your role' })).toBeVisible();
});

test('registration requires the age confirmation', async ({ page, api }) => {
    await page.goto('/sign-in');
    await signInWithCode(page, api, createPhone());
    await page.getByRole('radio', { name: 'Coach' }).click();
    await page.getByRole('checkbox', { name: 'I accept the Terms' }).click();

    await page.getByRole('button', { name: 'Create account' }).click();

    await expect(page.getByRole('alert')).toContainText('Accounts are only for adults.');
});

test('registration resumes after a restart without a new code', async ({ page, api }) => {
    await page.goto('/sign-in');
    await signInWithCode(page, api, createPhone());
    await expect(page.getByRole('radiogroup', { name: 'Your role' })).toBeVisible();

    await page.goto('/account');
    await page.getByRole('button', { name: 'Sign in' }).click();
    await completeRegistration(page);

    await expect(page.getByRole('heading', { name: 'Add your first player.' })).toBeVisible();
});
