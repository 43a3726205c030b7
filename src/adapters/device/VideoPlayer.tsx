import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect } from 'react';

import type { VideoPlayerProps } from '../types';

export function VideoPlayer({ uri, headers, isPlaying, accessibilityLabel, onError, style }: VideoPlayerProps): ReactElement {
    const player = useVideoPlayer({ uri, headers });

    useEventListener(player, 'statusChange', ({ status }) => {
        if (status === 'error') onError?.();
    });

    useEffect(() => {
        if (isPlaying) player.play();
        else player.pause();
    }, [isPlaying, player]);

    return (
        <VideoView
            player={player}
            style={style}
            contentFit="contain"
            // Android's default SurfaceView ignores rounded corners and draws over neighboring pager pages.
            surfaceType="textureView"
            accessibilityLabel={accessibilityLabel}
        />
    );
}
