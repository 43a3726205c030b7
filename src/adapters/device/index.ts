import type { Adapters } from '../types';
import { connectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { fileStore } from './fileStore';
import { haptics } from './haptics';
import { location } from './location';
import { mediaPicker } from './mediaPicker';
import { notifications } from './notifications';
import { Pager } from './Pager';
import { SatelliteMap } from './SatelliteMap';
import { sharing } from './sharing';
import { smsComposer } from './smsComposer';
import { secureStore, storage } from './stores';
import { system } from './system';
import { videoCompressor } from './videoCompressor';
import { VideoPlayer } from './VideoPlayer';

export const deviceAdapters: Adapters = {
    secureStore,
    storage,
    fileStore,
    mediaPicker,
    videoCompressor,
    location,
    smsComposer,
    sharing,
    notifications,
    haptics,
    connectivity,
    system,
    SatelliteMap,
    Pager,
    DatePicker,
    VideoPlayer,
};
