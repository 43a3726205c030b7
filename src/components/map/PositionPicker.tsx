import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type MapSize, useAdapters } from '../../adapters';
import type { Position } from '../../domain';
import { spacing } from '../../styles';
import { IconButton } from '../common';
import { CameraButtons } from './CameraButtons';
import { MapFrame } from './MapFrame';
import { createPlateMarker } from './mapShapes';
import { useMapCamera } from './useMapCamera';

const INITIAL_ZOOM = 17;

interface PositionPickerProps {
    /** Read on mount and by the recenter button. */
    initialCenter: Position;
    value: Position | null;
    onChange: (position: Position) => void;
    /** Must give the map a height. */
    style?: StyleProp<ViewStyle>;
}

function PickerSurface({ initialCenter, value, onChange, size }: PositionPickerProps & { size: MapSize }): ReactElement {
    const { SatelliteMap, haptics } = useAdapters();
    const homeCamera = { center: value ?? initialCenter, zoom: INITIAL_ZOOM };
    const { camera, targetCamera, moveCamera, recordCamera } = useMapCamera(() => homeCamera);

    function selectPosition(position: Position): void {
        haptics.playEffect('impact');
        onChange(position);
    }

    return (
        <>
            <SatelliteMap
                size={size}
                targetCamera={targetCamera}
                shapes={{ circles: [], lines: [], markers: value ? [createPlateMarker(value, true)] : [] }}
                isInteractive
                onCameraChange={recordCamera}
                onPress={selectPosition}
            />
            <IconButton
                variant="overlay"
                icon="map-marker-plus"
                label="Put the pin at the center of the map"
                onPress={() => selectPosition(camera.center)}
                style={styles.centerButton}
            />
            <CameraButtons
                viewport={{ camera, size }}
                zoomTarget={value}
                onMove={moveCamera}
                onRecenter={() => moveCamera(homeCamera)}
            />
        </>
    );
}

/** Picks one position by a tap on satellite imagery. */
export function PositionPicker(props: PositionPickerProps): ReactElement {
    return (
        <MapFrame style={props.style} testID="position-picker">
            {(size) => <PickerSurface {...props} size={size} />}
        </MapFrame>
    );
}

const styles = StyleSheet.create({
    centerButton: { position: 'absolute', top: spacing.md, left: spacing.md },
});
