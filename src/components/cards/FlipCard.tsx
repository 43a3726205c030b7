import { type ReactElement, useState } from 'react';
import { AccessibilityInfo, Pressable } from 'react-native';

import { useAdapters } from '../../adapters';
import { CardBack } from './CardBack';
import { type CollectionCard, isEarned } from './cardCollection';
import { CardFront } from './CardFront';
import { FlipView } from './FlipView';

interface FlipCardProps {
    item: CollectionCard;
    width: number;
    playerName: string;
}

export function FlipCard({ item, width, playerName }: FlipCardProps): ReactElement {
    const { haptics } = useAdapters();
    // The back is mounted on the first flip, which halves the views of a grid.
    const [flipCount, setFlipCount] = useState(0);
    const isFlipped = flipCount % 2 === 1;
    const { card, progress } = item;
    const frontLabel = `${card.title}, ${card.tier} card, ${isEarned(item) ? 'earned' : 'locked'}`;
    const backLabel = `${card.requirement} ${Math.min(progress, card.threshold)} of ${card.threshold}.`;

    function flipCard(): void {
        haptics.playEffect('selection');
        if (!isFlipped) AccessibilityInfo.announceForAccessibility(backLabel);
        setFlipCount(flipCount + 1);
    }

    return (
        <Pressable
            role="button"
            aria-label={isFlipped ? `${frontLabel}. ${backLabel}` : frontLabel}
            accessibilityHint="Flips the card"
            onPress={flipCard}
            style={({ pressed }) => ({ transform: [{ scale: pressed ? 0.97 : 1 }] })}
        >
            <FlipView
                isFlipped={isFlipped}
                front={<CardFront card={card} width={width} isLocked={!isEarned(item)} playerName={playerName} />}
                back={flipCount > 0 && <CardBack item={item} width={width} />}
            />
        </Pressable>
    );
}
