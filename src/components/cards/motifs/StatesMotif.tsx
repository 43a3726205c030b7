import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { createDotsPath } from '../../artwork/paths';
import { CardText } from '../CardText';
import type { MotifProps } from './motifProps';

const PIN_TIPS = [
    [44, 186],
    [156, 184],
    [24, 146],
    [176, 140],
    [66, 172],
    [134, 170],
    [20, 196],
    [180, 180],
    [46, 150],
    [154, 148],
] as const;
const SHIELD_PATH = 'M60 30Q80 40 100 28Q120 40 140 30Q150 44 150 68Q150 118 100 138Q50 118 50 68Q50 44 60 30Z';
const SHIELD_HEADER_PATH = 'M63 36Q81 44 100 33Q119 44 137 36Q143 45 144.5 58H55.500Q57 45 63 36Z';

/** A highway under a route shield, with one map pin per state. */
export function StatesMotif({ card, palette }: MotifProps): ReactElement {
    const pinTips = PIN_TIPS.slice(0, card.threshold);
    return (
        <G>
            <Circle cx={100} cy={164} r={38} fill={palette.glow} opacity={0.9} />
            <Path d="M0 150L22 112L40 138L52 126L88 166H112L146 122L158 136L178 104L200 142V230H0Z" fill={palette.midground} />
            <Path d="M22 112L31 125L24 123L20 128L15 124ZM178 104L187 119L180 116L175 122L170 117Z" fill={palette.glow} />
            <Path d="M0 170Q50 158 100 166Q150 158 200 168V230H0Z" fill={palette.accent} opacity={0.55} />
            <Path d="M96 165H104L164 230H36Z" fill={palette.silhouette} stroke={palette.glow} strokeWidth={1.2} />
            <Path d="M99.5 168h1l.3 5h-1.600ZM99 178h2l.5 9h-3ZM98.2 193h3.600l.8 15h-5.200Z" fill={palette.glow} />
            <Path
                d={pinTips.map(([x, y]) => `M${x} ${y}q-7 -9 -7 -14a7 7 0 0 1 14 0q0 5 -7 14Z`).join('')}
                fill={palette.seam}
                stroke={palette.ball}
                strokeWidth={1.3}
            />
            <Path d={createDotsPath(pinTips.map(([x, y]) => [x, y - 14, 2.6]))} fill={palette.ball} />
            <Path d={SHIELD_PATH} fill={palette.ball} stroke={palette.silhouette} strokeWidth={2.5} strokeLinejoin="round" />
            <Path d={SHIELD_HEADER_PATH} fill={palette.silhouette} />
            <CardText variant="caption" y={54} fontSize={14} fill={palette.caption}>
                STATES
            </CardText>
            <CardText x={98} y={114} fontSize={66} fill={palette.ink}>
                {card.threshold}
            </CardText>
        </G>
    );
}
