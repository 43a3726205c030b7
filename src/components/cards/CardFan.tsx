import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_DEFINITIONS } from '../../domain';
import { CardFront } from './CardFront';
import { getCardHeight } from './cardLayout';

// In paint order: the last card lies on top.
const FAN_LAYOUT = [
    { cardId: 'careerHR-1', offsetRatio: -0.6, rotationDeg: -13, scale: 0.9 },
    { cardId: 'statesPlayed-3', offsetRatio: 0.6, rotationDeg: 13, scale: 0.9 },
    { cardId: 'longestFt-300', offsetRatio: 0, rotationDeg: 0, scale: 1 },
];

/** Three sample cards as decorative artwork. */
export function CardFan({ cardWidth = 112 }: { cardWidth?: number }): ReactElement {
    return (
        <View aria-hidden style={[styles.fan, { width: cardWidth * 2.4, height: getCardHeight(cardWidth) * 1.1 }]}>
            {FAN_LAYOUT.map(({ cardId, offsetRatio, rotationDeg, scale }) => {
                const card = CARD_DEFINITIONS.find(({ id }) => id === cardId);
                const transform = [
                    { translateX: offsetRatio * cardWidth },
                    { translateY: Math.abs(offsetRatio) * cardWidth * 0.2 },
                    { rotate: `${rotationDeg}deg` },
                    { scale },
                ];
                return (
                    <View key={cardId} style={[styles.card, { transform }]}>
                        {card && <CardFront card={card} width={cardWidth} />}
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    fan: { alignItems: 'center', alignSelf: 'center' },
    card: { position: 'absolute' },
});
