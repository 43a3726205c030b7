import type { ReactElement } from 'react';

import { isConnectionError } from '../../state/api/apiError';
import { getErrorText } from '../../utils/errorText';
import { EmptyArtwork } from '../artwork/EmptyArtwork';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
    error: unknown;
    onRetry: () => void;
    isRetrying?: boolean;
}

export function ErrorState({ error, onRetry, isRetrying }: ErrorStateProps): ReactElement {
    const isOffline = isConnectionError(error);

    return (
        <EmptyState
            artwork={<EmptyArtwork name={isOffline ? 'offline' : 'foulBall'} />}
            title={isOffline ? 'No connection' : "That didn't load"}
            message={getErrorText(error)}
            action={{ label: 'Retry', icon: 'refresh', busy: isRetrying, onPress: onRetry }}
        />
    );
}
