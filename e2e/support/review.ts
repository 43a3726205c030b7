import { expect, type Locator, type Page } from '@playwright/test';

import type { ReportInput } from '../../src/state/api/api.generated';
import type { TestApi } from './api';

/** Scrolls a virtualized list down until `locator` is rendered. */
async function scrollUntilVisible(page: Page, locator: Locator): Promise<void> {
    await page.mouse.move(160, 300);
    await expect(async () => {
        if (!(await locator.isVisible())) await page.mouse.wheel(0, 600);
        await expect(locator).toBeVisible({ timeout: 200 });
    }).toPass({ intervals: [0], timeout: 60_000 });
}

/** Starts on the Review tab and opens the oldest pending home run of the player whose name starts with `name`. */
export async function openReviewItem(page: Page, name: string): Promise<void> {
    await page.getByRole('button', { name: 'Show the whole queue' }).click();
    const row = page.getByRole('button', { name }).first();
    await scrollUntilVisible(page, row);
    await row.click();
    await expect(page.getByTestId('review-item')).toContainText(name);
}

/** Starts on the Review tab and returns the first card of the reports queue that contains `text`. */
export async function findReportCase(page: Page, text: string): Promise<Locator> {
    await page.getByRole('radio', { name: 'Reports' }).click();
    const card = page.getByTestId('report-case').filter({ hasText: text }).first();
    await scrollUntilVisible(page, card);
    return card;
}

/** Reports a target from a new account. */
export async function sendReport(api: TestApi, report: ReportInput): Promise<void> {
    await api.send(await api.createSession(), 'POST', '/reports', { data: report });
}
