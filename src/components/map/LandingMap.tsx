import { type ReactElement, useMemo } from 'react';

import type { Position } from '../../domain';
import { getSurroundings } from '../../utils/bearing';
import { FittedMap, type MapLayoutProps } from './FittedMap';
import { createDotMarker, createFlightLines, createLandingMarker, createPlateMarker } from './mapShapes';

const EMPTY_VIEW_RADIUS_FT = 200;

interface LandingMapProps extends MapLayoutProps {
    /** The ballpark, which is framed when there are no home runs. */
    center: Position;
    /** A new array moves the camera. */
    homeRuns: { id: string; plate: Position; landing: Position }[];
    /** The home run that gets both pins and its line. Defaults to the first. */
    selectedId?: string;
}

/** A ballpark on satellite imagery, with a dot where each home run landed. */
export function LandingMap({ center: { lat, lng }, homeRuns, selectedId, ...layout }: LandingMapProps): ReactElement {
    const visiblePositions = useMemo(
        () =>
            homeRuns.length > 0
                ? homeRuns.flatMap(({ plate, landing }) => [plate, landing])
                : getSurroundings({ lat, lng }, EMPTY_VIEW_RADIUS_FT),
        [homeRuns, lat, lng]
    );
    const selected = homeRuns.find(({ id }) => id === selectedId) ?? homeRuns[0];
    const dots = homeRuns.map(({ id, landing }) => createDotMarker(`landing-${id}`, landing));

    return (
        <FittedMap
            {...layout}
            label={
                selected ? 'Satellite map of the ballpark, with the spots where home runs landed' : 'Satellite map of the ballpark'
            }
            visiblePositions={visiblePositions}
            shapes={{
                circles: [],
                lines: selected ? createFlightLines(selected.plate, selected.landing) : [],
                markers: selected ? [...dots, createPlateMarker(selected.plate), createLandingMarker(selected.landing)] : [],
            }}
        />
    );
}
