import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../common';
import { useMediaSource } from './useMediaSource';

const FADE_DURATION_MS = 150;

interface MediaImageProps {
    mediaId: string;
    variant: 'content' | 'thumbnail';
    contentFit?: 'cover' | 'contain';
    /** Omit it when the surrounding control carries the accessible name. */
    label?: string;
}

/** Fills its parent. Cached in memory only, so that hidden media and a signed-out account's media do not stay on disk. */
export function MediaImage({ mediaId, variant, contentFit = 'cover', label = '' }: MediaImageProps): ReactElement {
    const source = useMediaSource(mediaId, variant);
    const [failedUri, setFailedUri] = useState<string>();

    if (failedUri === source.uri) {
        return (
            <View accessible role="img" aria-label="Picture unavailable" style={[StyleSheet.absoluteFill, styles.error]}>
                <Icon name="image-off-outline" color="outlineStrong" />
            </View>
        );
    }
    return (
        <Image
            source={source}
            recyclingKey={source.uri}
            cachePolicy="memory"
            contentFit={contentFit}
            transition={FADE_DURATION_MS}
            accessibilityLabel={label}
            onError={() => setFailedUri(source.uri)}
            style={StyleSheet.absoluteFill}
        />
    );
}

const styles = StyleSheet.create({
    error: { alignItems: 'center', justifyContent: 'center' },
});
