import NetInfo from '@react-native-community/netinfo';
import * as ExpoHaptics from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';

import { connectivity } from '../connectivity';
import { haptics } from '../haptics';
import { secureStore } from '../stores';
import { system } from '../system';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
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

test('reports only a return to the foreground', () => {
    const listener = jest.fn();
    const addEventListener = jest.spyOn(AppState, 'addEventListener');
    system.subscribeToForeground(listener);
    ['inactive', 'background', 'active'].forEach(addEventListener.mock.lastCall[1]);
    expect(listener).toHaveBeenCalledTimes(1);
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
