import { useCallback, useEffect, useState } from 'react';

import { useAdapters } from '../../adapters';
import type { Position } from '../../domain';

// About 110 m: enough to sort ballparks, and the server never learns the exact position.
const COORDINATE_DECIMAL_COUNT = 3;

export type NearbyState =
    | { status: 'idle' | 'locating' | 'unavailable' }
    | { status: 'denied'; canAskAgain: boolean }
    | { status: 'located'; position: Position };

function roundCoordinate(degrees: number): number {
    return Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT));
}

/** Locates without a prompt when permission is already granted, also on return from Settings. Only `locateDevice` prompts. */
export function useNearbyPosition(): { nearby: NearbyState; locateDevice: () => void } {
    const { location, system } = useAdapters();
    const [nearby, setNearby] = useState<NearbyState>({ status: 'idle' });
    const canLocateAutomatically = nearby.status === 'idle' || nearby.status === 'denied';

    const locateDevice = useCallback(async () => {
        setNearby({ status: 'locating' });
        const result = await location.getCurrentFix();
        if ('fix' in result) {
            setNearby({
                status: 'located',
                position: { lat: roundCoordinate(result.fix.lat), lng: roundCoordinate(result.fix.lng) },
            });
        } else {
            setNearby(result.status === 'denied' ? result : { status: 'unavailable' });
        }
    }, [location]);

    const locateIfPermitted = useCallback(
        () => location.getPermission().then((permission) => (permission === 'granted' ? locateDevice() : undefined)),
        [locateDevice, location]
    );

    useEffect(() => {
        void locateIfPermitted();
    }, [locateIfPermitted]);

    useEffect(
        () => (canLocateAutomatically ? system.subscribeToForeground(locateIfPermitted) : undefined),
        [canLocateAutomatically, locateIfPermitted, system]
    );

    return { nearby, locateDevice };
}
