import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PagerProps } from '../types';

export function Pager({ pageIndex, onPageChange, children, style }: PagerProps): ReactElement {
    const pagerRef = useRef<PagerView>(null);
    const nativePageIndex = useRef(pageIndex);

    useEffect(() => {
        if (pageIndex !== nativePageIndex.current) pagerRef.current?.setPage(pageIndex);
    }, [pageIndex]);

    return (
        <PagerView
            ref={pagerRef}
            style={style}
            initialPage={pageIndex}
            onPageSelected={({ nativeEvent }) => {
                nativePageIndex.current = nativeEvent.position;
                onPageChange(nativeEvent.position);
            }}
        >
            {children.map((page) => (
                <View key={page.key} collapsable={false}>
                    {page}
                </View>
            ))}
        </PagerView>
    );
}
