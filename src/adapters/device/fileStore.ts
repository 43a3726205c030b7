import { File, Paths } from 'expo-file-system';

import { catchFailure } from '../catchFailure';
import type { FileStore } from '../types';

function findFile(name: string): File | null {
    const file = new File(Paths.document, name);
    return file.exists ? file : null;
}

export const fileStore: FileStore = {
    saveFile: (sourceUri, name) =>
        catchFailure(async () => {
            const destination = new File(Paths.document, name);
            const source = new File(sourceUri);
            // A copy left in the cache would keep its GPS tags after the draft is gone, and need the space twice.
            // Any other source is still in use: the compressor can return its own input.
            if (source.uri.startsWith(Paths.cache.uri)) await source.move(destination, { overwrite: true });
            else await source.copy(destination, { overwrite: true });
            return { status: 'saved', bytes: destination.size };
        }),

    getFileUri: async (name) => findFile(name)?.uri ?? null,

    deleteFile: async (name) => findFile(name)?.delete(),

    async createUploadBody(name, mimeType) {
        const file = findFile(name);
        if (!file) return null;
        const body = new FormData();
        // React Native's XMLHttpRequest streams a `{ uri }` part from disk. The DOM typings do not describe such parts.
        body.append('file', { uri: file.uri, name, type: mimeType } as unknown as Blob);
        return body;
    },
};
