import { api, type NameChange, type ReportCase, type ReviewCounts, type ReviewItem } from '../api';

export interface ReviewPage<Item> {
    items: Item[];
    nextCursor: string | null;
    counts: ReviewCounts;
}

function defineQueue(url: string) {
    return {
        infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor },
        query: ({ pageParam }: { pageParam: string }) => ({ url, params: { cursor: pageParam || undefined } }),
        providesTags: ['review' as const],
    };
}

export const { useHomeRunQueueInfiniteQuery, useReportQueueInfiniteQuery, useNameQueueInfiniteQuery } = api.injectEndpoints({
    endpoints: (build) => ({
        homeRunQueue: build.infiniteQuery<ReviewPage<ReviewItem>, void, string>(defineQueue('/review/homeruns')),
        reportQueue: build.infiniteQuery<ReviewPage<ReportCase>, void, string>(defineQueue('/review/reports')),
        nameQueue: build.infiniteQuery<ReviewPage<NameChange>, void, string>(defineQueue('/review/name-changes')),
    }),
});
