import type { LeaderboardEntry } from '../../src/schemas/leaderboards.schemas.ts';
import type { TestServer } from './testServer.ts';

/** Follows `nextCursor` to the end of a list, running `betweenPages` after each page but the last. */
export async function fetchAllPages(server: TestServer, path: string, query: object = {}, betweenPages?: () => Promise<unknown>) {
    const items: LeaderboardEntry[] = [];
    let cursor: string | undefined;
    do {
        const { body } = await server
            .request()
            .get(path)
            .query({ ...query, cursor })
            .expect(200);
        items.push(...body.items);
        cursor = body.nextCursor ?? undefined;
        if (cursor) await betweenPages?.();
    } while (cursor);
    return items;
}
