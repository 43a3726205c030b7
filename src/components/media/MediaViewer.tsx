import { type ReactElement, type ReactNode, useState } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdapters } from '../../adapters';
import type { MediaItem } from '../../state/api';
import { createThemedStyles, MIN_TOUCH_TARGET, spacing } from '../../styles';
import { Button, IconButton, Text } from '../common';
import { MediaImage } from './MediaImage';
import { describeMedia } from './mediaText';
import { PinchZoomView } from './PinchZoomView';
import { useMediaSource } from './useMediaSource';

export type ViewerItem = Pick<MediaItem, 'id' | 'kind'>;

function VideoPage({ mediaId, label }: { mediaId: string; label: string }): ReactElement {
    const { VideoPlayer } = useAdapters();
    const styles = useStyles();
    const source = useMediaSource(mediaId, 'content');
    const [hasFailed, setHasFailed] = useState(false);

    if (hasFailed) {
        return (
            <View style={styles.error}>
                <Text color="onMedia" align="center">
                    This video didn&apos;t play. Check your connection and try again.
                </Text>
                <Button variant="header" icon="refresh" label="Retry" onPress={() => setHasFailed(false)} />
            </View>
        );
    }
    return <VideoPlayer {...source} isPlaying accessibilityLabel={label} onError={() => setHasFailed(true)} style={styles.page} />;
}

interface MediaViewerProps<Item extends ViewerItem> {
    items: readonly Item[];
    initialIndex: number;
    onClose: () => void;
    /** A control for the visible item, at the end of the toolbar. */
    renderAction?: (item: Item) => ReactNode;
    /** Rendered below the visible item. */
    renderFooter?: (item: Item) => ReactNode;
    /** Modals that open over the viewer. iOS presents a second modal only from inside the first. */
    children?: ReactNode;
}

function ViewerContent<Item extends ViewerItem>({
    items,
    initialIndex,
    onClose,
    renderAction,
    renderFooter,
}: MediaViewerProps<Item>): ReactElement {
    const { Pager } = useAdapters();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const [pageIndex, setPageIndex] = useState(initialIndex);
    const visibleItem = items[pageIndex];

    // Only the visible page loads a full photo or a player.
    function renderPage(item: Item, index: number): ReactElement {
        const label = describeMedia(item, index, items.length);
        const isVisible = index === pageIndex;
        return (
            <View key={item.id} collapsable={false} style={styles.page}>
                {isVisible && item.kind === 'video' ? (
                    <VideoPage mediaId={item.id} label={label} />
                ) : (
                    <PinchZoomView>
                        <MediaImage mediaId={item.id} variant="thumbnail" contentFit="contain" />
                        {isVisible && <MediaImage mediaId={item.id} variant="content" contentFit="contain" label={label} />}
                    </PinchZoomView>
                )}
            </View>
        );
    }

    return (
        <View onAccessibilityEscape={onClose} style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
            <View style={styles.toolbar}>
                <IconButton variant="header" icon="close" label="Close" onPress={onClose} />
                {items.length > 1 && (
                    <View style={styles.stepper}>
                        <IconButton
                            variant="header"
                            icon="chevron-left"
                            label="Previous"
                            disabled={pageIndex === 0}
                            onPress={() => setPageIndex(pageIndex - 1)}
                        />
                        <Text variant="label" color="onMedia">{`${pageIndex + 1} of ${items.length}`}</Text>
                        <IconButton
                            variant="header"
                            icon="chevron-right"
                            label="Next"
                            disabled={pageIndex === items.length - 1}
                            onPress={() => setPageIndex(pageIndex + 1)}
                        />
                    </View>
                )}
                <View style={styles.action}>{visibleItem && renderAction?.(visibleItem)}</View>
            </View>
            <Pager pageIndex={pageIndex} onPageChange={setPageIndex} style={styles.page}>
                {items.map(renderPage)}
            </Pager>
            <View style={styles.footer}>{visibleItem && renderFooter?.(visibleItem)}</View>
        </View>
    );
}

/** Full-screen photos and video. It is open while mounted. */
export function MediaViewer<Item extends ViewerItem>(props: MediaViewerProps<Item>): ReactElement {
    return (
        <Modal
            aria-label="Photos and video"
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            onRequestClose={props.onClose}
        >
            <SafeAreaProvider>
                {/* On Android, a modal is outside the app's gesture root. */}
                <GestureHandlerRootView>
                    <ViewerContent {...props} />
                </GestureHandlerRootView>
            </SafeAreaProvider>
            {props.children}
        </Modal>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    viewer: { flex: 1, backgroundColor: colors.mediaBackground },
    toolbar: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.sm },
    action: { width: MIN_TOUCH_TARGET },
    stepper: { flexDirection: 'row', alignItems: 'center' },
    page: { flex: 1, overflow: 'hidden' },
    footer: { padding: spacing.lg },
    error: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.xl },
}));
