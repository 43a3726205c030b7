import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { fieldColors, sceneColors } from '../../styles';

const BAND_RADII_FT = [900, 500, 450, 400, 350, 300, 250, 200, 150];
const INFIELD_RADIUS_FT = 105;
const BASE_OFFSET_FT = 46;

/** Fair territory up to `radiusFt`, with home plate at the origin and center field up. */
function createSectorPath(radiusFt: number): string {
    const offset = radiusFt * Math.SQRT1_2;
    return `M0 0L${-offset} ${-offset}A${radiusFt} ${radiusFt} 0 0 1 ${offset} ${-offset}Z`;
}

interface DistanceDiagramProps {
    distanceFt: number;
    /** Must give the diagram a size. The drawing fills it at any aspect ratio. */
    style: StyleProp<ViewStyle>;
}

/** Range bands and a straight line to scale. It has no fence and no direction, because neither is known. */
export function DistanceDiagram({ distanceFt, style }: DistanceDiagramProps): ReactElement {
    // One unit is 1% of the line, so that markers keep their size at any distance.
    const unit = distanceFt / 100;
    const viewBox = [-30 * unit, -122 * unit, 60 * unit, 136 * unit].join(' ');
    return (
        <View aria-hidden style={style}>
            <Svg width="100%" height="100%" viewBox={viewBox}>
                <Rect x={-2000} y={-2000} width={4000} height={4000} fill={fieldColors.foulGround} />
                {BAND_RADII_FT.map((radiusFt, index) => (
                    <Path
                        key={radiusFt}
                        d={createSectorPath(radiusFt)}
                        fill={index % 2 ? fieldColors.grass : fieldColors.grassStripe}
                    />
                ))}
                <Path d={createSectorPath(INFIELD_RADIUS_FT)} fill={fieldColors.dirt} />
                <Path
                    d={`M0 0l${-BASE_OFFSET_FT} ${-BASE_OFFSET_FT}L0 ${-2 * BASE_OFFSET_FT}l${BASE_OFFSET_FT} ${BASE_OFFSET_FT}Z`}
                    fill={fieldColors.grass}
                    stroke={fieldColors.chalk}
                    strokeWidth={0.6 * unit}
                />
                <Path d="M-640 -640L0 0L640 -640" fill="none" stroke={fieldColors.chalk} strokeWidth={unit} />
                <Path d={`M0 0V${-distanceFt}`} stroke={sceneColors.amber} strokeWidth={2.6 * unit} />
                <Circle cy={-distanceFt} r={12 * unit} fill={sceneColors.amber} opacity={0.4} />
                <Circle cy={-distanceFt} r={5 * unit} fill={fieldColors.pin} stroke={sceneColors.night} strokeWidth={1.4 * unit} />
                <Path
                    d="M-4.5 -4H4.5V1.5L0 6L-4.5 1.5Z"
                    transform={`scale(${unit})`}
                    fill={fieldColors.pin}
                    stroke={sceneColors.night}
                    strokeWidth={1.2}
                />
            </Svg>
        </View>
    );
}
