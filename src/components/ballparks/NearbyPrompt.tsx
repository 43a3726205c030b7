import type { ReactElement } from 'react';

import { useAdapters } from '../../adapters';
import { Banner, Button } from '../common';
import type { NearbyState } from './useNearbyPosition';

interface NearbyPromptProps {
    nearby: NearbyState;
    onLocate: () => void;
}

export function NearbyPrompt({ nearby, onLocate }: NearbyPromptProps): ReactElement | null {
    const { system } = useAdapters();

    switch (nearby.status) {
        case 'located':
            return null;
        case 'denied':
            return (
                <Banner
                    icon="map-marker-off-outline"
                    title="Location is off."
                    message="Search by name, or allow location to see the fields near you."
                    action={
                        nearby.canAskAgain
                            ? { label: 'Allow location', onPress: onLocate }
                            : { label: 'Open Settings', onPress: system.openSettings }
                    }
                />
            );
        case 'unavailable':
            return (
                <Banner
                    tone="warning"
                    icon="crosshairs-question"
                    title="We couldn't find you."
                    message="Check that location services are on, or search by name."
                    action={{ label: 'Try again', onPress: onLocate }}
                />
            );
        default:
            return (
                <Button
                    variant="secondary"
                    icon="crosshairs-gps"
                    label="Show fields near me"
                    busy={nearby.status === 'locating'}
                    onPress={onLocate}
                />
            );
    }
}
