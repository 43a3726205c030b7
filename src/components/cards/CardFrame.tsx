import { type ReactElement, type ReactNode, useId } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { CardPalette } from '../../styles';
import { CARD_HEIGHT, CARD_WIDTH, getCardHeight } from './cardLayout';

interface CardFrameProps {
    width: number;
    palette: CardPalette;
    /** Receives the paint reference of the foil gradient. */
    children: (foilPaint: string) => ReactNode;
}

/** The foil border that both sides of a card share. */
export function CardFrame({ width, palette, children }: CardFrameProps): ReactElement {
    const foilId = useId();
    const foilPaint = `url(#${foilId})`;
    return (
        <Svg width={width} height={getCardHeight(width)} viewBox={`0 0 ${CARD_WIDTH} ${CARD_HEIGHT}`} aria-hidden>
            <Defs>
                <LinearGradient id={foilId} x1="0" y1="0" x2="1" y2="1">
                    {palette.foil.map((color, index) => (
                        <Stop key={index} offset={index / (palette.foil.length - 1)} stopColor={color} />
                    ))}
                </LinearGradient>
            </Defs>
            <Rect width={CARD_WIDTH} height={CARD_HEIGHT} rx={16} fill={foilPaint} />
            {children(foilPaint)}
        </Svg>
    );
}
