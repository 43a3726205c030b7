import { useMemo } from 'react';

import { selectApiUrl } from '../../state/config/configSlice';
import { useAppSelector } from '../../state/hooks';
import { selectToken } from '../../state/session/sessionSlice';

interface MediaSource {
    uri: string;
    headers?: Record<string, string>;
}

/** Sends the session token, because media that is not public is served only to its owner and to reviewers. */
export function useMediaSource(mediaId: string, variant: 'content' | 'thumbnail'): MediaSource {
    const apiUrl = useAppSelector(selectApiUrl);
    const token = useAppSelector(selectToken);

    return useMemo(
        () => ({ uri: `${apiUrl}/media/${mediaId}/${variant}`, headers: token ? { Authorization: `Bearer ${token}` } : undefined }),
        [apiUrl, mediaId, token, variant]
    );
}
