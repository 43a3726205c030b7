import { type ComponentType, memo, type ReactElement, useId } from 'react';
import { ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { CARD_DEFINITIONS, CARD_TIERS, type CardDefinition, type CardMetric, type CardTier } from '../../domain';
import { type CardPalette, cardPalettes, lockedCardPalettes, useAppTheme } from '../../styles';
import { type Circle, createRaysPath, createSparklesPath, createStarsPath } from '../artwork/paths';
import { CardFrame } from './CardFrame';
import { CardText } from './CardText';
import { CareerMotif } from './motifs/CareerMotif';
import { DistanceMotif } from './motifs/DistanceMotif';
import type { MotifProps } from './motifs/motifProps';
import { MultiHomeRunMotif } from './motifs/MultiHomeRunMotif';
import { StatesMotif } from './motifs/StatesMotif';

const MOTIFS: Record<CardMetric, ComponentType<MotifProps>> = {
    careerHR: CareerMotif,
    statesPlayed: StatesMotif,
    multiHRDay: MultiHomeRunMotif,
    longestFt: DistanceMotif,
};

const RAYS_PATH = createRaysPath([100, 120, 190], 18);
const FACETS_PATH = 'M8 8L70 8L30 70ZM70 8L130 60L30 70ZM192 8L130 60L192 110ZM8 130L30 70L90 140ZM130 60L150 150L90 140Z';
const SHEEN_PATH = 'M118 0H156L0 190V144ZM166 0H176L0 214V202Z';
const LOCK_PATH = 'M21 251v-3a5.5 5.5 0 0 1 11 0v3h2v13h-15v-13ZM23.5 251h6v-3a3 3 0 0 0 -6 0Z';
const SPARKLES: Circle[] = [
    [184, 14, 11],
    [14, 196, 9],
    [18, 84, 6],
    [180, 160, 7],
    [10, 16, 9],
    [190, 236, 9],
    [108, 14, 6],
];
const SPARKLE_COUNTS: Record<CardTier, number> = { bronze: 0, silver: 1, gold: 4, diamond: SPARKLES.length };
const MAX_NAME_CHARACTER_COUNT = 16;

function truncateName(name: string): string {
    const characters = [...name];
    return characters.length > MAX_NAME_CHARACTER_COUNT ? `${characters.slice(0, MAX_NAME_CHARACTER_COUNT - 1).join('')}…` : name;
}

/** One star for bronze, up to four for diamond. */
function TierStars({ tier, palette }: { tier: CardTier; palette: CardPalette }): ReactElement {
    const stars = CARD_TIERS.slice(0, CARD_TIERS.indexOf(tier) + 1).map((_, index): Circle => [24 + index * 13, 256, 6]);
    return <Path d={createStarsPath(stars)} fill={palette.foil[2]} />;
}

interface CardFrontProps {
    card: CardDefinition;
    width: number;
    isLocked?: boolean;
    /** Printed in the corner of an earned card. */
    playerName?: string;
}

export const CardFront = memo(function CardFront({ card, width, isLocked = false, playerName }: CardFrontProps): ReactElement {
    const id = useId();
    const { dark } = useAppTheme();
    const palette = isLocked ? lockedCardPalettes[dark ? 'dark' : 'light'] : cardPalettes[card.tier];
    const Motif = MOTIFS[card.metric];
    const level = CARD_DEFINITIONS.filter(({ metric, threshold }) => metric === card.metric && threshold < card.threshold).length;
    const cornerText = isLocked ? card.tier.toUpperCase() : truncateName(playerName ?? 'BIG FLY');
    const hasSheen = !isLocked && card.tier !== 'bronze';

    return (
        <CardFrame width={width} palette={palette}>
            {(foilPaint) => (
                <>
                    <Defs>
                        <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
                            <Stop offset={0} stopColor={palette.skyTop} />
                            <Stop offset={0.9} stopColor={palette.skyBottom} />
                        </LinearGradient>
                        <ClipPath id={`${id}window`}>
                            <Rect x={8} y={8} width={184} height={264} rx={10} />
                        </ClipPath>
                    </Defs>
                    <G clipPath={`url(#${id}window)`}>
                        <Rect width={200} height={200} fill={`url(#${id}sky)`} />
                        <Path d={card.tier === 'diamond' ? FACETS_PATH : RAYS_PATH} fill={palette.glow} opacity={0.13} />
                        <Motif card={card} level={level} palette={palette} />
                        <Rect y={220} width={200} height={60} fill={palette.silhouette} />
                        {hasSheen && <Path d={SHEEN_PATH} fill={palette.ball} opacity={0.1} />}
                    </G>
                    <G transform="rotate(-4 100 220)">
                        <Rect x={3} y={204} width={194} height={33} fill={foilPaint} />
                        <CardText y={229} fontSize={23} fill={palette.ink}>
                            {card.title.toUpperCase()}
                        </CardText>
                    </G>
                    {isLocked ? (
                        <Path d={LOCK_PATH} fill={palette.caption} fillRule="evenodd" />
                    ) : (
                        <TierStars tier={card.tier} palette={palette} />
                    )}
                    <CardText variant="caption" x={183} y={261} textAnchor="end" fontSize={14} fill={palette.caption}>
                        {cornerText}
                    </CardText>
                    {hasSheen && <Path d={createSparklesPath(SPARKLES.slice(0, SPARKLE_COUNTS[card.tier]))} fill={palette.ball} />}
                </>
            )}
        </CardFrame>
    );
});
