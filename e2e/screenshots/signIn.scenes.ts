import { expect } from '../support/fixtures';
import { enterWrongCode, requestCode, signInWithCode } from '../support/signIn';
import { createPhone } from '../support/testData';
import { scene } from './scene';

scene('sign-in-phone-invalid', async ({ page, capture }) => {
    await page.goto('/sign-in');
    await expect(page.getByLabel('Mobile number')).toBeVisible();
    await capture('sign-in-phone');

    await page.getByLabel('Mobile number').fill('555 0123');
    await page.getByRole('button', { name: 'Text me a code' }).click();
    await expect(page.getByRole('alert')).toBeVisible();
});

scene('sign-in-code-cooldown', async ({ page, api, capture }) => {
    const phone = createPhone();
    await page.goto('/sign-in');
    await requestCode(page, phone);
    await page.getByLabel('6-digit code').fill('481');
    await capture('sign-in-code');

    const code = await api.getSignInCode(phone);
    await enterWrongCode(page, code);
    await capture('sign-in-code-wrong');

    for (let attempt = 2; attempt <= 5; attempt++) await enterWrongCode(page, code);
    await expect(page.getByText('Too many wrong codes.')).toBeVisible();
});

scene('sign-in-role', async ({ page, api }) => {
    await page.goto('/sign-in');
    await signInWithCode(page, api, createPhone());
    await page.getByRole('radio', { name: 'Parent' }).click();
    await page.getByRole('checkbox', { name: 'I am 18 or older' }).click();
});
