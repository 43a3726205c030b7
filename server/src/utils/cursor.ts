import { createCipheriv, createDecipheriv } from 'node:crypto';

import type { z } from 'zod';

import { PAGE_SIZE } from '../domain/index.ts';
import { ApiError } from '../errors.ts';
import { computeHmac } from './hash.ts';

const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

function getKey(secret: string): Buffer {
    return Buffer.from(computeHmac(secret, 'cursorKey', ''), 'base64url');
}

/**
 * Encrypts a sort key, because it contains the time of submission, which is never public.
 * The IV is derived from the plaintext, so equal pages have equal cursors and equal ETags.
 */
function encodeCursor(secret: string, sortKey: unknown): string {
    const plaintext = JSON.stringify(sortKey);
    const iv = Buffer.from(computeHmac(secret, 'cursorIv', plaintext), 'base64url').subarray(0, IV_LENGTH);
    const cipher = createCipheriv(ALGORITHM, getKey(secret), iv);
    const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
    return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString('base64url');
}

/** Returns the sort key of `cursor`, or undefined for the first page. */
export function decodeCursor<SortKey>(secret: string, cursor: string | undefined, schema: z.ZodType<SortKey>): SortKey | undefined {
    if (cursor === undefined) return undefined;
    const bytes = Buffer.from(cursor, 'base64url');
    try {
        const decipher = createDecipheriv(ALGORITHM, getKey(secret), bytes.subarray(0, IV_LENGTH), { authTagLength: TAG_LENGTH });
        decipher.setAuthTag(bytes.subarray(IV_LENGTH, IV_LENGTH + TAG_LENGTH));
        const plaintext = Buffer.concat([decipher.update(bytes.subarray(IV_LENGTH + TAG_LENGTH)), decipher.final()]);
        return schema.parse(JSON.parse(plaintext.toString()));
    } catch {
        throw new ApiError('invalid_cursor', `cursor "${cursor}" was not issued for this list`);
    }
}

export interface Page<Item> {
    items: Item[];
    nextCursor: string | null;
}

/** A page query selects one row more than a page holds, to detect that another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

export function createPage<Row>(secret: string, rows: Row[], getSortKey: (row: Row) => unknown): Page<Row> {
    const items = rows.slice(0, PAGE_SIZE);
    const lastRow = items.at(-1);
    return { items, nextCursor: lastRow && rows.length > PAGE_SIZE ? encodeCursor(secret, getSortKey(lastRow)) : null };
}
