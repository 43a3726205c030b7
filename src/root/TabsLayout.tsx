import { Tabs } from 'expo-router/js-tabs';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppSelector } from '../state/hooks';
import { selectAccount } from '../state/session/accountSlice';
import { TabBar } from './TabBar';

/** The tab bar already clears the home indicator, so its screens see no bottom inset. */
function TabScene({ children }: { children: ReactNode }): ReactElement {
    const insets = useSafeAreaInsets();
    const sceneInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
    return <SafeAreaInsetsContext value={sceneInsets}>{children}</SafeAreaInsetsContext>;
}

export function TabsLayout(): ReactElement {
    const isReviewer = useAppSelector(selectAccount)?.isReviewer ?? false;

    return (
        <Tabs
            tabBar={(props) => <TabBar {...props} />}
            screenLayout={({ children }) => <TabScene>{children}</TabScene>}
            screenOptions={{ headerShown: false }}
        >
            <Tabs.Screen name="index" />
            <Tabs.Screen name="submit" />
            <Tabs.Screen name="my-players" />
            <Tabs.Screen name="account" />
            <Tabs.Protected guard={isReviewer}>
                <Tabs.Screen name="review" />
            </Tabs.Protected>
        </Tabs>
    );
}
