import { catchFailure } from '../../src/adapters/catchFailure';
import type { FileStore, ListableStore } from '../../src/adapters/types';

const CACHE_NAME = 'documents';

export function createLocalStore(keyPrefix: string): ListableStore {
    return {
        getAllKeys: async () =>
            Object.keys(localStorage)
                .filter((key) => key.startsWith(keyPrefix))
                .map((key) => key.slice(keyPrefix.length)),
        getItem: async (key) => localStorage.getItem(keyPrefix + key),
        setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
        removeItem: async (key) => localStorage.removeItem(keyPrefix + key),
    };
}

function getCacheKey(name: string): string {
    return `/documents/${encodeURIComponent(name)}`;
}

async function readBlob(name: string): Promise<Blob | null> {
    const response = await caches.match(getCacheKey(name), { cacheName: CACHE_NAME });
    return response ? response.blob() : null;
}

/** Keeps files in Cache Storage, so that they survive a reload as they survive a restart on a phone. */
export const fileStore: FileStore = {
    saveFile: (sourceUri, name) =>
        catchFailure(async () => {
            const blob = await (await fetch(sourceUri)).blob();
            await (await caches.open(CACHE_NAME)).put(getCacheKey(name), new Response(blob));
            return { status: 'saved', bytes: blob.size };
        }),

    async getFileUri(name) {
        const blob = await readBlob(name);
        return blob && URL.createObjectURL(blob);
    },

    async deleteFile(name) {
        await (await caches.open(CACHE_NAME)).delete(getCacheKey(name));
    },

    async createUploadBody(name, mimeType) {
        const blob = await readBlob(name);
        if (!blob) return null;
        const body = new FormData();
        body.append('file', new File([blob], name, { type: mimeType }));
        return body;
    },
};
