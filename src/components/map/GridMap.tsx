import type { ReactElement } from 'react';
import { Path, Rect, Text } from 'react-native-svg';

import type { MapSurfaceProps } from '../../adapters';
import { FEET_PER_METER, type Position } from '../../domain';
import { fieldColors, fontFamilies, spacing } from '../../styles';
import { getMetersPerPoint, projectPosition, type Viewport } from '../../utils/mapProjection';
import { VectorMap } from './VectorMap';

const SMALLEST_SQUARE_FT = 25;
const MIN_SQUARE_POINTS = 28;

function getLineOffsets(origin: number, step: number, length: number): number[] {
    const first = origin % step;
    return Array.from({ length: Math.ceil(length / step) + 1 }, (_, index) => first + index * step);
}

function Grid({ origin, viewport }: { origin: Position; viewport: Viewport }): ReactElement {
    const { width, height } = viewport.size;
    const feetPerPoint = getMetersPerPoint(viewport.camera) * FEET_PER_METER;
    const doublingCount = Math.max(0, Math.ceil(Math.log2((MIN_SQUARE_POINTS * feetPerPoint) / SMALLEST_SQUARE_FT)));
    const squareFt = SMALLEST_SQUARE_FT * 2 ** doublingCount;
    const { x, y } = projectPosition(origin, viewport);
    const lines = [
        ...getLineOffsets(x, squareFt / feetPerPoint, width).map((offset) => `M${offset} 0V${height}`),
        ...getLineOffsets(y, squareFt / feetPerPoint, height).map((offset) => `M0 ${offset}H${width}`),
    ];

    return (
        <>
            <Rect width={width} height={height} fill={fieldColors.foulGround} />
            <Path d={lines.join('')} stroke={fieldColors.gridLine} />
            <Text x={spacing.md} y={height - spacing.sm} fill={fieldColors.chalk} fontFamily={fontFamilies.semiBold} fontSize={12}>
                {`Each square is ${squareFt} ft. North is up.`}
            </Text>
        </>
    );
}

/** The fallback for when imagery does not load: a plain grid, to scale, with lines crossing at `origin`. */
export function GridMap({ origin, ...props }: MapSurfaceProps & { origin: Position }): ReactElement {
    return <VectorMap {...props} renderGround={(viewport) => <Grid origin={origin} viewport={viewport} />} />;
}
