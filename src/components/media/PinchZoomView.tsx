import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MAX_SCALE = 5;

/** Fills its parent. Zooms around the fingers during a pinch and resets on release, so that a swipe always turns the page. */
export function PinchZoomView({ children }: { children: ReactNode }): ReactElement {
    const scale = useSharedValue(1);
    const center = useSharedValue({ x: 0, y: 0 });
    const focalPoint = useSharedValue({ x: 0, y: 0 });

    const pinch = Gesture.Pinch()
        .onStart(({ focalX, focalY }) => focalPoint.set({ x: focalX, y: focalY }))
        .onUpdate((event) => scale.set(clamp(event.scale, 1, MAX_SCALE)))
        .onEnd(() => scale.set(withTiming(1)));

    const zoomStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: (center.get().x - focalPoint.get().x) * (scale.get() - 1) },
            { translateY: (center.get().y - focalPoint.get().y) * (scale.get() - 1) },
            { scale: scale.get() },
        ],
    }));

    return (
        <GestureDetector gesture={pinch}>
            <View
                collapsable={false}
                onLayout={({ nativeEvent: { layout } }) => center.set({ x: layout.width / 2, y: layout.height / 2 })}
                style={StyleSheet.absoluteFill}
            >
                <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
            </View>
        </GestureDetector>
    );
}
