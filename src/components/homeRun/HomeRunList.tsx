import type { FlashListRef } from '@shopify/flash-list';
import { type ComponentProps, type ReactElement, useRef } from 'react';

import type { HomeRunSummary } from '../../state/api';
import { PagedList } from '../common';

type HomeRunListProps<Item> = Omit<ComponentProps<typeof PagedList<Item>>, 'ref' | 'keyExtractor' | 'onContentSizeChange'>;

/**
 * A paged list that keeps its scroll offset while another screen covers it. When a navigator hides the
 * screen with `display: none`, FlashList measures every row as zero high and the offset is lost.
 */
export function HomeRunList<Item extends HomeRunSummary>({ onScroll, ...props }: HomeRunListProps<Item>): ReactElement {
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
            keyExtractor={({ id }) => id}
            onContentSizeChange={restoreOffset}
            onScroll={(event) => {
                if (!isCollapsedRef.current) {
                    offsetRef.current = event.nativeEvent.contentOffset.y;
                }
                onScroll?.(event);
            }}
        />
    );
}
