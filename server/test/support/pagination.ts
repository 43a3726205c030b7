import type { TestServer } from './testServer.ts';

interface ListOptions {
    caller?: { token: string };
    query?: object;
    /** Runs after each page but the last. */
    betweenPages?: () => Promise<unknown>;
}

/** Follows `nextCursor` to the end of a list. */
export async function listAllItems(server: TestServer, path: string, { caller, query, betweenPages }: ListOptions = {}) {
    const items = [];
    let cursor: string | undefined;
    do {
        const { body } = await server
            .request(caller)
            .get(path)
            .query({ ...query, cursor })
            .expect(200);
        items.push(...body.items);
        cursor = body.nextCursor ?? undefined;
        if (cursor) await betweenPages?.();
    } while (cursor);
    return items;
}
