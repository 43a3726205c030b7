import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { fieldColors, sceneColors } from '../../styles';

const UNIT_RADIUS = 50;
const SEAMS_PATH = 'M-37 -33Q-22 0 -37 33M37 -33Q22 0 37 33';

interface BaseballProps {
    x: number;
    y: number;
    radius: number;
    rotationDeg?: number;
    colors?: { ball: string; seam: string; silhouette: string };
}

const DEFAULT_COLORS = { ball: fieldColors.pin, seam: fieldColors.stitch, silhouette: sceneColors.night };

/** An SVG group; render it inside `Svg`. */
export function Baseball({ x, y, radius, rotationDeg = 0, colors = DEFAULT_COLORS }: BaseballProps): ReactElement {
    const scale = radius / UNIT_RADIUS;
    const hasStitches = radius > 16;
    return (
        <G transform={`translate(${x} ${y}) rotate(${rotationDeg}) scale(${scale})`}>
            <Circle r={UNIT_RADIUS} fill={colors.ball} stroke={colors.silhouette} strokeWidth={(hasStitches ? 2.5 : 1.2) / scale} />
            <Path d={SEAMS_PATH} fill="none" stroke={colors.seam} strokeWidth={hasStitches ? 1.5 : 8} />
            {hasStitches && <Path d={SEAMS_PATH} fill="none" stroke={colors.seam} strokeWidth={7} strokeDasharray="1.8 5.2" />}
        </G>
    );
}
