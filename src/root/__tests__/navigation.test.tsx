// Runs the real routes on the native navigators, which the browser tests do not reach.
import { router } from 'expo-router';
import { Modal } from 'react-native';

import { act, fireEvent, renderRouter, screen, waitFor } from './routerTestingLibrary';
import { createStore } from '../../state/store';
import { ACCOUNT, PLAYER } from '../../testing/accountFixtures';
import { createTestAdapters } from '../../testing/createTestAdapters';
import { createTestHttpClient } from '../../testing/createTestHttpClient';
import { AppProviders } from '../AppProviders';

// An icon whose font is not loaded updates after the test has ended.
jest.mock('expo-font', () => ({ isLoaded: () => true }));

const SIGNED_IN_STATE = { session: { token: 'token', hasExpired: false }, account: ACCOUNT, players: [PLAYER] };

async function openApp(initialUrl, preloadedState, handlers) {
    const adapters = createTestAdapters();
    const store = createStore({ adapters, httpClient: createTestHttpClient(handlers) }, preloadedState);
    const wrapper = ({ children }) => (
        <AppProviders adapters={adapters} store={store}>
            {children}
        </AppProviders>
    );
    renderRouter('./app', { initialUrl, wrapper });
    await act(() => jest.advanceTimersByTimeAsync(100));
}

async function pressButton(name) {
    const button = await screen.findByRole('button', { name });
    await act(async () => fireEvent.press(button));
}

async function enterCode(verifyResponse) {
    await openApp('/account', {}, { 'POST /auth/code': () => ({ status: 204 }), 'POST /auth/verify': () => verifyResponse });
    await pressButton('Sign in');
    fireEvent.changeText(screen.getByLabelText('Mobile number'), ACCOUNT.phone);
    await pressButton('Text me a code');
    fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123 456');
}

test.each([
    [false, 4],
    [true, 5],
])('an account with isReviewer %s has %d tabs', async (isReviewer, expectedTabCount) => {
    await openApp('/account', { ...SIGNED_IN_STATE, account: { ...ACCOUNT, isReviewer } });
    expect(screen.getAllByRole('button', { name: /^(Leaderboards|Submit|My Players|Account|Review)$/ })).toHaveLength(
        expectedTabCount
    );
});

test('a link to a protected screen leaves a guest on the leaderboards', async () => {
    await openApp('/delete-account');
    expect(screen).toHavePathname('/');
});

test('Back from a screen opened by a link reaches the leaderboards', async () => {
    await openApp('/about');
    await pressButton('Back');
    expect(screen).toHavePathname('/');
});

test('a pasted code signs in and returns to the tab that opened sign-in', async () => {
    await enterCode({ data: { token: 'token', account: ACCOUNT } });
    expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

test("a 429 starts a cooldown of the server's retry time", async () => {
    await enterCode({ status: 429, data: { code: 'too_many_attempts', retryAfterS: 42 } });
    expect(await screen.findByRole('button', { name: 'Send a new code in 0:42' })).toBeDisabled();
});

test('an expired code offers a new one at once', async () => {
    await enterCode({ status: 401, data: { code: 'code_expired' } });
    expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

test('a server error keeps the code for a retry', async () => {
    await enterCode({ status: 500, data: { code: 'internal_error' } });
    await screen.findByText(/on our side/);
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
});

test('system back navigation asks before it discards a changed form', async () => {
    await openApp(`/players/${PLAYER.id}/edit`, SIGNED_IN_STATE);
    await act(async () => fireEvent.changeText(screen.getByLabelText('First name'), 'Samuel'));

    act(() => router.back());
    expect(screen).toHavePathname(`/players/${PLAYER.id}/edit`);

    await pressButton('Discard');
    await waitFor(() => expect(screen).toHavePathname('/'));
});

test("Android's back button closes a sheet", async () => {
    await openApp('/account', SIGNED_IN_STATE);
    await pressButton('Role, Parent');
    const sheet = screen.UNSAFE_getAllByType(Modal).find((modal) => modal.props.visible);

    fireEvent(sheet, 'requestClose');

    expect(screen.queryByRole('radio', { name: 'Coach' })).toBeNull();
});
