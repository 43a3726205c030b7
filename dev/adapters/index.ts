import type { Adapters } from '../../src/adapters/types';
import { DatePicker } from './DatePicker';
import { location } from './location';
import { mediaPicker, videoCompressor } from './media';
import { notifications, sharing, smsComposer } from './messaging';
import { Pager } from './Pager';
import { preloadMarkers } from './preloadMarkers';
import { SatelliteMap } from './SatelliteMap';
import { createLocalStore, fileStore } from './stores';
import { connectivity, system } from './system';
import { VideoPlayer } from './VideoPlayer';

preloadMarkers();

/** Browser stand-ins for the device. `deviceControl.ts` lists their settings and what they record. */
export const fakeAdapters: Adapters = {
    secureStore: createLocalStore('secure:'),
    storage: createLocalStore(''),
    fileStore,
    mediaPicker,
    videoCompressor,
    location,
    smsComposer,
    sharing,
    notifications,
    haptics: { playEffect: () => undefined },
    connectivity,
    system,
    SatelliteMap,
    Pager,
    DatePicker,
    VideoPlayer,
};
