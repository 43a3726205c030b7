import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapCamera } from '../../adapters';
import { spacing } from '../../styles';
import { clampZoom, MAX_ZOOM, MIN_ZOOM, type Viewport } from '../../utils/mapProjection';
import type { Position } from '../../domain';
import { IconButton } from '../common';

// Below this height a column would reach the control in the top right corner.
const MIN_HEIGHT_FOR_COLUMN = 220;

interface CameraButtonsProps {
    viewport: Viewport;
    /** Zooming in centers on this position, so that the pin being adjusted stays in view. */
    zoomTarget: Position | null;
    onMove: (camera: MapCamera) => void;
    onRecenter: () => void;
}

export function CameraButtons({ viewport: { camera, size }, zoomTarget, onMove, onRecenter }: CameraButtonsProps): ReactElement {
    return (
        <View style={[styles.buttons, size.height < MIN_HEIGHT_FOR_COLUMN && styles.row]}>
            <IconButton
                variant="overlay"
                icon="plus"
                label="Zoom in"
                disabled={camera.zoom >= MAX_ZOOM}
                onPress={() => onMove({ center: zoomTarget ?? camera.center, zoom: clampZoom(camera.zoom + 1) })}
            />
            <IconButton
                variant="overlay"
                icon="minus"
                label="Zoom out"
                disabled={camera.zoom <= MIN_ZOOM}
                onPress={() => onMove({ center: camera.center, zoom: clampZoom(camera.zoom - 1) })}
            />
            <IconButton variant="overlay" icon="crosshairs" label="Recenter map" onPress={onRecenter} />
        </View>
    );
}

const styles = StyleSheet.create({
    // The bottom margin leaves Google's copyright line uncovered.
    buttons: { position: 'absolute', right: spacing.md, bottom: 20, gap: spacing.xs, pointerEvents: 'box-none' },
    row: { flexDirection: 'row' },
});
