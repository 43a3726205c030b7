import { apiUrl, isPanelHidden } from '../settings';
import { mountPanel } from './mountPanel';

if (!isPanelHidden) {
    mountPanel(apiUrl);
}
