import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Linking } from 'react-native';

import { catchFailure } from '../catchFailure';
import type { System } from '../types';

export const system: System = {
    subscribeToForeground(listener) {
        // iOS also goes from `inactive` to `active` at launch, and after a permission prompt or Control Center.
        let wasInBackground = AppState.currentState === 'background';
        const subscription = AppState.addEventListener('change', (state) => {
            if (state === 'active' && wasInBackground) listener();
            if (state !== 'inactive') wasInBackground = state === 'background';
        });
        return () => subscription.remove();
    },
    // Android rejects both calls while it has no activity, and then has no screen to keep on.
    setKeepAwake: (isEnabled) => void catchFailure(isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake),
    openSettings: () => Linking.openSettings(),
    createId: () => randomUUID(),
};
