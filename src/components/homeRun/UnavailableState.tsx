import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getErrorStatus } from '../../state/api';
import { EmptyArtwork } from '../artwork/EmptyArtwork';
import { EmptyState } from '../common';

/** True for hidden or deleted content (404), and for a link whose id is malformed (400). */
export function isUnavailableError(error: unknown): boolean {
    const status = getErrorStatus(error);
    return status === 404 || status === 400;
}

export function UnavailableState({ noun }: { noun: string }): ReactElement {
    return (
        <EmptyState
            artwork={<EmptyArtwork name="foulBall" />}
            title={`This ${noun} isn't available`}
            message="It may be waiting for review, or it may have been removed."
            action={{ label: 'Go to Leaderboards', onPress: () => router.dismissTo('/') }}
        />
    );
}
