import axios from 'axios';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';

import type { VideoPlayerProps } from '../../src/adapters/types';

/** A `<video>` element cannot send headers, so the file is downloaded first. */
export function VideoPlayer({ uri, headers, isPlaying, accessibilityLabel, onError, style }: VideoPlayerProps): ReactElement {
    const videoRef = useRef<HTMLVideoElement>(null);
    const [objectUrl, setObjectUrl] = useState<string>();

    const downloadVideo = useEffectEvent((url: string) => axios.get<Blob>(url, { headers, responseType: 'blob' }));
    const reportError = useEffectEvent(() => onError?.());

    useEffect(() => {
        downloadVideo(uri).then(
            ({ data }) => setObjectUrl(URL.createObjectURL(data)),
            () => reportError()
        );
    }, [uri]);

    useEffect(() => {
        if (!objectUrl) return;
        // A browser may refuse to start playback; the controls then remain available.
        if (isPlaying) videoRef.current?.play().catch(() => undefined);
        else videoRef.current?.pause();
    }, [isPlaying, objectUrl]);

    return (
        <View style={style}>
            <video
                ref={videoRef}
                src={objectUrl}
                controls
                playsInline
                aria-label={accessibilityLabel}
                onError={onError}
                style={{ position: 'absolute', width: '100%', height: '100%' }}
            />
        </View>
    );
}
