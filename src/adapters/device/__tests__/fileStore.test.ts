import { fileStore } from '../fileStore';

const mockFileSizes = new Map();

// Follows the documented contract: `copy` needs `overwrite` for an existing file, and both methods throw for an absent one.
jest.mock('expo-file-system', () => ({
    Paths: { document: 'file:///documents', cache: { uri: 'file:///cache/' } },
    File: class {
        constructor(...segments) {
            this.uri = segments.join('/');
        }
        get exists() {
            return mockFileSizes.has(this.uri);
        }
        get size() {
            return mockFileSizes.get(this.uri);
        }
        async copy(destination, options) {
            if (!this.exists || (destination.exists && !options?.overwrite)) throw new Error('Unable to copy');
            mockFileSizes.set(destination.uri, this.size);
        }
        async move(destination, options) {
            await this.copy(destination, options);
            this.delete();
        }
        delete() {
            if (!mockFileSizes.delete(this.uri)) throw new Error('Unable to delete');
        }
    },
}));

beforeEach(() => {
    mockFileSizes.clear();
    mockFileSizes.set('file:///cache/picked.jpg', 2048).set('file:///documents/saved.jpg', 100);
});

test('saves a picked file in the documents directory', async () => {
    await fileStore.saveFile('file:///cache/picked.jpg', 'new.jpg');
    expect(await fileStore.getFileUri('new.jpg')).toBe('file:///documents/new.jpg');
});

test('leaves no copy of a picked file in the cache', async () => {
    await fileStore.saveFile('file:///cache/picked.jpg', 'new.jpg');
    expect(mockFileSizes.has('file:///cache/picked.jpg')).toBe(false);
});

test('keeps a source that is outside the cache', async () => {
    await fileStore.saveFile('file:///documents/saved.jpg', 'new.jpg');
    expect(await fileStore.getFileUri('saved.jpg')).not.toBeNull();
});

test('replaces a file of the same name', async () => {
    expect(await fileStore.saveFile('file:///cache/picked.jpg', 'saved.jpg')).toEqual({ status: 'saved', bytes: 2048 });
});

test('fails when the source has been purged', async () => {
    expect(await fileStore.saveFile('file:///cache/purged.jpg', 'new.jpg')).toMatchObject({ status: 'failed' });
});

test('deletes a file', async () => {
    await fileStore.deleteFile('saved.jpg');
    expect(await fileStore.getFileUri('saved.jpg')).toBeNull();
});

test('ignores the deletion of an absent file', async () => {
    await expect(fileStore.deleteFile('absent.jpg')).resolves.toBeUndefined();
});

test('builds a part with the URI, name and MIME type that Android requires', async () => {
    const append = jest.spyOn(FormData.prototype, 'append');
    await fileStore.createUploadBody('saved.jpg', 'image/jpeg');
    expect(append).toHaveBeenCalledWith('file', { uri: 'file:///documents/saved.jpg', name: 'saved.jpg', type: 'image/jpeg' });
});

test('builds no body for an absent file', async () => {
    expect(await fileStore.createUploadBody('absent.jpg', 'image/jpeg')).toBeNull();
});
