import type { Readable } from 'node:stream';

import { ApiError } from '../errors.ts';

const RETRY_AFTER_S = 5;

/** Zero-based offsets; `end` is inclusive. */
export interface ByteRange {
    start: number;
    end: number;
}

export interface StoredFile {
    stream: Readable;
    /** The number of bytes in `stream`. */
    byteCount: number;
}

/** Every method rejects with `service_unavailable` when the store is unreachable or refuses the operation. */
export interface MediaStorage {
    /** Copies the local file at `sourcePath` to `key`. The copy is durable on return, and readers never see a part of it. */
    put(key: string, sourcePath: string): Promise<void>;
    /** Returns undefined when `key` does not exist. `range` must lie within the file. */
    get(key: string, range?: ByteRange): Promise<StoredFile | undefined>;
    /** Succeeds when `key` does not exist. */
    delete(key: string): Promise<void>;
}

export function createStorageError(cause: unknown): ApiError {
    return new ApiError('service_unavailable', 'The media storage is unavailable', { retryAfterS: RETRY_AFTER_S, cause });
}
