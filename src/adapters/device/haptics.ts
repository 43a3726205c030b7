import * as ExpoHaptics from 'expo-haptics';

import { catchFailure } from '../catchFailure';
import type { HapticEffect, Haptics } from '../types';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
    selection: () => ExpoHaptics.selectionAsync(),
    impact: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
    success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
    error: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
    // A phone without a haptic engine must not fail the action that the effect accompanies.
    playEffect: (effect) => void catchFailure(EFFECTS[effect]),
};
