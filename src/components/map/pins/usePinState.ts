import { type Dispatch, useEffect, useEffectEvent, useReducer, useRef } from 'react';

import type { Position } from '../../../domain';
import {
    createPinState,
    getPlacement,
    type PinAction,
    type PinName,
    type PinPlacement,
    type PinState,
    reducePins,
} from './pinState';

export interface PinStateOptions {
    /** Read on mount. */
    initialValue: PinPlacement;
    /** Offered while no home plate is placed. It may arrive after mount. */
    suggestedPlate?: Position | null;
    /** Reports each committed move, undo and reset, but no frame of a drag. */
    onChange: (value: PinPlacement) => void;
    /** Also called on mount. */
    onActivePinChange?: (pin: PinName) => void;
}

export function usePinState(options: PinStateOptions): [PinState, Dispatch<PinAction>] {
    const { initialValue, suggestedPlate, onChange, onActivePinChange } = options;
    const [state, dispatch] = useReducer(reducePins, initialValue, createPinState);
    const reportedPins = useRef(state.pins);
    const reportPlacement = useEffectEvent(() => onChange(getPlacement(state)));
    const reportActivePin = useEffectEvent(() => onActivePinChange?.(state.activePin));

    useEffect(() => {
        if (suggestedPlate) dispatch({ type: 'suggestPlate', position: suggestedPlate });
    }, [suggestedPlate]);

    useEffect(() => {
        if (reportedPins.current !== state.pins) reportPlacement();
        reportedPins.current = state.pins;
    }, [state.pins]);

    useEffect(() => {
        reportActivePin();
    }, [state.activePin]);

    return [state, dispatch];
}
