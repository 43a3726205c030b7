import { type ReactElement, useEffect, useState } from 'react';
import { G, Rect } from 'react-native-svg';

import type { MapSurfaceProps } from '../../src/adapters/types';
import { VectorMap } from '../../src/components/map/VectorMap';
import { FEET_PER_METER, getOffset, offsetPosition, type Position } from '../../src/domain';
import { fieldColors } from '../../src/styles';
import { getMetersPerPoint, projectPosition, type Viewport } from '../../src/utils/mapProjection';
import { getDeviceSettings } from './deviceControl';
import { FieldDrawing } from './FieldDrawing';

const PLATE_SOUTH_OF_CENTER_M = 45;
const HEADING_STEP_DEGREES = 60;

interface FieldPose {
    plate: Position;
    headingDegrees: number;
}

/** Puts the field under the pins that the map opens with, or else just south of its center. */
function getFieldPose({ shapes, targetCamera }: Pick<MapSurfaceProps, 'shapes' | 'targetCamera'>): FieldPose {
    const plate =
        shapes.markers.find(({ id }) => id === 'plate')?.position ??
        offsetPosition(targetCamera.center, { eastM: 0, northM: -PLATE_SOUTH_OF_CENTER_M });
    const offsets = shapes.markers.filter(({ id }) => id.startsWith('landing')).map(({ position }) => getOffset(plate, position));
    const eastM = offsets.reduce((sum, offset) => sum + offset.eastM, 0);
    const northM = offsets.reduce((sum, offset) => sum + offset.northM, 0);
    const bearingDegrees = (Math.atan2(eastM, northM) * 180) / Math.PI;
    const isFairFacingNorth = Math.abs(bearingDegrees) < 45;
    return {
        plate,
        headingDegrees: isFairFacingNorth ? 0 : Math.round(bearingDegrees / HEADING_STEP_DEGREES) * HEADING_STEP_DEGREES,
    };
}

/** Draws a field to scale where a phone shows satellite imagery. */
export function SatelliteMap(props: MapSurfaceProps): ReactElement {
    const { onLoad } = props;
    const [{ plate, headingDegrees }] = useState(() => getFieldPose(props));
    const [hasImagery] = useState(() => !getDeviceSettings().isImageryUnavailable);

    useEffect(() => {
        if (hasImagery) onLoad?.();
    }, [hasImagery, onLoad]);

    function renderGround(viewport: Viewport): ReactElement {
        const { x, y } = projectPosition(plate, viewport);
        const feetPerPoint = getMetersPerPoint(viewport.camera) * FEET_PER_METER;
        return (
            <>
                <Rect {...viewport.size} fill={hasImagery ? fieldColors.foulGround : fieldColors.sky} />
                {hasImagery && (
                    <G transform={`translate(${x} ${y}) rotate(${headingDegrees}) scale(${1 / feetPerPoint})`}>
                        <FieldDrawing feetPerPoint={feetPerPoint} />
                    </G>
                )}
            </>
        );
    }

    return <VectorMap {...props} renderGround={renderGround} />;
}
