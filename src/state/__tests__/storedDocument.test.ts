import { z } from 'zod';

import { createTestAdapters } from '../../testing/createTestAdapters';
import { defineStoredDocument } from '../storedDocument';

const document = defineStoredDocument({ key: 'counter', version: 2, schema: z.object({ count: z.number() }) });

test('reads back what it wrote', async () => {
    const { storage } = createTestAdapters();
    await document.write(storage, { count: 3 });
    expect(await document.read(storage)).toEqual({ count: 3 });
});

test.each([
    ['truncated JSON', '{"version":2,"val'],
    ['another version', '{"version":1,"value":{"count":3}}'],
    ['a value that fails the schema', '{"version":2,"value":{"count":"3"}}'],
])('ignores %s', async (_description, json) => {
    const { storage } = createTestAdapters();
    await storage.setItem('counter', json);
    expect(await document.read(storage)).toBeUndefined();
});

test('treats a failing store as empty', async () => {
    expect(await document.read({ getItem: () => Promise.reject(new Error('I/O error')) })).toBeUndefined();
});
