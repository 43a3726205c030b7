import { expect, type Page } from '@playwright/test';

import type { TestApi } from './api';

/** Starts on the phone screen and ends on the code screen. */
export async function requestCode(page: Page, phone: string) {
    await page.getByLabel('Mobile number').fill(phone);
    await page.getByRole('button', { name: 'Text me a code' }).click();
    await expect(page.getByLabel('6-digit code')).toBeVisible();
}

/** Starts on the phone screen and enters the code that the fake gateway sent. `phone` is in E.164 form. */
export async function signInWithCode(page: Page, api: TestApi, phone: string) {
    await requestCode(page, phone);
    await page.getByLabel('6-digit code').fill(await api.getSignInCode(phone));
}

export async function enterWrongCode(page: Page, correctCode: string) {
    const response = page.waitForResponse((candidate) => candidate.url().endsWith('/auth/verify') && !candidate.ok());
    await page.getByLabel('6-digit code').fill(correctCode === '000000' ? '111111' : '000000');
    await response;
    await expect(page.getByLabel('6-digit code')).toHaveValue('');
}

export async function completeRegistration(page: Page) {
    await page.getByRole('radio', { name: 'Parent' }).click();
    await page.getByRole('checkbox', { name: 'I am 18 or older' }).click();
    await page.getByRole('checkbox', { name: 'I accept the Terms' }).click();
    await page.getByRole('button', { name: 'Create account' }).click();
}
