import { api, type HomeRunPage } from '../api';

/** Continues a profile's first page of home runs: pass that page's `nextCursor` as `firstCursor`. */
export const { useListOlderHomeRunsInfiniteQuery } = api.injectEndpoints({
    endpoints: (build) => ({
        listOlderHomeRuns: build.infiniteQuery<HomeRunPage, { playerId: string; firstCursor: string }, string | null>({
            infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
            query: ({ queryArg, pageParam }) => ({
                url: `/players/${queryArg.playerId}/homeruns`,
                params: { cursor: pageParam ?? queryArg.firstCursor },
            }),
            providesTags: ['profiles'],
        }),
    }),
});
