import Constants from 'expo-constants';

import { deviceAdapters } from './src/adapters/device';
import { registerApp } from './src/root/registerApp';

registerApp(deviceAdapters, Constants.expoConfig?.extra?.apiUrl);
