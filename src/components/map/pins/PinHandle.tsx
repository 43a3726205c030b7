import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGestureHandlerEventPayload } from 'react-native-gesture-handler';

import { useAdapters } from '../../../adapters';
import type { Position } from '../../../domain';
import { projectPosition, unprojectPoint, type Viewport } from '../../../utils/mapProjection';
import { useSetPinPreview } from './PinPreview';
import type { PinName } from './pinState';

// Much larger than the pin, so that a thumb can hold it from the side without covering the point.
const HANDLE_SIZE = 80;
const DRAG_THRESHOLD = 3;

interface PinHandleProps {
    pin: PinName;
    position: Position;
    viewport: Viewport;
    onMove: (pin: PinName, position: Position) => void;
    onSelect: (pin: PinName) => void;
}

function clamp(value: number, max: number): number {
    return Math.min(max, Math.max(0, value));
}

/**
 * An invisible drag target above a marker. The map's own marker dragging needs a long press and makes the marker jump;
 * this one starts at once and moves the pin by the finger's translation.
 */
export function PinHandle({ pin, position, viewport, onMove, onSelect }: PinHandleProps): ReactElement {
    const { haptics } = useAdapters();
    const setPreview = useSetPinPreview();
    const { x, y } = projectPosition(position, viewport);

    function getDraggedPosition({ translationX, translationY }: PanGestureHandlerEventPayload): Position {
        const { width, height } = viewport.size;
        return unprojectPoint({ x: clamp(x + translationX, width), y: clamp(y + translationY, height) }, viewport);
    }

    const drag = Gesture.Pan()
        .withTestId(`${pin}-drag`)
        .runOnJS(true)
        .minDistance(DRAG_THRESHOLD)
        .maxPointers(1)
        .onStart(() => haptics.playEffect('selection'))
        .onUpdate((event) => setPreview({ pin, position: getDraggedPosition(event) }))
        .onEnd((event, isCompleted) => {
            if (isCompleted) onMove(pin, getDraggedPosition(event));
            setPreview(null);
        });
    const tap = Gesture.Tap()
        .runOnJS(true)
        .onStart(() => onSelect(pin));

    return (
        <GestureDetector gesture={Gesture.Race(drag, tap)}>
            <View
                testID={`${pin}-pin`}
                collapsable={false}
                style={[styles.handle, { left: x - HANDLE_SIZE / 2, top: y - HANDLE_SIZE / 2 }]}
            />
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    handle: { position: 'absolute', width: HANDLE_SIZE, height: HANDLE_SIZE, borderRadius: HANDLE_SIZE / 2 },
});
