import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import type { CardTier } from '../../domain';
import { cardPalettes } from '../../styles';
import { Baseball } from '../artwork/Baseball';
import { createStarsPath } from '../artwork/paths';
import { CardFrame } from './CardFrame';
import { CardText } from './CardText';

const PINSTRIPES_PATH = Array.from({ length: 11 }, (_, index) => `M${20 + index * 16} 8V272`).join('');
const STARS_PATH = createStarsPath([
    [78, 42, 7],
    [100, 36, 9],
    [122, 42, 7],
]);

/** The face-down side that a new card shows before its reveal. Only its finish is visible. */
export function FaceDownCard({ tier, width }: { tier: CardTier; width: number }): ReactElement {
    const palette = cardPalettes[tier];
    return (
        <CardFrame width={width} palette={palette}>
            {(foilPaint) => (
                <>
                    <Rect x={8} y={8} width={184} height={264} rx={10} fill={palette.silhouette} />
                    <Path d={PINSTRIPES_PATH} stroke={palette.midground} strokeWidth={1} />
                    <Path d="M100 62L168 130L100 198L32 130Z" fill={palette.midground} stroke={foilPaint} strokeWidth={5} />
                    <Path d={STARS_PATH} fill={palette.foil[2]} />
                    <Baseball x={100} y={130} radius={32} rotationDeg={25} colors={palette} />
                    <CardText y={245} fontSize={36} fill={palette.caption}>
                        BIG FLY
                    </CardText>
                </>
            )}
        </CardFrame>
    );
}
