import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused, useScrollToTop } from 'expo-router';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { ActivityIndicator, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useAppTheme } from '../../styles';
import { getErrorText } from '../../utils/errorText';
import { Banner } from './Banner';
import { QueryPlaceholder, type QueryStatus } from './QueryView';
import { useScrollRestoration } from './useScrollRestoration';

const RECYCLE_POOL_SIZE = 20;

interface PagedQuery extends QueryStatus {
    hasNextPage?: boolean;
    isFetchingNextPage?: boolean;
    isFetchNextPageError?: boolean;
    fetchNextPage?: () => unknown;
}

interface PagedListProps<Item> extends Omit<
    FlashListProps<Item>,
    'data' | 'ListEmptyComponent' | 'ListFooterComponent' | 'onContentSizeChange'
> {
    /** The result of an infinite query, or of a plain query for a list with one page. */
    query: PagedQuery;
    /** `undefined` until the first page arrives. */
    items: readonly Item[] | undefined;
    skeleton: ReactNode;
    empty?: ReactElement;
    footer?: ReactNode;
}

/** A list with its loading, empty, error, pull-to-refresh and next-page states. The content has the screen padding. */
export function PagedList<Item>(props: PagedListProps<Item>): ReactElement {
    const { query, items, skeleton, empty, footer, contentContainerStyle, onScroll, ...listProps } = props;
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const [isRefreshing, setIsRefreshing] = useState(false);
    const isFocused = useIsFocused();
    const listRef = useRef<FlashListRef<Item>>(null);
    const { recordOffset, restoreOffset } = useScrollRestoration(listRef);
    useScrollToTop(listRef);

    async function refreshList(): Promise<void> {
        setIsRefreshing(true);
        await query.refetch();
        setIsRefreshing(false);
    }

    // FlashList can report the end more than once for the same page, and a hidden list is always at its end.
    function loadNextPage(): void {
        if (isFocused && query.hasNextPage && !query.isFetching) {
            query.fetchNextPage?.();
        }
    }

    if (!items) {
        return <QueryPlaceholder query={query} skeleton={<View style={styles.content}>{skeleton}</View>} />;
    }

    const listFooter = (
        <>
            {query.isFetchingNextPage && (
                <ActivityIndicator accessible accessibilityLabel="Loading more" color={colors.textMuted} style={styles.status} />
            )}
            {query.isFetchNextPageError && !query.isFetching && (
                <Banner
                    tone="danger"
                    message={getErrorText(query.error)}
                    action={{ label: 'Retry', onPress: loadNextPage }}
                    style={styles.status}
                />
            )}
            {footer}
        </>
    );

    return (
        <FlashList
            ref={listRef}
            data={items}
            maxItemsInRecyclePool={RECYCLE_POOL_SIZE}
            onContentSizeChange={restoreOffset}
            onScroll={(event) => {
                recordOffset(event.nativeEvent);
                onScroll?.(event);
            }}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={loadNextPage}
            onEndReachedThreshold={1.5}
            refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshList} tintColor={colors.textMuted} />}
            ListEmptyComponent={empty}
            ListFooterComponent={listFooter}
            contentContainerStyle={StyleSheet.flatten([
                styles.content,
                { paddingBottom: insets.bottom + spacing.lg },
                items.length === 0 && styles.emptyContent,
                contentContainerStyle,
            ])}
            {...listProps}
        />
    );
}

const styles = StyleSheet.create({
    content: { padding: spacing.lg },
    emptyContent: { flexGrow: 1 },
    status: { marginVertical: spacing.lg },
});
