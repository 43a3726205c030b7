import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const FLIP_DURATION_MS = 450;
const PERSPECTIVE = 900;

interface FlipViewProps {
    isFlipped: boolean;
    /** Sets the size of the view. */
    front: ReactNode;
    back: ReactNode;
}

/** Rotates around the vertical axis. Under Reduce Motion, `withTiming` swaps the sides at once. */
export function FlipView({ isFlipped, front, back }: FlipViewProps): ReactElement {
    const angleDeg = useSharedValue(isFlipped ? 180 : 0);

    useEffect(() => {
        angleDeg.set(withTiming(isFlipped ? 180 : 0, { duration: FLIP_DURATION_MS, easing: Easing.inOut(Easing.cubic) }));
    }, [angleDeg, isFlipped]);

    const frontStyle = useAnimatedStyle(() => ({
        opacity: angleDeg.get() < 90 ? 1 : 0,
        transform: [{ perspective: PERSPECTIVE }, { rotateY: `${angleDeg.get()}deg` }],
    }));
    const backStyle = useAnimatedStyle(() => ({
        opacity: angleDeg.get() < 90 ? 0 : 1,
        transform: [{ perspective: PERSPECTIVE }, { rotateY: `${angleDeg.get() - 180}deg` }],
    }));

    return (
        <View>
            <Animated.View style={frontStyle}>{front}</Animated.View>
            <Animated.View style={[StyleSheet.absoluteFill, backStyle]}>{back}</Animated.View>
        </View>
    );
}
