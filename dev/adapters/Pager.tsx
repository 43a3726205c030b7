import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { PagerProps } from '../../src/adapters/types';

export function Pager({ pageIndex, onPageChange, children, style }: PagerProps): ReactElement {
    const scrollRef = useRef<ScrollView>(null);
    const [size, setSize] = useState({ width: 0, height: 0 });

    useEffect(() => {
        scrollRef.current?.scrollTo({ x: pageIndex * size.width, animated: false });
    }, [pageIndex, size.width]);

    return (
        <View style={style} onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}>
            <ScrollView
                ref={scrollRef}
                style={StyleSheet.absoluteFill}
                horizontal
                pagingEnabled
                tabIndex={0}
                showsHorizontalScrollIndicator={false}
                scrollEventThrottle={16}
                onScroll={({ nativeEvent: { contentOffset } }) => {
                    const nearestIndex = Math.round(contentOffset.x / size.width);
                    const isAtRest = Math.abs(contentOffset.x - nearestIndex * size.width) < 1;
                    if (isAtRest && nearestIndex !== pageIndex) onPageChange(nearestIndex);
                }}
            >
                {children.map((page) => (
                    <View key={page.key} style={size}>
                        {page}
                    </View>
                ))}
            </ScrollView>
        </View>
    );
}
