import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** A nested stack, so that one pop of the root stack closes every sign-in screen. */
export function AuthLayout(): ReactElement {
    return <Stack screenOptions={{ headerShown: false }} />;
}
