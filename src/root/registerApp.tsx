import { create as createHttpClient } from 'axios';
import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';

import type { Adapters } from '../adapters';
import { restoreStore } from '../state/restoreStore';
import type { AppStore } from '../state/store';
import { fontAssets } from '../styles/fonts';
import { AppProviders } from './AppProviders';

const routeContext = require.context('../../app');

function App({ adapters, storePromise }: { adapters: Adapters; storePromise: Promise<AppStore> }): ReactElement | null {
    const [areFontsLoaded, fontError] = useFonts(fontAssets);
    const [store, setStore] = useState<AppStore>();
    const isReady = store !== undefined && (areFontsLoaded || fontError !== null);

    useEffect(() => {
        void storePromise.then(setStore);
    }, [storePromise]);

    useEffect(() => {
        if (isReady) {
            SplashScreen.hide();
        }
    }, [isReady]);

    if (!isReady) {
        return null;
    }
    return (
        <AppProviders adapters={adapters} store={store}>
            <StatusBar style="light" />
            <ExpoRoot context={routeContext} />
        </AppProviders>
    );
}

/** Starts the app on the given device capabilities and API server. Each entry point calls it once. */
export function registerApp(adapters: Adapters, apiUrl: string): void {
    void SplashScreen.preventAutoHideAsync();
    // Expo's global fetch rejects file parts, so uploads need the XHR adapter.
    const storePromise = restoreStore({ adapters, httpClient: createHttpClient({ baseURL: apiUrl, adapter: 'xhr' }) });
    registerRootComponent(() => <App adapters={adapters} storePromise={storePromise} />);
}
