import { type ReactElement, useMemo } from 'react';

import { getDistanceFt, type Position } from '../../domain';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { getBearing, movePosition } from '../../utils/bearing';
import { FittedMap, type MapLayoutProps } from './FittedMap';
import { createFlightLines, createLandingMarker, createPlateMarker } from './mapShapes';

interface FieldMapProps extends MapLayoutProps {
    plate: Position;
    landing: Position;
    /** Draws the line from home plate to the landing pin on mount. */
    animateLine?: boolean;
}

/** One home run on satellite imagery: home plate, the landing pin and the line between them. */
export function FieldMap({ plate, landing, animateLine = false, ...layout }: FieldMapProps): ReactElement {
    const progress = useEntranceProgress(animateLine);
    const distanceFt = getDistanceFt(plate, landing);
    const lineEnd = progress < 1 ? movePosition(plate, getBearing(plate, landing), distanceFt * progress) : landing;

    // Keyed by coordinates, because callers build the position objects on each render.
    const visiblePositions = useMemo(
        () => [
            { lat: plate.lat, lng: plate.lng },
            { lat: landing.lat, lng: landing.lng },
        ],
        [plate.lat, plate.lng, landing.lat, landing.lng]
    );

    return (
        <FittedMap
            {...layout}
            label={`Satellite map: the ball landed ${distanceFt} feet from home plate`}
            visiblePositions={visiblePositions}
            shapes={{
                circles: [],
                lines: createFlightLines(plate, lineEnd),
                markers: [createPlateMarker(plate), createLandingMarker(landing)],
            }}
        />
    );
}
