import { View } from 'react-native';

import type { Adapters, FileStore, ListableStore } from '../adapters';

function createMemoryStore(): ListableStore {
    const values = new Map<string, string>();
    return {
        getAllKeys: async () => [...values.keys()],
        getItem: async (key) => values.get(key) ?? null,
        setItem: async (key, value) => void values.set(key, value),
        removeItem: async (key) => void values.delete(key),
    };
}

function createMemoryFileStore(): FileStore {
    const names = new Set<string>();
    return {
        async saveFile(_sourceUri, name) {
            names.add(name);
            return { status: 'saved', bytes: 1024 };
        },
        getFileUri: async (name) => (names.has(name) ? `file:///documents/${name}` : null),
        deleteFile: async (name) => void names.delete(name),
        createUploadBody: async (name) => (names.has(name) ? new FormData() : null),
    };
}

/** In-memory adapters for Jest: an online phone on which no permission has been granted. */
export function createTestAdapters(overrides: Partial<Adapters> = {}): Adapters {
    let idCount = 0;
    const cancelPick = async () => ({ status: 'cancelled' }) as const;
    const openSheet = async () => ({ status: 'opened' }) as const;
    const denyPermission = async () => ({ status: 'denied', canAskAgain: false }) as const;
    const subscribe = () => () => undefined;

    return {
        secureStore: createMemoryStore(),
        storage: createMemoryStore(),
        fileStore: createMemoryFileStore(),
        mediaPicker: {
            captureWithCamera: cancelPick,
            pickFromLibrary: cancelPick,
            pickFromFiles: cancelPick,
            getPendingResult: cancelPick,
        },
        videoCompressor: { compressVideo: async (uri) => ({ status: 'compressed', uri, mimeType: 'video/mp4' }) },
        location: { getPermission: async () => 'undetermined', getCurrentFix: denyPermission },
        smsComposer: { composeText: openSheet },
        sharing: { shareText: openSheet, shareImage: openSheet },
        notifications: { getPermission: async () => 'undetermined', requestPushToken: denyPermission, subscribeToTaps: subscribe },
        haptics: { playEffect: () => undefined },
        connectivity: { subscribeToOnline: subscribe },
        system: {
            subscribeToForeground: subscribe,
            setKeepAwake: () => undefined,
            openSettings: async () => undefined,
            createId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
        },
        SatelliteMap: () => null,
        Pager: ({ children }) => <View>{children}</View>,
        DatePicker: () => null,
        VideoPlayer: () => null,
        ...overrides,
    };
}
