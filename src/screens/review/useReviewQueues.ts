import { useState } from 'react';

import type { QueryStatus } from '../../components/common/QueryView';
import type { NameChange, ReportCase, ReviewCounts, ReviewItem } from '../../state/api';
import {
    type ReviewPage,
    useHomeRunQueueInfiniteQuery,
    useNameQueueInfiniteQuery,
    useReportQueueInfiniteQuery,
} from '../../state/review/reviewApi';

export type QueueName = keyof ReviewCounts;

interface QueueQuery<Item> extends QueryStatus {
    currentData?: { pages: ReviewPage<Item>[] };
    hasNextPage: boolean;
    fetchNextPage: () => unknown;
}

export interface ReviewQueue<Item> {
    query: QueueQuery<Item>;
    /** The loaded items that are still undecided, oldest first. */
    items: Item[] | undefined;
    /** All undecided items, loaded or not. */
    count: number | undefined;
    /** Differs between revisions of one item. */
    getKey: (item: Item) => string;
    markDecided: (item: Item) => void;
}

interface ReviewQueues {
    homeRuns: ReviewQueue<ReviewItem>;
    reports: ReviewQueue<ReportCase>;
    nameChanges: ReviewQueue<NameChange>;
}

/** Filters decided items out locally, so that a decision needs no refetch and a response in flight cannot bring one back. */
function useQueue<Item>(name: QueueName, query: QueueQuery<Item>, getKey: (item: Item) => string): ReviewQueue<Item> {
    const [decidedKeys, setDecidedKeys] = useState<ReadonlySet<string>>(new Set());
    const markDecided = (item: Item): void => setDecidedKeys((keys) => new Set(keys).add(getKey(item)));

    const pages = query.currentData?.pages;
    if (!pages?.[0]) return { query, items: undefined, count: undefined, getKey, markDecided };

    const loadedItems = pages.flatMap((page) => page.items);
    const items = loadedItems.filter((item) => !decidedKeys.has(getKey(item)));
    const count = query.hasNextPage ? pages[0].counts[name] - (loadedItems.length - items.length) : items.length;
    return { query, items, count, getKey, markDecided };
}

export function useReviewQueues(): ReviewQueues {
    return {
        homeRuns: useQueue('homeRuns', useHomeRunQueueInfiniteQuery(), (item) => `${item.id}:${item.revision}`),
        reports: useQueue('reports', useReportQueueInfiniteQuery(), (item) => `${item.targetId}:${item.openedAt}:${item.revision}`),
        nameChanges: useQueue('nameChanges', useNameQueueInfiniteQuery(), (item) => `${item.playerId}:${item.revision}`),
    };
}
