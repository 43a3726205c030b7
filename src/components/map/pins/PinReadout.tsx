import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDistanceFt, isDistanceInRange, MAX_DISTANCE_FT, MIN_DISTANCE_FT } from '../../../domain';
import { type ColorName, COMPACT_FONT_SCALE } from '../../../styles';
import { Distance, Text } from '../../common';
import { applyPreview, usePinPreview } from './PinPreview';
import type { PinState } from './pinState';

const LANDING_RULE = 'Where the ball first came down, without roll.';

function Caption({ color = 'textMuted', children }: { color?: ColorName; children: string }): ReactElement {
    return (
        <Text variant="caption" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE} aria-live="polite">
            {children}
        </Text>
    );
}

function getInstruction({ pins, activePin, suggestedPlate }: PinState): { title: string; detail: string } {
    if (activePin === 'landing') return { title: 'Tap the spot', detail: LANDING_RULE };
    if (!pins.plate) return { title: 'Tap home plate', detail: 'Move and zoom the map to find your field.' };
    if (pins.plate === suggestedPlate) return { title: 'Check the pin', detail: 'Earlier home runs here started from this spot.' };
    return { title: 'Line it up', detail: 'Drag the pin or use the arrows to put it on the plate.' };
}

/** The next instruction until both pins are placed, then the live distance. */
export function PinReadout({ state, rankPreview }: { state: PinState; rankPreview: ReactNode }): ReactElement {
    const preview = usePinPreview();
    const { plate, landing } = applyPreview(state.pins, preview);

    if (!plate || !landing) {
        const { title, detail } = getInstruction(state);
        return (
            <View style={styles.readout}>
                <Text variant="title" uppercase>
                    {title}
                </Text>
                <Caption>{detail}</Caption>
            </View>
        );
    }

    const distanceFt = getDistanceFt(plate, landing);
    const isInRange = isDistanceInRange(distanceFt);
    // The rank belongs to the last committed distance, so it gives way while a pin is in motion.
    const caption = (!preview && rankPreview) || <Caption>{LANDING_RULE}</Caption>;

    return (
        <View style={styles.readout}>
            <Distance feet={distanceFt} size="lg" color={isInRange ? 'text' : 'danger'} testID="pin-distance" />
            <View style={styles.caption}>
                {isInRange ? (
                    caption
                ) : (
                    <Caption color="danger">{`Out of range.\nIt must be ${MIN_DISTANCE_FT} to ${MAX_DISTANCE_FT} ft.`}</Caption>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    readout: { flex: 1, justifyContent: 'center' },
    // Room for two lines, so that the number does not jump when the caption changes.
    caption: { minHeight: 36, marginTop: -4 },
});
