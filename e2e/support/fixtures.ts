import { test as base, expect, type Page } from '@playwright/test';

import { type Session, TestApi } from './api';

export interface Fixtures {
    api: TestApi;
    /** Stores `session` on the device and opens `path`. A later reload keeps whatever the app has stored since. */
    openSignedIn: (session: Session, path?: string, options?: { keepCardReveals?: boolean }) => Promise<void>;
}

async function storeSession(page: Page, session: Session) {
    // An empty page on the app's origin gives access to its storage without starting the app.
    await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), { times: 1 });
    await page.goto('/blank');
    await page.evaluate(({ token, account }) => {
        localStorage.setItem('secure:sessionToken', token);
        localStorage.setItem('account', JSON.stringify({ version: 1, value: account }));
        localStorage.removeItem('players');
    }, session);
}

export const test = base.extend<Fixtures>({
    api: ({ request }, use) => use(new TestApi(request)),

    openSignedIn: ({ page, api }, use) =>
        use(async (session, path = '/', { keepCardReveals = false } = {}) => {
            if (!keepCardReveals) await api.dismissCardReveals(session);
            await storeSession(page, session);
            await page.goto(path);
        }),

    page: async ({ page }, use) => {
        const uncaughtErrors: string[] = [];
        page.on('pageerror', (error) => uncaughtErrors.push(error.message));
        await use(page);
        expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
    },
});

export { expect };
