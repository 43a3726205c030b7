import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyArtwork } from '../../components/artwork/EmptyArtwork';
import { BackHeader, EmptyState, Screen } from '../../components/common';

export function NotFoundScreen(): ReactElement {
    return (
        <Screen header={<BackHeader title="Not found" />}>
            <EmptyState
                artwork={<EmptyArtwork name="foulBall" />}
                title="Foul ball"
                message="That link doesn't lead anywhere. It may be mistyped, or the page may have been removed."
                action={{ label: 'Go to Leaderboards', onPress: () => router.dismissTo('/') }}
            />
        </Screen>
    );
}
