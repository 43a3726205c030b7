import { z } from 'zod';

import type { KeyValueStore } from '../adapters';

export interface StoredDocument<Value> {
    /** Resolves to `undefined` when the entry is absent, unreadable, of another version or invalid. */
    read(storage: KeyValueStore): Promise<Value | undefined>;
    /** Rejects when the platform store fails. */
    write(storage: KeyValueStore, value: Value): Promise<void>;
    remove(storage: KeyValueStore): Promise<void>;
}

interface StoredDocumentOptions<Value> {
    key: string;
    /** Increment it when `schema` changes meaning; entries of other versions are ignored. */
    version: number;
    schema: z.ZodType<Value>;
}

/** One JSON value in device storage, validated on every read. */
export function defineStoredDocument<Value>({ key, version, schema }: StoredDocumentOptions<Value>): StoredDocument<Value> {
    const envelopeSchema = z.object({ version: z.literal(version), value: z.unknown() });

    return {
        async read(storage) {
            try {
                const json = await storage.getItem(key);
                return json === null ? undefined : schema.parse(envelopeSchema.parse(JSON.parse(json)).value);
            } catch {
                return undefined;
            }
        },
        write: (storage, value) => storage.setItem(key, JSON.stringify({ version, value })),
        remove: (storage) => storage.removeItem(key),
    };
}
