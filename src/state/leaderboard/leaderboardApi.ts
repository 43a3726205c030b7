import { api, type GetLeaderboardApiArg, type LeaderboardPage } from '../api';

export type LeaderboardFilters = Required<Pick<GetLeaderboardApiArg, 'division' | 'game' | 'sort'>> &
    Pick<GetLeaderboardApiArg, 'state'>;

export const { useGetLeaderboardPagesInfiniteQuery } = api.injectEndpoints({
    endpoints: (build) => ({
        getLeaderboardPages: build.infiniteQuery<LeaderboardPage, LeaderboardFilters, string | null>({
            infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
            query: ({ queryArg, pageParam }) => ({ url: '/leaderboard', params: { ...queryArg, cursor: pageParam ?? undefined } }),
            providesTags: ['leaderboards'],
        }),
    }),
});
