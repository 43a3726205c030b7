import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { MediaItem } from '../../state/api';
import { createThemedStyles, radius, spacing } from '../../styles';
import { Icon, Text, Touchable } from '../common';
import { MediaImage } from './MediaImage';
import { formatDuration } from './mediaText';

type MediaThumbnailProps = {
    media: Pick<MediaItem, 'id' | 'kind'> & Partial<Pick<MediaItem, 'durationS'>>;
    /** Must give the thumbnail a size. */
    style: StyleProp<ViewStyle>;
} & ({ onPress: () => void; label: string } | { onPress?: undefined; label?: undefined });

/** The thumbnail of a photo, or the poster of a video with a play badge. */
export function MediaThumbnail({ media, style, onPress, label }: MediaThumbnailProps): ReactElement {
    const styles = useStyles();
    const content = (
        <>
            <MediaImage mediaId={media.id} variant="thumbnail" />
            {media.kind === 'video' && (
                <View style={styles.playBadge}>
                    <Icon name="play" size={22} color="onMedia" />
                    {!!media.durationS && (
                        <Text variant="captionStrong" color="onMedia" allowFontScaling={false} style={styles.duration}>
                            {formatDuration(media.durationS)}
                        </Text>
                    )}
                </View>
            )}
        </>
    );

    if (!onPress) {
        return (
            <View aria-hidden style={[styles.frame, style]}>
                {content}
            </View>
        );
    }
    return (
        <Touchable label={label} onPress={() => onPress()} style={[styles.frame, style]}>
            {content}
        </Touchable>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    frame: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: radius.md,
        backgroundColor: colors.skeleton,
    },
    playBadge: {
        flexDirection: 'row',
        alignItems: 'center',
        padding: spacing.xs,
        borderRadius: radius.pill,
        backgroundColor: colors.overlay,
    },
    duration: { paddingRight: spacing.xs },
}));
