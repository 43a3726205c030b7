import type { ComponentType } from 'react';

import type { LocationProvider } from './location';
import type { MapSurfaceProps } from './map';
import type { MediaPicker, VideoCompressor } from './media';
import type { Notifications, Sharing, SmsComposer } from './messaging';
import type { FileStore, KeyValueStore, ListableStore } from './storage';
import type { Connectivity, Haptics, System } from './system';
import type { DatePickerProps, PagerProps, VideoPlayerProps } from './views';

export type * from './location';
export type * from './map';
export type * from './media';
export type * from './messaging';
export type * from './results';
export type * from './storage';
export type * from './system';
export type * from './views';

/** Every device capability that the app uses. Each entry point passes its own implementations to `registerApp`. */
export interface Adapters {
    /** For the session token only. Values can survive a reinstall on iOS. */
    secureStore: KeyValueStore;
    /** For small JSON documents: Android allows about 2 MB per entry and 6 MB in total. */
    storage: ListableStore;
    fileStore: FileStore;
    mediaPicker: MediaPicker;
    videoCompressor: VideoCompressor;
    location: LocationProvider;
    smsComposer: SmsComposer;
    sharing: Sharing;
    notifications: Notifications;
    haptics: Haptics;
    connectivity: Connectivity;
    system: System;
    SatelliteMap: ComponentType<MapSurfaceProps>;
    Pager: ComponentType<PagerProps>;
    DatePicker: ComponentType<DatePickerProps>;
    VideoPlayer: ComponentType<VideoPlayerProps>;
}
