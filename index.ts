import Constants from 'expo-constants';

import { deviceAdapters } from './src/adapters/device';
import { registerApp } from './src/root/registerApp';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string') {
    throw new Error('API_URL is not set. Set it before starting Metro or building; see docs/phone-builds.md');
}

registerApp(deviceAdapters, apiUrl);
