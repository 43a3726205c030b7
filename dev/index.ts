import '@expo/metro-runtime';
// Sets the size of the simulated screen, which some libraries read once, when they are imported.
import './panel';

import { registerApp } from '../src/root/registerApp';
import { fakeAdapters } from './adapters';
import { labelDropdownDialogs } from './labelDropdownDialogs';
import { apiUrl } from './settings';
import { simulateFontScale } from './simulateFontScale';

simulateFontScale();
registerApp(fakeAdapters, apiUrl);
labelDropdownDialogs();
