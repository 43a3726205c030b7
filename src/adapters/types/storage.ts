import type { FailedResult } from './results';

/** String storage. Each method rejects when the platform store fails. */
export interface KeyValueStore {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
}

export interface ListableStore extends KeyValueStore {
    getAllKeys(): Promise<readonly string[]>;
}

export type SaveFileResult = { status: 'saved'; bytes: number } | FailedResult;

/** Files that survive restarts, addressed by relative name because iOS moves the documents directory on each update. */
export interface FileStore {
    /** Takes a picker or compressor result out of the purgeable cache, replacing any file named `name`. */
    saveFile(sourceUri: string, name: string): Promise<SaveFileResult>;
    /** A URI for display or compression, or null when the file is absent. Must not be persisted. */
    getFileUri(name: string): Promise<string | null>;
    /** Does nothing when the file is absent. */
    deleteFile(name: string): Promise<void>;
    /** A multipart body for axios with the file in the field `file`, or null when the file is absent. */
    createUploadBody(name: string, mimeType: string): Promise<FormData | null>;
}
