import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../adapters';
import type { MediaItem } from '../../state/api';
import { createThemedStyles, radius, spacing } from '../../styles';
import { describeMedia } from './mediaText';
import { MediaThumbnail } from './MediaThumbnail';

interface MediaCarouselProps {
    items: readonly MediaItem[];
    onOpen: (index: number) => void;
    /** A control for the visible item, drawn in the top right corner. */
    renderAction: (item: MediaItem) => ReactNode;
}

/** Swipeable previews. A video shows its poster. */
export function MediaCarousel({ items, onOpen, renderAction }: MediaCarouselProps): ReactElement | null {
    const { Pager } = useAdapters();
    const styles = useStyles();
    const [selectedIndex, setSelectedIndex] = useState(0);
    // A refetch can remove the selected item.
    const pageIndex = Math.min(selectedIndex, items.length - 1);
    const visibleItem = items[pageIndex];

    if (!visibleItem) {
        return null;
    }
    return (
        <View style={styles.carousel}>
            <Pager pageIndex={pageIndex} onPageChange={setSelectedIndex} style={StyleSheet.absoluteFill}>
                {items.map((item, index) => (
                    <View key={item.id} collapsable={false} style={styles.page}>
                        <MediaThumbnail
                            media={item}
                            label={`${item.kind === 'video' ? 'Play' : 'Open'} ${describeMedia(item, index, items.length)}`}
                            onPress={() => onOpen(index)}
                            style={styles.page}
                        />
                    </View>
                ))}
            </Pager>
            <View style={styles.action}>{renderAction(visibleItem)}</View>
            {items.length > 1 && (
                <View aria-hidden style={styles.dots}>
                    {items.map(({ id }, index) => (
                        <View key={id} style={[styles.dot, index === pageIndex && styles.selectedDot]} />
                    ))}
                </View>
            )}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    carousel: { width: '100%', aspectRatio: 3 / 2, alignItems: 'center', overflow: 'hidden', borderRadius: radius.lg },
    page: { flex: 1, borderRadius: 0 },
    action: { position: 'absolute', top: spacing.sm, right: spacing.sm },
    dots: {
        position: 'absolute',
        bottom: spacing.sm,
        flexDirection: 'row',
        gap: spacing.xs,
        padding: 6,
        borderRadius: radius.pill,
        backgroundColor: colors.overlay,
        pointerEvents: 'none',
    },
    dot: { width: 6, height: 6, borderRadius: radius.pill, backgroundColor: colors.onHeaderMuted },
    selectedDot: { width: 16, backgroundColor: colors.accent },
}));
