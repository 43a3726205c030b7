import NetInfo from '@react-native-community/netinfo';
import * as ExpoHaptics from 'expo-haptics';
import * as KeepAwake from 'expo-keep-awake';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';

import { connectivity } from '../connectivity';
import { haptics } from '../haptics';
import { secureStore } from '../stores';
import { system } from '../system';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));

test.each([
    [true, true],
    [null, true],
    [false, false],
])('isConnected %s gives isOnline %s', (isConnected, expected) => {
    const listener = jest.fn();
    connectivity.subscribeToOnline(listener);
    NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
    expect(listener).toHaveBeenCalledWith(expected);
});

test.each([
    [['inactive', 'background', 'active'], 1],
    [['background', 'inactive', 'active', 'inactive', 'active'], 1],
    [['inactive', 'active'], 0],
])('app states %j give %i foreground events', (states, expectedCount) => {
    const listener = jest.fn();
    const addEventListener = jest.spyOn(AppState, 'addEventListener');
    system.subscribeToForeground(listener);
    states.forEach(addEventListener.mock.lastCall[1]);
    expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test.each([
    [true, 'activateKeepAwakeAsync'],
    [false, 'deactivateKeepAwake'],
])('setKeepAwake(%s) calls %s', (isEnabled, functionName) => {
    system.setKeepAwake(isEnabled);
    expect(KeepAwake[functionName]).toHaveBeenCalledTimes(1);
});

test('a missing haptic engine does not throw', () => {
    ExpoHaptics.selectionAsync.mockImplementation(() => {
        throw new Error('Haptics are unavailable');
    });
    expect(() => haptics.playEffect('selection')).not.toThrow();
});

test('keeps a secret on this device only', async () => {
    await secureStore.setItem('sessionToken', 'secret');
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'secret', {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
});

test('passes a keychain failure on', async () => {
    SecureStore.setItemAsync.mockRejectedValue(new Error('Keychain is locked'));
    await expect(secureStore.setItem('sessionToken', 'secret')).rejects.toThrow('Keychain is locked');
});
