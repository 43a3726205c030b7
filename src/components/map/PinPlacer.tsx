import { type ReactElement, type ReactNode, useRef } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdapters } from '../../adapters';
import { getDistanceFt, isDistanceInRange, type Position } from '../../domain';
import { COMPACT_FONT_SCALE, createThemedStyles, spacing, useIsTextLarge } from '../../styles';
import { movePosition } from '../../utils/bearing';
import { Button, SegmentedControl } from '../common';
import { MapFrame } from './MapFrame';
import { NudgePad } from './pins/NudgePad';
import { PinMap, type PinMapHandle } from './pins/PinMap';
import { PinNotice } from './pins/PinNotice';
import { PinPreviewProvider } from './pins/PinPreview';
import { PinReadout } from './pins/PinReadout';
import { getOutfieldBearing, isPlateTooFar, type PinName } from './pins/pinState';
import { useImageryProblem } from './pins/useImageryProblem';
import { type PinStateOptions, usePinState } from './pins/usePinState';

const DEFAULT_LANDING_FT = 200;
const READOUT_HEIGHT = 102;

interface PinPlacerProps extends PinStateOptions {
    ballpark: Position & { name: string };
    /** Shown under a distance that is in range, in at most two lines. */
    rankPreview?: ReactNode;
    nextLabel: string;
    /** Only reachable with both pins placed, home plate near the ballpark and the distance in range. */
    onNext: () => void;
    onAddField: (plate: Position) => void;
}

/** Measures a home run: home plate first, then the landing spot, by tap, drag or nudge. Fills its parent. */
export function PinPlacer({ ballpark, rankPreview, nextLabel, onNext, onAddField, ...options }: PinPlacerProps): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const { fontScale } = useWindowDimensions();
    const { haptics } = useAdapters();
    const [state, dispatch] = usePinState(options);
    const imagery = useImageryProblem();
    const mapRef = useRef<PinMapHandle>(null);
    const { pins, activePin } = state;
    const { plate, landing } = pins;
    const isTooFar = !!plate && isPlateTooFar(plate, ballpark);
    // With large text, that notice and the readout together would leave a small phone no map to correct the pin on.
    const isReadoutHidden = useIsTextLarge() && isTooFar;

    function movePin(pin: PinName, position: Position): void {
        haptics.playEffect('impact');
        dispatch({ type: 'move', pin, position });
        const otherPosition = pin === 'plate' ? landing : plate;
        if (otherPosition) AccessibilityInfo.announceForAccessibility(`${getDistanceFt(position, otherPosition)} feet`);
    }

    function selectPin(pin: PinName): void {
        dispatch({ type: 'select', pin });
    }

    function dropPlatePin(): void {
        movePin('plate', mapRef.current?.getCenter() ?? ballpark);
    }

    function dropLandingPin(origin: Position): void {
        movePin('landing', movePosition(origin, getOutfieldBearing(origin, ballpark), DEFAULT_LANDING_FT));
    }

    // The button also places each pin, so the whole step works without a gesture.
    function renderButton(): ReactElement {
        if (!plate) return <Button variant="secondary" label="Drop a pin at the center" onPress={dropPlatePin} />;
        if (landing) {
            return (
                <Button
                    label={nextLabel}
                    disabled={isTooFar || !isDistanceInRange(getDistanceFt(plate, landing))}
                    onPress={onNext}
                />
            );
        }
        if (activePin === 'plate')
            return <Button label="Confirm home plate" disabled={isTooFar} onPress={() => selectPin('landing')} />;
        return (
            <Button variant="secondary" label={`Drop a pin at ${DEFAULT_LANDING_FT} ft`} onPress={() => dropLandingPin(plate)} />
        );
    }

    return (
        <PinPreviewProvider>
            <View style={styles.container}>
                <PinNotice
                    state={state}
                    ballpark={ballpark}
                    imageryProblem={imagery.problem}
                    onAddField={onAddField}
                    onUseGrid={() => mapRef.current?.setSurface('grid')}
                />
                <MapFrame style={styles.container} testID="pin-map">
                    {(size) => (
                        <PinMap
                            // The camera is fitted again for a late suggestion and for a resized window.
                            key={`${!!state.suggestedPlate}:${size.width}`}
                            ref={mapRef}
                            size={size}
                            state={state}
                            ballpark={ballpark}
                            dispatch={dispatch}
                            onMove={movePin}
                            onLoad={imagery.recordLoad}
                        />
                    )}
                </MapFrame>
                <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>
                    {/* A fixed height: a row that grew during a drag would resize the map under the finger. */}
                    <View
                        style={[
                            styles.readoutRow,
                            { height: READOUT_HEIGHT * Math.min(Math.max(fontScale, 1), COMPACT_FONT_SCALE) },
                            isReadoutHidden && styles.hidden,
                        ]}
                    >
                        <PinReadout state={state} rankPreview={rankPreview} />
                        <NudgePad pin={activePin} position={pins[activePin]} onMove={movePin} />
                    </View>
                    <SegmentedControl<PinName>
                        label="Pin to move"
                        value={activePin}
                        onChange={selectPin}
                        options={[
                            { value: 'plate', label: 'Home plate', icon: plate ? 'check' : undefined },
                            { value: 'landing', label: 'Landing spot', icon: landing ? 'check' : undefined },
                        ]}
                    />
                    {renderButton()}
                </View>
            </View>
        </PinPreviewProvider>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    container: { flex: 1 },
    panel: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
    hidden: { display: 'none' },
    readoutRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
