import { useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { QueryStatus } from '../../components/common/QueryView';
import { useBlockedPlayerIds } from '../../hooks/useBlockedPlayerIds';
import { isConnectionError, type LeaderboardEntry } from '../../state/api';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { type LeaderboardFilters, useGetLeaderboardPagesInfiniteQuery } from '../../state/leaderboard/leaderboardApi';
import { leaderboardViewed, selectLeaderboardSnapshot } from '../../state/leaderboard/leaderboardSnapshotSlice';
import { selectIsOnline } from '../../state/network/networkSlice';

const DEFAULT_FILTERS: LeaderboardFilters = { division: '12U', game: 'game', sort: 'longest', state: undefined };
const SLOW_RESPONSE_MS = 3_000;

interface Leaderboard {
    filters: LeaderboardFilters;
    changeFilters: (changes: Partial<LeaderboardFilters>) => void;
    query: QueryStatus;
    /** Without blocked players. `undefined` until there is something to show. */
    entries: LeaderboardEntry[] | undefined;
    /** When `entries` were fetched, in epoch milliseconds. */
    fetchedAt: number | undefined;
    isOffline: boolean;
    /** The first page has been loading for SLOW_RESPONSE_MS. */
    isSlow: boolean;
    hasRefreshFailed: boolean;
    /** The filters of the leaderboard that is available offline. */
    snapshotFilters: LeaderboardFilters | undefined;
}

function useIsSlow(isLoading: boolean): boolean {
    const [isSlow, setIsSlow] = useState(false);
    useEffect(() => {
        if (!isLoading) return;
        const timer = setTimeout(() => setIsSlow(true), SLOW_RESPONSE_MS);
        return () => {
            clearTimeout(timer);
            setIsSlow(false);
        };
    }, [isLoading]);
    return isLoading && isSlow;
}

export function useLeaderboard(): Leaderboard {
    const dispatch = useAppDispatch();
    const snapshot = useAppSelector(selectLeaderboardSnapshot);
    const isOnline = useAppSelector(selectIsOnline);
    const blockedPlayerIds = useBlockedPlayerIds();
    // JSON drops an undefined `state`, and `shallowEqual` needs the key.
    const snapshotFilters = snapshot ? { ...DEFAULT_FILTERS, ...snapshot.filters } : undefined;
    const [filters, setFilters] = useState(snapshotFilters ?? DEFAULT_FILTERS);

    const query = useGetLeaderboardPagesInfiniteQuery(filters);
    const { currentData, fulfilledTimeStamp } = query;
    const fetchedEntries = useMemo(() => currentData?.pages.flatMap(({ items }) => items), [currentData]);

    useEffect(() => {
        if (fetchedEntries && fulfilledTimeStamp) {
            dispatch(leaderboardViewed({ filters, entries: fetchedEntries, fetchedAt: fulfilledTimeStamp }));
        }
    }, [dispatch, fetchedEntries, filters, fulfilledTimeStamp]);

    // The snapshot may hold a home run that has since been hidden, so it never stands in for a server that responds.
    const isOffline = !isOnline || isConnectionError(query.error);
    const isSlow = useIsSlow(query.isFetching && !fetchedEntries);
    const usableSnapshot = (isOffline || isSlow) && shallowEqual(filters, snapshotFilters) ? snapshot : null;
    const allEntries = fetchedEntries ?? usableSnapshot?.entries;
    const entries = useMemo(
        () => allEntries?.filter(({ playerId }) => !blockedPlayerIds.has(playerId)),
        [allEntries, blockedPlayerIds]
    );

    return {
        filters,
        changeFilters: (changes) => setFilters((previous) => ({ ...previous, ...changes })),
        // A pull reloads the first page only. Automatic refetches reload every page, which keeps the scroll position.
        query: { ...query, refetch: () => query.refetch({ refetchCachedPages: false }) },
        entries,
        fetchedAt: fetchedEntries ? fulfilledTimeStamp : usableSnapshot?.fetchedAt,
        isOffline,
        isSlow,
        hasRefreshFailed: query.isError && !query.isFetchNextPageError,
        snapshotFilters,
    };
}
