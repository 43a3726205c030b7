import type { ReactElement, ReactNode } from 'react';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { radius, useAppTheme } from '../../styles';

interface SkeletonProps {
    width?: DimensionValue;
    height?: DimensionValue;
    borderRadius?: number;
    onHeader?: boolean;
    style?: StyleProp<ViewStyle>;
}

/** One placeholder block. Compose several in the shape of the content. */
export function Skeleton({ width = '100%', height = 16, borderRadius = radius.sm, onHeader, style }: SkeletonProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View
            style={[{ width, height, borderRadius, backgroundColor: onHeader ? colors.headerControl : colors.skeleton }, style]}
        />
    );
}

/** Pulses its skeleton blocks and exposes them to screen readers as one progress indicator. */
export function SkeletonGroup({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }): ReactElement {
    const isMotionReduced = useReducedMotion();

    return (
        <Animated.View accessible role="progressbar" aria-label="Loading" style={[style, !isMotionReduced && animations.pulse]}>
            {children}
        </Animated.View>
    );
}

const animations = css.create({
    pulse: {
        animationName: css.keyframes({ from: { opacity: 1 }, to: { opacity: 0.55 } }),
        animationDuration: 800,
        animationDirection: 'alternate',
        animationIterationCount: 'infinite',
        animationTimingFunction: 'ease-in-out',
    },
});
