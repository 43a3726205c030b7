import '@expo/metro-runtime';

import { registerApp } from '../src/root/registerApp';
import { fakeAdapters } from './adapters';
import { apiUrl } from './settings';

registerApp(fakeAdapters, apiUrl);
