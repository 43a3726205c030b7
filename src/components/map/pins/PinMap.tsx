import { type Dispatch, type ReactElement, type Ref, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import type { MapSize } from '../../../adapters';
import type { PinSource, Position } from '../../../domain';
import { COMPACT_FONT_SCALE, createThemedStyles, MIN_TOUCH_TARGET, radius, spacing } from '../../../styles';
import { Icon, IconButton, Text, Touchable } from '../../common';
import { CameraButtons } from '../CameraButtons';
import { useMapCamera } from '../useMapCamera';
import { getPinStage, getStageCamera } from './pinCamera';
import { PinHandle } from './PinHandle';
import type { PinAction, PinName, PinState } from './pinState';
import { PinSurface } from './PinSurface';

const PIN_NAMES: PinName[] = ['plate', 'landing'];

export interface PinMapHandle {
    getCenter(): Position;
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
    const { camera, targetCamera, moveCamera, recordCamera } = useMapCamera(() => getStageCamera(state, ballpark, size));
    const viewport = { camera, size };
    const isGrid = state.surface === 'grid';

    function fitStage(): void {
        moveCamera(getStageCamera(state, ballpark, size));
    }

    const stage = getPinStage(state);
    const [fittedStage, setFittedStage] = useState(stage);
    if (stage !== fittedStage) {
        setFittedStage(stage);
        // Clearing the pins keeps the view: the user may have searched a large complex for this field.
        if (stage !== 'findPlate') fitStage();
    }

    function setSurface(surface: PinSource): void {
        // The other surface mounts at the target camera, which must therefore catch up with the user's gestures.
        moveCamera(camera);
        dispatch({ type: 'setSurface', surface });
    }

    useImperativeHandle(ref, () => ({ getCenter: () => camera.center, setSurface }));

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
            <CameraButtons viewport={viewport} zoomTarget={pins[activePin]} onMove={moveCamera} onRecenter={fitStage} />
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
