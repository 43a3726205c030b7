import type { Page } from '@playwright/test';

import { API_URL } from './environment';

function matchApiPath(path: string) {
    return (url: URL) => url.origin === API_URL && url.pathname === path;
}

/** Leaves every request to the API path `path` unanswered, which holds a screen in its loading state. */
export async function stallRequests(page: Page, path: string) {
    await page.route(matchApiPath(path), () => undefined);
}

/** Answers every request to the API path `path` with a 500, until `page.unrouteAll()`. */
export async function failRequests(page: Page, path: string) {
    await page.route(matchApiPath(path), (route) =>
        route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' }, json: { code: 'internal_error' } })
    );
}

/** Makes the API unreachable while the preview itself still loads, until `page.unrouteAll()`. */
export async function disconnectApi(page: Page) {
    await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
}
