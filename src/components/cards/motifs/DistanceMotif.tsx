import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { Baseball } from '../../artwork/Baseball';
import { createDotsPath } from '../../artwork/paths';
import { CardText } from '../CardText';
import type { MotifProps } from './motifProps';

/** What the ball flies past at each level, centered on the origin: `body` is filled, `detail` is filled over it. */
const SKY_OBJECTS = [
    {
        name: 'birds',
        body: 'M-26 -6q10 -9 17 1q7 -10 17 -3q-10 -1 -17 10q-7 -10 -17 -8ZM2 14q7 -6 12 1q5 -7 12 -2q-7 -1 -12 7q-5 -7 -12 -6ZM8 -22q6 -5 10 1q4 -6 10 -2q-6 0 -10 6q-4 -6 -10 -5Z',
        detail: '',
    },
    {
        name: 'kite',
        body: 'M6 -28L22 -8L-4 16L-14 -14ZM-4 16q-3 10 -12 10t-12 10l1.5 .5q3 -9 11 -9t13 -11Z',
        detail: 'M6 -28L3 -11L-14 -14ZM3 -11L22 -8L-4 16Z',
    },
    {
        name: 'clouds',
        body: 'M-22 6a9 9 0 0 1 1 -18a14 14 0 0 1 26 -4a11 11 0 1 1 7 22ZM4 26a6 6 0 0 1 1 -12a9 9 0 0 1 17 -1a6.5 6.5 0 0 1 1 13Z',
        detail: '',
    },
    {
        name: 'balloon',
        body: 'M-6 18C-12 8 -21 2 -21 -10a21 21 0 0 1 42 0C21 2 12 8 6 18L4 24H5V31H-5V24H-4ZM-4.5 18L-3 24H3L4.5 18Z',
        detail: 'M-2 17C-12 -4 -10 -26 0 -31C10 -26 12 -4 2 17Z',
    },
    {
        name: 'blimp',
        body: 'M-30 0C-30 -18 12 -16 24 -5L33 -14V14L24 5C12 16 -30 18 -30 0ZM-14 11H2L0 19H-12Z',
        detail: 'M-22 -4H12V4H-22Z',
    },
    {
        name: 'jet',
        body: 'M30 -16q1 5 -7 9L10 0L2 28L-4 30L-3 7L-18 14L-21 24L-25 25L-26 14L-34 6L-30 4L-21 7L-7 -1L-25 -15L-19 -18L6 -8L20 -15q8 -4 10 -1Z',
        detail: 'M21 -13l5 -2l1 2l-5 2.500Z',
    },
    {
        name: 'moon',
        body: createDotsPath([[0, 0, 26]]),
        detail: createDotsPath([
            [-9, -9, 6],
            [10, 4, 4.5],
            [-4, 14, 3.5],
            [9, -14, 2.5],
        ]),
    },
    {
        name: 'planet',
        body: createDotsPath([[0, 0, 21]]),
        detail: 'M-21 3C-46 20 -22 22 4 11S48 -19 17 -13L19 -10C34 -12 24 -3 2 6S-34 14 -20 6Z',
    },
] as const;
const TAPE_TICKS_PATH = Array.from({ length: 40 }, (_, index) => `M${index * 5} 128v${index % 5 ? 4 : 8}`).join('');
const TREES_PATH = createDotsPath([8, 28, 50, 74, 98, 124, 148, 170, 192].map((x, index) => [x, 132, 13 + ((index * 5) % 8)]));

/** A ball that clears an outfield wall painted with the distance. Each level flies past something higher. */
export function DistanceMotif({ card, level, palette }: MotifProps): ReactElement {
    const skyObject = SKY_OBJECTS[level] ?? SKY_OBJECTS[0];
    const ballY = 62 - level * 3.5;
    return (
        <G>
            <G transform="translate(54 54)">
                <Path d={skyObject.body} fill={palette.glow} fillRule="evenodd" />
                {skyObject.detail !== '' && <Path d={skyObject.detail} fill={palette.accent} />}
            </G>
            <Path d={TREES_PATH} fill={palette.midground} />
            <Path
                d={`M34 130Q84 ${ballY + 12} 148 ${ballY - 15}L158 ${ballY + 16}Q92 ${ballY + 28} 34 130Z`}
                fill={palette.accent}
            />
            <Path d={`M48 116Q94 ${ballY + 16} 150 ${ballY - 8}L156 ${ballY + 9}Q98 ${ballY + 24} 48 116Z`} fill={palette.glow} />
            <Baseball x={155} y={ballY} radius={18} rotationDeg={55} colors={palette} />
            <Path d="M0 134H200V230H0Z" fill={palette.silhouette} />
            <Path d="M28 140V230M172 140V230" stroke={palette.midground} strokeWidth={1.2} />
            <Path d="M0 128H200V140H0Z" fill={palette.foil[2]} />
            <Path d={TAPE_TICKS_PATH} stroke={palette.ink} strokeWidth={1} />
            <CardText x={90} y={193} fontSize={62} fill={palette.caption}>
                {card.threshold}
            </CardText>
            <CardText variant="caption" x={146} y={192} fontSize={18} fill={palette.caption}>
                FT
            </CardText>
        </G>
    );
}
