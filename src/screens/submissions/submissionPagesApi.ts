import { api, type ListSubmissionsApiResponse } from '../../state/api';

const submissionPagesApi = api.injectEndpoints({
    endpoints: (build) => ({
        listSubmissionPages: build.infiniteQuery<ListSubmissionsApiResponse, { playerId?: string }, string | null>({
            infiniteQueryOptions: { initialPageParam: null, getNextPageParam: ({ nextCursor }) => nextCursor },
            query: ({ queryArg, pageParam }) => ({ url: '/submissions', params: { ...queryArg, cursor: pageParam ?? undefined } }),
            providesTags: ['submissions'],
        }),
    }),
});

export const { useListSubmissionPagesInfiniteQuery } = submissionPagesApi;
