import '@expo/metro-runtime';

import { registerApp } from '../src/root/registerApp';
import { fakeAdapters } from './adapters';
import { labelDropdownDialogs } from './labelDropdownDialogs';
import { mountPanel } from './panel/mountPanel';
import { apiUrl, isPanelHidden } from './settings';

registerApp(fakeAdapters, apiUrl);
labelDropdownDialogs();

if (!isPanelHidden) {
    mountPanel(apiUrl);
}
