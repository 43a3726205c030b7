import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { BallparkSearch } from '../../components/ballparks/BallparkSearch';
import { BackHeader, OfflineBanner, Screen } from '../../components/common';

export function BallparkSearchScreen(): ReactElement {
    return (
        <Screen header={<BackHeader title="Ballpark maps" />}>
            <OfflineBanner message="Search needs a connection." />
            <BallparkSearch onSelect={({ id }) => router.push(`/ballparks/${id}`)} />
        </Screen>
    );
}
