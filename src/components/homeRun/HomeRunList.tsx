import type { FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { type ComponentProps, type ReactElement, useRef } from 'react';

import type { HomeRunSummary } from '../../state/api';
import { PagedList } from '../common';

const RECYCLE_POOL_SIZE = 20;

type HomeRunListProps<Item> = Omit<ComponentProps<typeof PagedList<Item>>, 'ref' | 'keyExtractor' | 'onContentSizeChange'>;

/**
 * A paged list that keeps its scroll offset while another screen covers it. When a navigator hides the
 * screen with `display: none`, FlashList measures every row as zero high and the offset is lost.
 */
export function HomeRunList<Item extends HomeRunSummary>({ query, onScroll, ...props }: HomeRunListProps<Item>): ReactElement {
    const isFocused = useIsFocused();
    const listRef = useRef<FlashListRef<Item>>(null);
    const offsetRef = useRef(0);
    const isCollapsedRef = useRef(false);

    function restoreOffset(_contentWidth: number, contentHeight: number): void {
        if (contentHeight === 0) {
            isCollapsedRef.current = true;
        } else if (isCollapsedRef.current && contentHeight > offsetRef.current) {
            isCollapsedRef.current = false;
            listRef.current?.scrollToOffset({ offset: offsetRef.current, animated: false });
        }
    }

    return (
        <PagedList
            {...props}
            ref={listRef}
            // A collapsed list is always at its end, and would otherwise load every page and keep every row mounted.
            query={{ ...query, hasNextPage: isFocused && query.hasNextPage }}
            maxItemsInRecyclePool={RECYCLE_POOL_SIZE}
            keyExtractor={({ id }) => id}
            onContentSizeChange={restoreOffset}
            onScroll={(event) => {
                // A throttled event can arrive after the screen is hidden.
                if (!isCollapsedRef.current && event.nativeEvent.contentSize.height > 0) {
                    offsetRef.current = event.nativeEvent.contentOffset.y;
                }
                onScroll?.(event);
            }}
        />
    );
}
