import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

interface ScrolledToEnd {
    hasReachedEnd: boolean;
    scrollViewProps: ScrollViewProps;
}

/** Whether the content identified by `contentKey` has been visible to within `tolerancePt` of its end. */
export function useScrolledToEnd(contentKey: string, tolerancePt: number): ScrolledToEnd {
    const [viewportHeight, setViewportHeight] = useState(0);
    const [contentHeight, setContentHeight] = useState(0);
    const [scrolledKey, setScrolledKey] = useState<string>();
    const requiredOffset = contentHeight - viewportHeight - tolerancePt;

    return {
        hasReachedEnd: requiredOffset <= 0 || scrolledKey === contentKey,
        scrollViewProps: {
            scrollEventThrottle: 16,
            onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
            onContentSizeChange: (_width, height) => setContentHeight(height),
            onScroll: ({ nativeEvent: { contentOffset } }) => {
                if (contentOffset.y > 0 && contentOffset.y >= requiredOffset) setScrolledKey(contentKey);
            },
        },
    };
}
