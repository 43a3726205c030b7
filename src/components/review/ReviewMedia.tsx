import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MediaItem } from '../../state/api';
import { COMPACT_FONT_SCALE, createThemedStyles, MIN_TOUCH_TARGET, radius, spacing } from '../../styles';
import { Icon, Text, Touchable } from '../common';
import { MediaThumbnail } from '../media/MediaThumbnail';
import { MediaViewer } from '../media/MediaViewer';

const REMOVED_OPACITY = 0.15;
// One short row, so that all the media of a home run is on screen with the Approve button.
const THUMBNAIL_HEIGHT = 92;

interface ReviewMediaProps {
    media: MediaItem[];
    removedIds?: string[];
    /** Lets the reviewer leave out any photo but the last. */
    onToggle?: (mediaId: string) => void;
}

export function ReviewMedia({ media, removedIds = [], onToggle }: ReviewMediaProps): ReactElement {
    const styles = useStyles();
    const [viewerIndex, setViewerIndex] = useState<number | null>(null);
    const canRemove = media.length - removedIds.length > 1;

    return (
        <>
            <View style={styles.row}>
                {media.map((item, index) => {
                    const isRemoved = removedIds.includes(item.id);
                    const name = item.kind === 'video' ? 'video' : `photo ${index + 1}`;
                    return (
                        <View key={item.id} style={styles.cell}>
                            <View style={isRemoved && styles.removed}>
                                <MediaThumbnail
                                    media={item}
                                    label={`Open ${name}`}
                                    onPress={() => setViewerIndex(index)}
                                    style={styles.thumbnail}
                                />
                            </View>
                            {isRemoved && (
                                <Text
                                    variant="captionStrong"
                                    color="danger"
                                    align="center"
                                    aria-live="polite"
                                    maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                                    style={styles.removedLabel}
                                >
                                    Will be removed
                                </Text>
                            )}
                            {onToggle && (isRemoved || canRemove) && (
                                <Touchable
                                    label={`${isRemoved ? 'Keep' : 'Remove'} ${name}`}
                                    onPress={() => onToggle(item.id)}
                                    style={styles.toggle}
                                >
                                    <View style={styles.toggleDisc}>
                                        <Icon name={isRemoved ? 'undo' : 'close'} size={18} color="onHeader" />
                                    </View>
                                </Touchable>
                            )}
                        </View>
                    );
                })}
            </View>
            {viewerIndex !== null && <MediaViewer items={media} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />}
        </>
    );
}

/** Loads thumbnails into the image cache without showing them. */
export function MediaPreloader({ media }: { media: MediaItem[] }): ReactElement {
    const styles = useStyles();

    return (
        <View aria-hidden style={styles.preloader}>
            {media.map((item) => (
                <MediaThumbnail key={item.id} media={item} style={StyleSheet.absoluteFill} />
            ))}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    cell: { flex: 1, minWidth: '21%', maxWidth: '50%' },
    thumbnail: { height: THUMBNAIL_HEIGHT },
    removed: { opacity: REMOVED_OPACITY },
    removedLabel: { position: 'absolute', left: 0, right: 0, bottom: spacing.sm, pointerEvents: 'none' },
    toggle: {
        position: 'absolute',
        top: 0,
        right: 0,
        width: MIN_TOUCH_TARGET,
        height: MIN_TOUCH_TARGET,
        alignItems: 'flex-end',
        padding: spacing.xs,
    },
    toggleDisc: { padding: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.overlay },
    preloader: { position: 'absolute', width: '50%', height: THUMBNAIL_HEIGHT, opacity: 0, pointerEvents: 'none' },
}));
