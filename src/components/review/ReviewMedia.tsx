import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MediaItem } from '../../state/api';
import { spacing } from '../../styles';
import { formatCount } from '../../utils/format';
import { IconButton, Text } from '../common';
import { MediaThumbnail } from '../media/MediaThumbnail';
import { MediaViewer } from '../media/MediaViewer';

const REMOVED_OPACITY = 0.25;

interface ReviewMediaProps {
    media: MediaItem[];
    removedIds?: string[];
    /** Lets the reviewer leave out any photo but the last. */
    onToggle?: (mediaId: string) => void;
}

export function ReviewMedia({ media, removedIds = [], onToggle }: ReviewMediaProps): ReactElement {
    const [viewerIndex, setViewerIndex] = useState<number | null>(null);
    const canRemove = media.length - removedIds.length > 1;

    return (
        <>
            <View style={styles.grid}>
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
                            {onToggle && (isRemoved || canRemove) && (
                                <IconButton
                                    variant="overlay"
                                    icon={isRemoved ? 'undo' : 'trash-can-outline'}
                                    label={`${isRemoved ? 'Keep' : 'Remove'} ${name}`}
                                    onPress={() => onToggle(item.id)}
                                    style={styles.toggle}
                                />
                            )}
                        </View>
                    );
                })}
            </View>
            {removedIds.length > 0 && (
                <Text variant="label" color="danger" aria-live="polite">
                    {`${formatCount(removedIds.length, 'photo')} will be removed when you approve.`}
                </Text>
            )}
            {viewerIndex !== null && <MediaViewer items={media} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />}
        </>
    );
}

/** Loads thumbnails into the image cache without showing them. */
export function MediaPreloader({ media }: { media: MediaItem[] }): ReactElement {
    return (
        <View aria-hidden style={styles.preloader}>
            {media.map((item) => (
                <MediaThumbnail key={item.id} media={item} style={StyleSheet.absoluteFill} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
    cell: { width: '50%', padding: spacing.xs },
    thumbnail: { aspectRatio: 4 / 3 },
    removed: { opacity: REMOVED_OPACITY },
    toggle: { position: 'absolute', top: spacing.sm, right: spacing.sm },
    preloader: { position: 'absolute', width: '50%', aspectRatio: 4 / 3, opacity: 0, pointerEvents: 'none' },
});
