import { type ReactElement, type ReactNode, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line } from 'react-native-svg';

import type { MapShapes, MapSurfaceProps } from '../../adapters';
import {
    clampZoom,
    getMetersPerPoint,
    projectPosition,
    translatePosition,
    unprojectPoint,
    type Viewport,
} from '../../utils/mapProjection';

const TAP_TOLERANCE = 8;

interface VectorMapProps extends MapSurfaceProps {
    /** Returns the SVG elements beneath the shapes. */
    renderGround: (viewport: Viewport) => ReactNode;
}

function Drawing({ shapes, viewport, children }: { shapes: MapShapes; viewport: Viewport; children: ReactNode }): ReactElement {
    return (
        <View style={styles.drawing}>
            <Svg {...viewport.size}>
                {children}
                {shapes.circles.map(({ id, center, radiusM, color }) => {
                    const { x, y } = projectPosition(center, viewport);
                    const radius = radiusM / getMetersPerPoint(viewport.camera);
                    return <Circle key={id} cx={x} cy={y} r={radius} fill="none" stroke={color} strokeDasharray="4 6" />;
                })}
                {shapes.lines.map(({ id, from, to, color, width }) => {
                    const start = projectPosition(from, viewport);
                    const end = projectPosition(to, viewport);
                    return <Line key={id} x1={start.x} y1={start.y} x2={end.x} y2={end.y} stroke={color} strokeWidth={width} />;
                })}
            </Svg>
            {shapes.markers.map(({ id, position, image, size }) => {
                const { x, y } = projectPosition(position, viewport);
                const frame = { left: x - size / 2, top: y - size / 2, width: size, height: size };
                return <Image key={id} source={image} style={[styles.marker, frame]} aria-hidden />;
            })}
        </View>
    );
}

/** A map without imagery, drawn in SVG, with the same camera, shapes and gestures as the satellite map. */
export function VectorMap({
    size,
    targetCamera,
    shapes,
    isInteractive,
    onCameraChange,
    onPress,
    renderGround,
}: VectorMapProps): ReactElement {
    const [view, setView] = useState({ targetCamera, camera: targetCamera });
    if (view.targetCamera !== targetCamera) setView({ targetCamera, camera: targetCamera });
    const viewport = { camera: view.camera, size };

    function moveCamera(x: number, y: number, scale: number): void {
        setView(({ camera }) => ({
            targetCamera,
            camera: {
                center: translatePosition(camera.center, { x, y }, camera.zoom),
                zoom: clampZoom(camera.zoom + Math.log2(scale)),
            },
        }));
    }

    const drawing = (
        <View style={[styles.map, size]} collapsable={false}>
            <Drawing shapes={shapes} viewport={viewport}>
                {renderGround(viewport)}
            </Drawing>
        </View>
    );
    if (!isInteractive) return drawing;

    const reportCamera = (): void => onCameraChange?.(view.camera);
    const pan = Gesture.Pan()
        .runOnJS(true)
        .minDistance(TAP_TOLERANCE)
        .onChange(({ changeX, changeY }) => moveCamera(-changeX, -changeY, 1))
        .onEnd(reportCamera);
    const pinch = Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange }) => moveCamera(0, 0, scaleChange))
        .onEnd(reportCamera);
    const tap = Gesture.Tap()
        .runOnJS(true)
        .maxDistance(TAP_TOLERANCE)
        .onStart(({ x, y }) => onPress?.(unprojectPoint({ x, y }, viewport)));

    return <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>{drawing}</GestureDetector>;
}

const styles = StyleSheet.create({
    map: { overflow: 'hidden' },
    drawing: { flex: 1, pointerEvents: 'none' },
    marker: { position: 'absolute' },
});
