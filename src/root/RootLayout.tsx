import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { useNotificationTaps } from '../hooks/useNotificationTaps';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { CardRevealHost } from '../screens/cards/CardRevealHost';
import { useAppSelector } from '../state/hooks';
import { selectAccount } from '../state/session/accountSlice';
import { useAppTheme } from '../styles';
import { useSessionSync } from './useSessionSync';

export function RootLayout(): ReactElement {
    const { colors, dark } = useAppTheme();
    const isSignedIn = useAppSelector(selectAccount) !== null;
    useSessionSync();
    usePushRegistration();
    useNotificationTaps();

    // Navigators paint this color behind a transition.
    const navigationTheme = useMemo(() => {
        const base = dark ? DarkTheme : DefaultTheme;
        return { ...base, colors: { ...base.colors, background: colors.background } };
    }, [colors, dark]);

    return (
        <ThemeProvider value={navigationTheme}>
            <CardRevealHost>
                {/* On iOS 26 a swipe anywhere goes back by default, which a pin drag or a map pan would trigger. */}
                <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
                    <Stack.Screen name="(tabs)" />
                    <Stack.Protected guard={isSignedIn}>
                        <Stack.Screen name="players/new" />
                        <Stack.Screen name="players/[id]/edit" />
                        <Stack.Screen name="blocked-players" />
                        <Stack.Screen name="delete-account" />
                    </Stack.Protected>
                </Stack>
            </CardRevealHost>
        </ThemeProvider>
    );
}
