import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef } from 'react';
import type { NativeScrollEvent } from 'react-native';

interface ScrollRestoration {
    /** Call from the list's `onScroll`. */
    recordOffset: (event: NativeScrollEvent) => void;
    /** Pass as the list's `onContentSizeChange`. */
    restoreOffset: (contentWidth: number, contentHeight: number) => void;
}

/**
 * Keeps a list's scroll offset while another screen covers it. When a navigator hides the screen with
 * `display: none`, FlashList measures every row as zero high and the offset is lost.
 */
export function useScrollRestoration<Item>(listRef: RefObject<FlashListRef<Item> | null>): ScrollRestoration {
    const offsetRef = useRef(0);
    const isCollapsedRef = useRef(false);

    function recordOffset({ contentOffset, contentSize }: NativeScrollEvent): void {
        // A throttled event can arrive after the screen is hidden.
        if (!isCollapsedRef.current && contentSize.height > 0) {
            offsetRef.current = contentOffset.y;
        }
    }

    function restoreOffset(_contentWidth: number, contentHeight: number): void {
        if (contentHeight === 0) {
            isCollapsedRef.current = true;
        } else if (isCollapsedRef.current && contentHeight > offsetRef.current) {
            isCollapsedRef.current = false;
            listRef.current?.scrollToOffset({ offset: offsetRef.current, animated: false });
        }
    }

    return { recordOffset, restoreOffset };
}
