import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { Baseball } from '../../artwork/Baseball';
import { CardText } from '../CardText';
import type { MotifProps } from './motifProps';

const FIREBALLS = [
    { x: 34, y: 62, rotationDeg: -22, scale: 1 },
    { x: 167, y: 54, rotationDeg: 20, scale: 1 },
    { x: 140, y: 25, rotationDeg: 14, scale: 0.65 },
    { x: 61, y: 27, rotationDeg: -14, scale: 0.65 },
    { x: 23, y: 124, rotationDeg: -30, scale: 0.65 },
    { x: 179, y: 118, rotationDeg: 30, scale: 0.65 },
];
const TRAIL_PATH = 'M-15 0A15 15 0 0 1 15 0Q16 20 9 42L6 28Q5 50 0 68Q-5 50 -6 30L-10 46Q-16 20 -15 0Z';
const FLAME_PATH =
    'M100 196C62 196 42 170 44 140C45 120 56 110 55 90C64 96 69 104 70 112C70 80 100 66 96 30C120 46 132 70 129 98' +
    'C136 94 141 86 142 76C153 94 157 116 157 138C158 172 136 196 100 196Z';
const CORE_PATH = 'M100 190C74 190 60 172 61 150C62 116 96 108 102 78C116 100 140 118 140 150C140 174 124 190 100 190Z';
const GROUND_FIRE_PATH = `M0 230V196${'q10 -4 9 -22q12 10 11 22q8 -3 9 -12q6 6 4.4 12'.repeat(6)}V230Z`;

/** A flame between burning baseballs. Higher levels add baseballs. */
export function MultiHomeRunMotif({ card, level, palette }: MotifProps): ReactElement {
    const isFirstDay = card.threshold === 1;
    const fireballCount = level === 3 ? FIREBALLS.length : level + 2;
    return (
        <G>
            {FIREBALLS.slice(0, fireballCount).map(({ x, y, rotationDeg, scale }) => (
                <G key={x} transform={`translate(${x} ${y}) rotate(${rotationDeg}) scale(${scale})`}>
                    <Path d={TRAIL_PATH} fill={palette.accent} />
                    <Path d="M-10 4H10Q7 26 0 44Q-7 26 -10 4Z" fill={palette.glow} />
                    <Baseball x={0} y={0} radius={11.5} rotationDeg={30} colors={palette} />
                </G>
            ))}
            <Path d={GROUND_FIRE_PATH} fill={palette.midground} />
            <Path d={FLAME_PATH} fill={palette.accent} stroke={palette.silhouette} strokeWidth={2.5} strokeLinejoin="round" />
            <Path d={FLAME_PATH} fill={palette.glow} opacity={0.55} transform="translate(16 28) scale(0.84)" />
            <Path d={CORE_PATH} fill={palette.ball} />
            <CardText x={98} y={163} fontSize={58} fill={palette.ink}>
                {isFirstDay ? '2' : card.threshold}
            </CardText>
            <CardText variant="caption" y={177} fontSize={11} fill={palette.ink}>
                {isFirstDay ? 'IN A DAY' : 'BIG DAYS'}
            </CardText>
        </G>
    );
}
