import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../types';

// The default reachability probe polls a Google address, and its result says nothing about the API server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
    // An unknown state (null) counts as online, so that requests are attempted.
    subscribeToOnline: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
