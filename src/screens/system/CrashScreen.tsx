import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyArtwork } from '../../components/artwork/EmptyArtwork';
import { EmptyState, Screen, TabHeader } from '../../components/common';

/** Replaces the whole navigator after a render error, so it uses no navigation. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
    return (
        <Screen header={<TabHeader title="Big Fly" />}>
            <EmptyState
                artwork={<EmptyArtwork name="foulBall" />}
                title="We dropped the ball"
                message="Something went wrong in the app. Your players and drafts are safe."
                action={{ label: 'Try again', icon: 'refresh', onPress: retry }}
            />
        </Screen>
    );
}
