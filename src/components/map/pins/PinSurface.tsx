import type { ReactElement } from 'react';

import { type MapCamera, type MapShapes, type MapSurfaceProps, useAdapters } from '../../../adapters';
import type { Position } from '../../../domain';
import { getBearing } from '../../../utils/bearing';
import { getMetersPerPoint } from '../../../utils/mapProjection';
import { GridMap } from '../GridMap';
import { createFlightLines, createLandingMarker, createPlateMarker, createRingLabels, createRings } from '../mapShapes';
import { applyPreview, type PinPreview, usePinPreview } from './PinPreview';
import { getOutfieldBearing, type Pins, type PinState } from './pinState';

const LABEL_STEP_DEGREES = 90;
const LABEL_OFFSET_DEGREES = -10;
// Farther out, the rings are closer together than their labels are tall.
const MAX_LABELED_METERS_PER_POINT = 0.9;

interface PinSurfaceProps extends Omit<MapSurfaceProps, 'shapes' | 'isInteractive'> {
    state: PinState;
    ballpark: Position;
    camera: MapCamera;
}

/** Faces the side of the field in use, in coarse steps so that the labels stay still while a pin is adjusted. */
function getLabelBearing({ plate, landing }: Pins, ballpark: Position): number {
    const bearing = plate && landing ? getBearing(plate, landing) : getOutfieldBearing(plate ?? ballpark, ballpark);
    return Math.round(bearing / LABEL_STEP_DEGREES) * LABEL_STEP_DEGREES + LABEL_OFFSET_DEGREES;
}

function getShapes(state: PinState, preview: PinPreview | null, ballpark: Position, hasLabels: boolean): MapShapes {
    const { plate, landing } = applyPreview(state.pins, preview);
    if (!plate) return { circles: [], lines: [], markers: [] };

    const activePin = preview?.pin ?? state.activePin;
    return {
        circles: createRings(plate),
        lines: landing ? createFlightLines(plate, landing) : [],
        markers: [
            ...(hasLabels ? createRingLabels(plate, getLabelBearing(state.pins, ballpark)) : []),
            createPlateMarker(plate, activePin === 'plate'),
            ...(landing ? [createLandingMarker(landing, activePin === 'landing')] : []),
        ],
    };
}

/** The satellite map or the grid, with the pins, line and rings. The map draws them itself, so they stay in step with a pan. */
export function PinSurface({ state, ballpark, camera, ...props }: PinSurfaceProps): ReactElement {
    const { SatelliteMap } = useAdapters();
    const shapes = getShapes(state, usePinPreview(), ballpark, getMetersPerPoint(camera) <= MAX_LABELED_METERS_PER_POINT);

    if (state.surface === 'grid') return <GridMap {...props} origin={ballpark} shapes={shapes} isInteractive />;
    return <SatelliteMap {...props} shapes={shapes} isInteractive />;
}
