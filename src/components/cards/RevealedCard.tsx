import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { useAdapters } from '../../adapters';
import type { CardDefinition } from '../../domain';
import { cardPalettes } from '../../styles';
import { type Circle, createRaysPath, createSparklesPath } from '../artwork/paths';
import { CardFront } from './CardFront';
import { FaceDownCard } from './FaceDownCard';
import { FlipView } from './FlipView';

export const FACE_DOWN_DURATION_MS = 650;
const BURST_SIZE_RATIO = 2.6;
const BURST_GRADIENT_ID = 'revealBurst';
const RAYS_PATH = createRaysPath([100, 100, 100], 20);
const SPARKLES: Circle[] = [
    [50, 58, 4],
    [152, 66, 5],
    [46, 112, 2.5],
    [156, 122, 3],
    [52, 146, 4.5],
    [146, 152, 2.5],
    [72, 40, 2.5],
    [132, 38, 3],
];

interface RevealedCardProps {
    card: CardDefinition;
    width: number;
    playerName: string;
}

/** Starts face down, then flips over a burst in the color of its tier. Remount it for the next card. */
export function RevealedCard({ card, width, playerName }: RevealedCardProps): ReactElement {
    const { haptics } = useAdapters();
    const isMotionReduced = useReducedMotion();
    const [isFaceUp, setIsFaceUp] = useState(isMotionReduced);
    const burstProgress = useSharedValue(0);
    const { glow, skyBottom } = cardPalettes[card.tier];
    const burstSize = width * BURST_SIZE_RATIO;

    useEffect(() => {
        const timer = setTimeout(
            () => {
                setIsFaceUp(true);
                burstProgress.set(withSpring(1, { duration: 900, dampingRatio: 0.6 }));
                haptics.playEffect('success');
            },
            isMotionReduced ? 0 : FACE_DOWN_DURATION_MS
        );
        return () => clearTimeout(timer);
    }, [burstProgress, haptics, isMotionReduced]);

    const burstStyle = useAnimatedStyle(() => ({
        opacity: Math.min(1, burstProgress.get()),
        transform: [{ scale: 0.4 + 0.6 * burstProgress.get() }, { rotate: `${-30 * (1 - burstProgress.get())}deg` }],
    }));
    const cardStyle = useAnimatedStyle(() => ({ transform: [{ scale: 0.86 + 0.14 * burstProgress.get() }] }));

    return (
        <View aria-hidden style={styles.container}>
            <Animated.View style={[styles.burst, burstStyle]}>
                <Svg width={burstSize} height={burstSize} viewBox="0 0 200 200">
                    <Defs>
                        <RadialGradient id={BURST_GRADIENT_ID} cx={100} cy={100} r={100} gradientUnits="userSpaceOnUse">
                            <Stop offset={0.3} stopColor={skyBottom} stopOpacity={0.75} />
                            <Stop offset={0.85} stopColor={skyBottom} stopOpacity={0} />
                        </RadialGradient>
                    </Defs>
                    <Path d={RAYS_PATH} fill={`url(#${BURST_GRADIENT_ID})`} />
                    <Path d={createSparklesPath(SPARKLES)} fill={glow} />
                </Svg>
            </Animated.View>
            <Animated.View style={cardStyle}>
                <FlipView
                    isFlipped={isFaceUp}
                    front={<FaceDownCard tier={card.tier} width={width} />}
                    back={<CardFront card={card} width={width} playerName={playerName} />}
                />
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { alignItems: 'center', justifyContent: 'center' },
    burst: { position: 'absolute', pointerEvents: 'none' },
});
