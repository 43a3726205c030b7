import type { ReactElement } from 'react';

import type { Position } from '../../../domain';
import { Banner } from '../../common';
import { isPlateTooFar, type PinState } from './pinState';

interface PinNoticeProps {
    state: PinState;
    ballpark: Position & { name: string };
    imageryProblem: 'offline' | 'timeout' | null;
    onAddField: (plate: Position) => void;
    onUseGrid: () => void;
}

/** The one problem that matters most, with its remedy. */
export function PinNotice({ state, ballpark, imageryProblem, onAddField, onUseGrid }: PinNoticeProps): ReactElement | null {
    const { plate } = state.pins;

    if (plate && isPlateTooFar(plate, ballpark)) {
        return (
            <Banner
                fullWidth
                tone="warning"
                message={`Home plate is too far from ${ballpark.name}.`}
                action={{ label: 'Add this field', onPress: () => onAddField(plate) }}
            />
        );
    }
    if (!imageryProblem || state.surface === 'grid') return null;
    return (
        <Banner
            fullWidth
            tone="warning"
            icon="cloud-off-outline"
            message={imageryProblem === 'offline' ? "You're offline, so the map may not load." : 'The map is slow to load.'}
            action={{ label: 'Measure on a grid instead', onPress: onUseGrid }}
        />
    );
}
