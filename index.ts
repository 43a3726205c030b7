import Constants from 'expo-constants';

import { deviceAdapters } from './src/adapters/device';
import { getApiUrl } from './src/root/getApiUrl';
import { registerApp } from './src/root/registerApp';

registerApp(deviceAdapters, getApiUrl(Constants.expoConfig));
