import type { Page } from '@playwright/test';

export const CURRENT_YEAR = new Date().getFullYear();

/** Fills every required field of the Add Player form for a 12U player from Texas. */
export async function fillPlayerForm(page: Page, { firstName = 'Sam', lastName = 'Rivera' } = {}) {
    await page.getByLabel('First name').fill(firstName);
    await page.getByLabel('Last name').fill(lastName);
    await page.getByLabel('Birth year', { exact: true }).fill(String(CURRENT_YEAR - 12));
    await page.getByRole('radio', { name: 'Jan 1 to May 1' }).click();
    await page.getByRole('button', { name: 'Home state' }).click();
    await page.getByLabel('Search states').fill('tx');
    await page.getByRole('radio', { name: 'Texas' }).click();
    await page.getByRole('checkbox', { name: 'parent or guardian' }).click();
}
