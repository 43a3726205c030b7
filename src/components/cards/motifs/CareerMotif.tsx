import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { Baseball } from '../../artwork/Baseball';
import { type Circle, createDotsPath, createFireworksPath } from '../../artwork/paths';
import { CardText } from '../CardText';
import type { MotifProps } from './motifProps';

const FIREWORKS: Circle[] = [
    [128, 32, 17],
    [70, 29, 14],
    [25, 104, 13],
    [176, 100, 13],
    [171, 28, 12],
    [30, 30, 13],
    [100, 20, 9],
    [150, 18, 7],
];
const LAMPS = [16, 23, 30, 170, 177, 184].flatMap((x): Circle[] => [
    [x, 131, 2.3],
    [x, 138, 2.3],
]);
const CROWD = Array.from({ length: 66 }, (_, index): Circle => {
    const x = 8 + (index % 22) * 8.6 + Math.floor(index / 22) * 3;
    return [x, 183 + Math.floor(index / 22) * 7 - ((x - 100) / 100) ** 2 * 20, 1.4];
});
const BAT_PATH = 'M-9 -88Q-9 -96 0 -96T9 -88L8 -30L3.5 40V84Q8 86 7 90H-7Q-8 86 -3.5 84V40L-8 -30Z';
const CROWN_PATH = 'M78 70L72 42L88 54L100 34L112 54L128 42L122 70Q100 62 78 70Z';

/** Crossed bats in a stadium. Each level adds a firework, and the top two tiers add a crown. */
export function CareerMotif({ card, level, palette }: MotifProps): ReactElement {
    const hasCrown = card.tier === 'gold' || card.tier === 'diamond';
    return (
        <G>
            <Path
                d={createFireworksPath(FIREWORKS.slice(0, level + 1))}
                stroke={palette.glow}
                strokeWidth={1.6}
                strokeLinecap="round"
            />
            <Path d="M0 154Q100 196 200 154V230H0Z" fill={palette.midground} />
            <Path d="M11 126H35V143H25V170H21V143H11ZM165 126H189V143H179V170H175V143H165Z" fill={palette.silhouette} />
            <Path d={createDotsPath([...LAMPS, ...CROWD])} fill={palette.glow} />
            {[-38, 38].map((rotationDeg) => (
                <G key={rotationDeg} transform={`translate(100 118) rotate(${rotationDeg})`}>
                    <Path d={BAT_PATH} fill={palette.wood} stroke={palette.silhouette} strokeWidth={2} />
                    <Path d="M-3.5 60H3.500V84H-3.500ZM-8.5 -72H8.500V-66H-8.500Z" fill={palette.silhouette} />
                </G>
            ))}
            <Baseball x={100} y={116} radius={52} colors={palette} />
            {hasCrown && (
                <Path d={CROWN_PATH} fill={palette.foil[2]} stroke={palette.silhouette} strokeWidth={2} strokeLinejoin="round" />
            )}
            <CardText x={98} y={card.threshold < 100 ? 131 : 127} fontSize={card.threshold < 100 ? 60 : 43} fill={palette.ink}>
                {card.threshold}
            </CardText>
            <CardText variant="caption" y={146} fontSize={11} fill={palette.ink}>
                {card.threshold === 1 ? 'HOME RUN' : 'HOME RUNS'}
            </CardText>
        </G>
    );
}
