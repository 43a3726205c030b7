import { AxiosError } from 'axios';

import { ACCOUNT } from '../../testing/accountFixtures';
import { createTestAdapters } from '../../testing/createTestAdapters';
import { createTestHttpClient } from '../../testing/createTestHttpClient';
import { sendRequest } from '../api';
import { selectToken, sessionStarted } from '../session/sessionSlice';
import { createStore } from '../store';

function createSignedInStore(handler) {
    const httpClient = createTestHttpClient({ 'GET /resource': handler });
    return createStore({ adapters: createTestAdapters(), httpClient }, { session: { token: 'first', hasExpired: false } });
}

const getResource = (store) => store.dispatch(sendRequest({ url: '/resource' }));

beforeEach(() => jest.useFakeTimers());

test('sends the token as a bearer header', async () => {
    const store = createSignedInStore((request) => ({ data: request.headers.Authorization }));
    expect(await getResource(store)).toEqual({ data: 'Bearer first' });
});

test('sets a timeout, which axios does not by default', async () => {
    const store = createSignedInStore((request) => ({ data: request.timeout }));
    expect((await getResource(store)).data).toBeGreaterThan(0);
});

test.each([
    [
        'a problem document',
        () => ({ status: 429, data: { code: 'rate_limited', retryAfterS: 9 } }),
        { status: 429, code: 'rate_limited', retryAfterS: 9 },
    ],
    ["a proxy's error page", () => ({ status: 502, data: '<h1>Bad Gateway</h1>' }), { status: 502, code: 'service_unavailable' }],
    ['a timeout', () => Promise.reject(new AxiosError('timeout', AxiosError.ECONNABORTED)), { status: 0, code: 'timeout' }],
    ['a lost connection', undefined, { status: 0, code: 'network_error' }],
])('returns an API error for %s', async (_description, handler, error) => {
    expect(await getResource(createSignedInStore(handler))).toEqual({ error });
});

test.each([
    ['unauthenticated', null],
    ['code_incorrect', 'first'],
])('after a 401 with code %s the token is %s', async (code, expectedToken) => {
    const store = createSignedInStore(() => ({ status: 401, data: { code } }));
    await getResource(store);
    expect(selectToken(store.getState())).toBe(expectedToken);
});

test('a late 401 for a previous session keeps the current one', async () => {
    const store = createSignedInStore(() => ({ status: 401, data: { code: 'unauthenticated' } }));

    const request = getResource(store);
    store.dispatch(sessionStarted({ token: 'second', account: ACCOUNT }));
    await request;

    expect(selectToken(store.getState())).toBe('second');
});
