import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';

import type { Position } from '../../../domain';
import { createThemedStyles, DISABLED_OPACITY, MIN_TOUCH_TARGET, radius, spacing } from '../../../styles';
import { BEARINGS, movePosition } from '../../../utils/bearing';
import { Icon, Text, Touchable } from '../../common';
import { useSetPinPreview } from './PinPreview';
import type { PinName } from './pinState';

const HOLD_DELAY_MS = 300;
const REPEAT_INTERVAL_MS = 70;
/** Offered as an action to screen reader users, who cannot hold a button. */
const LARGE_STEP_FT = 20;

const PIN_LABELS = { plate: 'home plate', landing: 'landing spot' };
const ICONS = { north: 'chevron-up', east: 'chevron-right', south: 'chevron-down', west: 'chevron-left' } as const;

interface NudgePadProps {
    pin: PinName;
    position: Position | null;
    onMove: (pin: PinName, position: Position) => void;
}

function NudgeButton({ pin, position, direction, onMove }: NudgePadProps & { direction: keyof typeof BEARINGS }): ReactElement {
    const styles = useStyles();
    const setPreview = useSetPinPreview();
    const hold = useRef<{ timer: ReturnType<typeof setInterval>; distanceFt: number } | null>(null);

    useEffect(() => () => clearInterval(hold.current?.timer), []);

    function nudgePin(distanceFt: number): void {
        if (position) onMove(pin, movePosition(position, BEARINGS[direction], distanceFt));
    }

    function extendHold(): void {
        if (!hold.current || !position) return;
        hold.current.distanceFt += 1;
        setPreview({ pin, position: movePosition(position, BEARINGS[direction], hold.current.distanceFt) });
    }

    function startHold(): void {
        hold.current = { timer: setInterval(extendHold, REPEAT_INTERVAL_MS), distanceFt: 0 };
        extendHold();
    }

    // A whole hold is one move, so one Undo reverts it.
    function endHold(): void {
        if (!hold.current) return;
        clearInterval(hold.current.timer);
        nudgePin(hold.current.distanceFt);
        setPreview(null);
        hold.current = null;
    }

    return (
        <Touchable
            label={`Move ${PIN_LABELS[pin]} 1 foot ${direction}`}
            disabled={!position}
            delayLongPress={HOLD_DELAY_MS}
            onPress={() => nudgePin(1)}
            onLongPress={startHold}
            onPressOut={endHold}
            accessibilityActions={[{ name: 'largeStep', label: `Move ${LARGE_STEP_FT} feet ${direction}` }]}
            onAccessibilityAction={() => nudgePin(LARGE_STEP_FT)}
            style={[styles.button, !position && styles.disabled]}
        >
            <Icon name={ICONS[direction]} size={28} />
        </Touchable>
    );
}

/** Moves the active pin by one foot per press, and repeatedly while held. */
export function NudgePad(props: NudgePadProps): ReactElement {
    const styles = useStyles();

    return (
        <View style={styles.pad}>
            <View style={styles.caption} aria-hidden>
                <Text variant="caption" color="textMuted" allowFontScaling={false}>
                    1 ft
                </Text>
            </View>
            <NudgeButton {...props} direction="west" />
            <View style={styles.column}>
                <NudgeButton {...props} direction="north" />
                <NudgeButton {...props} direction="south" />
            </View>
            <NudgeButton {...props} direction="east" />
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    pad: { height: 100, flexDirection: 'row', borderRadius: radius.lg, backgroundColor: colors.surfaceMuted },
    caption: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
    button: { width: MIN_TOUCH_TARGET, flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
    column: { gap: spacing.md },
    disabled: { opacity: DISABLED_OPACITY },
}));
