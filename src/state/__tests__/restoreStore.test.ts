import { ACCOUNT, PLAYER } from '../../testing/accountFixtures';
import { createTestAdapters } from '../../testing/createTestAdapters';
import { createTestHttpClient } from '../../testing/createTestHttpClient';
import { api } from '../api';
import { selectPlayers } from '../players/playersSlice';
import { restoreStore } from '../restoreStore';
import { selectAccount } from '../session/accountSlice';
import { selectToken, sessionEnded, sessionStarted } from '../session/sessionSlice';

const TOKEN = 'secret-token';

async function startSignedIn(adapters) {
    const listPlayers = jest.fn(() => ({ data: { items: [PLAYER], nextCursor: null } }));
    const store = await restoreStore({ adapters, httpClient: createTestHttpClient({ 'GET /players': listPlayers }) });
    store.dispatch(sessionStarted({ token: TOKEN, account: ACCOUNT }));
    await store.dispatch(api.endpoints.listPlayers.initiate());
    // The store notifies subscribers of query results on the next frame.
    await jest.advanceTimersByTimeAsync(100);
    return { store, listPlayers };
}

async function restartOffline(adapters) {
    return (await restoreStore({ adapters, httpClient: createTestHttpClient() })).getState();
}

async function readAllValues(storage) {
    const keys = await storage.getAllKeys();
    return (await Promise.all(keys.map(storage.getItem))).join();
}

beforeEach(() => jest.useFakeTimers());

test('an offline cold start restores the account and its players', async () => {
    const adapters = createTestAdapters();
    await startSignedIn(adapters);

    const state = await restartOffline(adapters);

    expect([selectToken(state), selectAccount(state), selectPlayers(state)]).toEqual([TOKEN, ACCOUNT, [PLAYER]]);
});

test('the token never reaches ordinary storage', async () => {
    const adapters = createTestAdapters();
    await startSignedIn(adapters);

    expect(await readAllValues(adapters.storage)).not.toContain(TOKEN);
});

test('signing out erases the cached private data', async () => {
    const adapters = createTestAdapters();
    const { store } = await startSignedIn(adapters);
    expect(await readAllValues(adapters.storage)).toContain(PLAYER.lastName);

    store.dispatch(sessionEnded({ reason: 'signedOut' }));

    const remainingText = (await readAllValues(adapters.storage)) + JSON.stringify(store.getState());
    expect([PLAYER.lastName, ACCOUNT.phone].filter((value) => remainingText.includes(value))).toEqual([]);
});

test('a token that survived a reinstall is removed', async () => {
    const adapters = createTestAdapters();
    await startSignedIn(adapters);

    const state = await restartOffline(createTestAdapters({ secureStore: adapters.secureStore }));

    expect([selectToken(state), await adapters.secureStore.getItem('sessionToken')]).toEqual([null, null]);
});

test('cached data restored from a backup without the token is dropped', async () => {
    const adapters = createTestAdapters();
    await startSignedIn(adapters);

    const state = await restartOffline(createTestAdapters({ storage: adapters.storage }));

    expect([selectAccount(state), selectPlayers(state)]).toEqual([null, null]);
});

test('reconnecting refetches the active queries', async () => {
    const listeners = [];
    const { listPlayers } = await startSignedIn(
        createTestAdapters({ connectivity: { subscribeToOnline: (listener) => listeners.push(listener) } })
    );

    [false, true].forEach((isOnline) => listeners.forEach((listener) => listener(isOnline)));
    await jest.advanceTimersByTimeAsync(0);

    expect(listPlayers).toHaveBeenCalledTimes(2);
});

test('returning to the foreground refetches the active queries', async () => {
    const listeners = [];
    const system = { ...createTestAdapters().system, subscribeToForeground: (listener) => listeners.push(listener) };
    const { listPlayers } = await startSignedIn(createTestAdapters({ system }));

    listeners.forEach((listener) => listener());
    await jest.advanceTimersByTimeAsync(0);

    expect(listPlayers).toHaveBeenCalledTimes(2);
});
