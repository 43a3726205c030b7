import { type ReactElement, useEffect, useState } from 'react';

import { PagedList, QueryPlaceholder } from '../../components/common';
import { EmptyQueue } from '../../components/review/EmptyQueue';
import { QueueRow } from '../../components/review/QueueRow';
import { CardGap, CardsSkeleton, ReviewItemSkeleton } from '../../components/review/ReviewSkeletons';
import type { ReviewItem } from '../../state/api';
import { HomeRunReview } from './HomeRunReview';
import type { ReviewQueue } from './useReviewQueues';

/** The next page loads while this many items are still ahead of the reviewer. */
const PREFETCH_ITEM_COUNT = 10;

interface HomeRunQueueProps {
    queue: ReviewQueue<ReviewItem>;
    isListVisible: boolean;
    onCloseList: () => void;
}

/** When the selected item has left the queue, the next younger one follows, and after the youngest the oldest. */
function getCurrentIndex(items: ReviewItem[], selectedItem: ReviewItem | null): number {
    if (!selectedItem) return 0;
    const index = items.findIndex(({ id }) => id === selectedItem.id);
    return index >= 0
        ? index
        : Math.max(
              0,
              items.findIndex(({ submittedAt }) => submittedAt >= selectedItem.submittedAt)
          );
}

export function HomeRunQueue({ queue, isListVisible, onCloseList }: HomeRunQueueProps): ReactElement {
    const { query, items, markDecided } = queue;
    const [current, setCurrent] = useState<ReviewItem | null>(null);
    const index = getCurrentIndex(items ?? [], current);
    const item = items?.[index];

    const { fetchNextPage } = query;
    const needsNextPage =
        !!items && items.length - index <= PREFETCH_ITEM_COUNT && query.hasNextPage && !query.isFetching && !query.isError;
    useEffect(() => {
        if (needsNextPage) fetchNextPage();
    }, [needsNextPage, fetchNextPage]);

    const empty = <EmptyQueue title="All caught up" message="No home runs are waiting for review." query={query} />;
    if (items?.length === 0 && !query.hasNextPage) return empty;

    if (isListVisible) {
        const openItem = (selectedItem: ReviewItem): void => {
            setCurrent(selectedItem);
            onCloseList();
        };
        return (
            <PagedList
                query={query}
                items={items}
                skeleton={<CardsSkeleton height={76} />}
                empty={empty}
                keyExtractor={queue.getKey}
                ItemSeparatorComponent={CardGap}
                renderItem={({ item: rowItem }) => <QueueRow item={rowItem} onPress={() => openItem(rowItem)} />}
            />
        );
    }

    if (!item) return <QueryPlaceholder query={query} skeleton={<ReviewItemSkeleton />} />;

    const nextItem = items.length > 1 ? items[(index + 1) % items.length] : undefined;
    return <HomeRunReview item={item} nextItem={nextItem} onSkip={() => setCurrent(nextItem ?? null)} onDecided={markDecided} />;
}
