import { type Dispatch, type ReactElement, type Ref, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { MapSize } from '../../../adapters';
import type { PinSource, Position } from '../../../domain';
import { COMPACT_FONT_SCALE, createThemedStyles, MIN_TOUCH_TARGET, radius, spacing } from '../../../styles';
import { Icon, IconButton, Text, Touchable } from '../../common';
import { CameraButtons } from '../CameraButtons';
import { useMapCamera } from '../useMapCamera';
import { getOverviewCamera } from './pinCamera';
import { PinHandle } from './PinHandle';
import type { PinAction, PinName, Pins, PinState } from './pinState';
import { PinSurface } from './PinSurface';

const PIN_NAMES: PinName[] = ['plate', 'landing'];

export interface PinMapHandle {
    getCenter(): Position;
    showPins(pins: Pins): void;
    /** Zooms out to `pins` if the user has zoomed in too far to see an outfield. */
    showOutfield(pins: Pins): void;
    setSurface(surface: PinSource): void;
}

interface PinMapProps {
    ref: Ref<PinMapHandle>;
    size: MapSize;
    state: PinState;
    ballpark: Position;
    dispatch: Dispatch<PinAction>;
    onMove: (pin: PinName, position: Position) => void;
    onLoad: () => void;
}

export function PinMap({ ref, size, state, ballpark, dispatch, onMove, onLoad }: PinMapProps): ReactElement {
    const styles = useStyles();
    const { pins, activePin } = state;
    const { camera, targetCamera, moveCamera, recordCamera } = useMapCamera(() => getOverviewCamera(pins, ballpark, size));
    const viewport = { camera, size };
    const isGrid = state.surface === 'grid';

    function showPins(visiblePins: Pins): void {
        moveCamera(getOverviewCamera(visiblePins, ballpark, size));
    }

    function setSurface(surface: PinSource): void {
        // The other surface mounts at the target camera, which must therefore catch up with the user's gestures.
        moveCamera(camera);
        dispatch({ type: 'setSurface', surface });
    }

    useImperativeHandle(ref, () => ({
        getCenter: () => camera.center,
        showPins,
        showOutfield(visiblePins) {
            const ballparkZoom = getOverviewCamera({ plate: null, landing: null }, ballpark, size).zoom;
            if (camera.zoom > ballparkZoom + 0.5) showPins(visiblePins);
        },
        setSurface,
    }));

    return (
        <>
            <PinSurface
                size={size}
                state={state}
                ballpark={ballpark}
                camera={camera}
                targetCamera={targetCamera}
                onCameraChange={recordCamera}
                onPress={(position) => onMove(activePin, position)}
                onLoad={onLoad}
            />
            {PIN_NAMES.map((pin) => {
                const position = pins[pin];
                const selectPin = (): void => dispatch({ type: 'select', pin });
                return (
                    position && (
                        <PinHandle
                            key={pin}
                            pin={pin}
                            position={position}
                            viewport={viewport}
                            onMove={onMove}
                            onSelect={selectPin}
                        />
                    )
                );
            })}
            <View style={styles.editButtons}>
                <IconButton
                    variant="overlay"
                    icon="undo"
                    label="Undo"
                    disabled={state.history.length === 0}
                    onPress={() => dispatch({ type: 'undo' })}
                />
                <IconButton
                    variant="overlay"
                    icon="restore"
                    label="Reset pins"
                    disabled={!pins.plate}
                    onPress={() => dispatch({ type: 'reset' })}
                />
            </View>
            <Touchable
                label={isGrid ? 'Switch to satellite' : 'Switch to grid'}
                onPress={() => setSurface(isGrid ? 'satellite' : 'grid')}
                style={styles.surfaceButton}
            >
                <Icon name={isGrid ? 'satellite-variant' : 'grid'} size={18} color="onHeader" />
                <Text variant="label" color="onHeader" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                    {isGrid ? 'Satellite' : 'Grid'}
                </Text>
            </Touchable>
            <CameraButtons viewport={viewport} zoomTarget={pins[activePin]} onMove={moveCamera} onRecenter={() => showPins(pins)} />
        </>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    editButtons: { position: 'absolute', top: spacing.md, left: spacing.md, gap: spacing.xs, pointerEvents: 'box-none' },
    surfaceButton: {
        position: 'absolute',
        top: spacing.md,
        right: spacing.md,
        height: MIN_TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        borderRadius: radius.pill,
        backgroundColor: colors.overlay,
    },
}));
