import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { Provider } from 'react-redux';

import { type Adapters, AdaptersProvider } from '../adapters';
import { ConfirmProvider, ToastProvider } from '../components/common';
import type { AppStore } from '../state/store';
import { darkTheme, lightTheme } from '../styles';

interface AppProvidersProps {
    adapters: Adapters;
    store: AppStore;
    children: ReactNode;
}

export function AppProviders({ adapters, store, children }: AppProvidersProps): ReactElement {
    const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

    // PaperProvider hosts portals, so every context that their content reads sits outside it.
    return (
        <GestureHandlerRootView>
            <AdaptersProvider adapters={adapters}>
                <Provider store={store}>
                    <PaperProvider theme={theme}>
                        <ToastProvider>
                            <ConfirmProvider>{children}</ConfirmProvider>
                        </ToastProvider>
                    </PaperProvider>
                </Provider>
            </AdaptersProvider>
        </GestureHandlerRootView>
    );
}
