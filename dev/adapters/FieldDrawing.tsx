import { type ReactElement, useId } from 'react';
import { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { fieldColors } from '../../src/styles';

// All lengths are in feet, with home plate at the origin and center field toward negative y.
const FENCE_FT = 225;
const WARNING_TRACK_FT = 9;
const INFIELD_FT = 122;
const BASE_PATH_FT = 70;
const MOUND_FT = 50;
const STRIPE_FT = 12;

const BASE_OFFSET = BASE_PATH_FT * Math.SQRT1_2;
const BASES = [
    { x: BASE_OFFSET, y: -BASE_OFFSET },
    { x: 0, y: -2 * BASE_OFFSET },
    { x: -BASE_OFFSET, y: -BASE_OFFSET },
];
const STRIPE_OFFSETS = Array.from({ length: 16 }, (_, index) => (index - 12) * 2 * STRIPE_FT);

function getSectorPath(radius: number): string {
    const corner = radius * Math.SQRT1_2;
    return `M0 0 L${-corner} ${-corner} A${radius} ${radius} 0 0 1 ${corner} ${-corner} Z`;
}

/** A youth field to scale. `feetPerPoint` keeps the chalk lines visible at every zoom. */
export function FieldDrawing({ feetPerPoint }: { feetPerPoint: number }): ReactElement {
    const clipId = useId();
    const outfieldPath = getSectorPath(FENCE_FT - WARNING_TRACK_FT);

    return (
        <G>
            <Defs>
                <ClipPath id={clipId}>
                    <Path d={outfieldPath} />
                </ClipPath>
            </Defs>
            <Path d={getSectorPath(FENCE_FT)} fill={fieldColors.warningTrack} />
            <Path d={outfieldPath} fill={fieldColors.grass} />
            <G clipPath={`url(#${clipId})`}>
                <G transform="rotate(45)">
                    {STRIPE_OFFSETS.map((x) => (
                        <Rect key={x} x={x} y={-FENCE_FT} width={STRIPE_FT} height={FENCE_FT} fill={fieldColors.grassStripe} />
                    ))}
                </G>
            </G>
            <Path d={getSectorPath(INFIELD_FT)} fill={fieldColors.dirt} />
            <Rect
                x={5}
                y={5}
                width={BASE_PATH_FT - 10}
                height={BASE_PATH_FT - 10}
                transform="rotate(-135)"
                fill={fieldColors.grass}
            />
            <Circle r={14} fill={fieldColors.dirt} />
            <Circle cy={-MOUND_FT} r={7} fill={fieldColors.dirt} />
            <Path d={getSectorPath(FENCE_FT)} fill="none" stroke={fieldColors.chalk} strokeWidth={1.5 * feetPerPoint} />
            {BASES.map(({ x, y }) => (
                <Circle key={x} cx={x} cy={y} r={2.5} fill={fieldColors.pin} />
            ))}
            <Path d="M-2 -4 H2 V-2 L0 0 L-2 -2 Z" fill={fieldColors.pin} />
        </G>
    );
}
