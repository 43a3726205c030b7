import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorStatus } from '../../state/api/apiError';
import { ErrorState } from './ErrorState';
import { SkeletonGroup } from './Skeleton';

/** The fields of an RTK Query hook result that every loading view reads. */
export interface QueryStatus {
    error?: unknown;
    isError: boolean;
    isFetching: boolean;
    refetch: () => unknown;
}

interface QueryViewProps<Data> {
    query: QueryStatus & { currentData?: Data };
    skeleton: ReactNode;
    /** Shown on a 404, even over cached data, because that content was hidden or deleted. */
    notFound?: ReactNode;
    children: (data: Data) => ReactNode;
}

export function QueryView<Data>({ query, skeleton, notFound, children }: QueryViewProps<Data>): ReactNode {
    if (notFound && query.isError && getErrorStatus(query.error) === 404) {
        return notFound;
    }
    if (query.currentData !== undefined) {
        return children(query.currentData);
    }
    return <QueryPlaceholder query={query} skeleton={skeleton} />;
}

/** What stands in for data that has not arrived: the error with Retry, or else the skeleton. */
export function QueryPlaceholder({ query, skeleton }: { query: QueryStatus; skeleton: ReactNode }): ReactElement {
    if (query.isError) {
        return <ErrorState error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />;
    }
    return <SkeletonGroup style={styles.skeleton}>{skeleton}</SkeletonGroup>;
}

const styles = StyleSheet.create({
    skeleton: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
});
