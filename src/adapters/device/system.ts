import { randomUUID } from 'expo-crypto';
import { AppState, Linking } from 'react-native';

import type { System } from '../types';

export const system: System = {
    subscribeToForeground(listener) {
        const subscription = AppState.addEventListener('change', (state) => {
            if (state === 'active') listener();
        });
        return () => subscription.remove();
    },
    openSettings: () => Linking.openSettings(),
    createId: () => randomUUID(),
};
