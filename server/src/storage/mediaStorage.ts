export interface MediaStorage {
    /** Copies the local file at `sourcePath` to `key`. */
    put(key: string, sourcePath: string): Promise<void>;
}
