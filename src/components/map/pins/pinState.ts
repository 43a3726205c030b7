import { getDistanceM, MAX_PLATE_TO_BALLPARK_M, type PinSource, type Position } from '../../../domain';
import { BEARINGS, getBearing } from '../../../utils/bearing';

const MIN_DISTANCE_FOR_BEARING_M = 10;

export type PinName = 'plate' | 'landing';
export type Pins = Record<PinName, Position | null>;

export interface PinPlacement extends Pins {
    /** `grid` while either pin was last moved without imagery. */
    pinSource: PinSource;
}

interface PinSnapshot {
    pins: Pins;
    /** The surface on which each pin was last moved. */
    sources: Record<PinName, PinSource>;
    activePin: PinName;
}

export interface PinState extends PinSnapshot {
    /** The surface on display. */
    surface: PinSource;
    /** The suggestion that home plate started from, if any. */
    suggestedPlate: Position | null;
    /** Earlier snapshots, oldest first. */
    history: PinSnapshot[];
}

export type PinAction =
    | { type: 'move'; pin: PinName; position: Position }
    | { type: 'select'; pin: PinName }
    | { type: 'suggestPlate'; position: Position }
    | { type: 'setSurface'; surface: PinSource }
    | { type: 'undo' }
    | { type: 'reset' };

const EMPTY_SNAPSHOT: PinSnapshot = {
    pins: { plate: null, landing: null },
    sources: { plate: 'satellite', landing: 'satellite' },
    activePin: 'plate',
};

export function createPinState({ plate, landing, pinSource }: PinPlacement): PinState {
    return {
        pins: { plate, landing },
        sources: { plate: plate ? pinSource : 'satellite', landing: landing ? pinSource : 'satellite' },
        activePin: plate ? 'landing' : 'plate',
        surface: pinSource,
        suggestedPlate: null,
        history: [],
    };
}

function pushSnapshot(state: PinState, snapshot: PinSnapshot): PinState {
    const { pins, sources, activePin } = state;
    return { ...state, ...snapshot, history: [...state.history, { pins, sources, activePin }] };
}

export function reducePins(state: PinState, action: PinAction): PinState {
    switch (action.type) {
        case 'move':
            return pushSnapshot(state, {
                pins: { ...state.pins, [action.pin]: action.position },
                sources: { ...state.sources, [action.pin]: state.surface },
                activePin: action.pin,
            });
        case 'select':
            return state.pins.plate ? { ...state, activePin: action.pin } : state;
        case 'suggestPlate':
            // A suggestion can arrive late and must not replace what the user has done.
            if (state.pins.plate || state.history.length > 0) return state;
            return { ...state, pins: { ...state.pins, plate: action.position }, suggestedPlate: action.position };
        case 'setSurface':
            return { ...state, surface: action.surface };
        case 'undo':
            return { ...state, ...state.history.at(-1), history: state.history.slice(0, -1) };
        case 'reset':
            return pushSnapshot(state, EMPTY_SNAPSHOT);
    }
}

export function getPlacement({ pins, sources }: PinSnapshot): PinPlacement {
    return { ...pins, pinSource: Object.values(sources).includes('grid') ? 'grid' : 'satellite' };
}

/** A guess at the direction of play: toward the ballpark's center, or north from a plate at that center. */
export function getOutfieldBearing(plate: Position, ballpark: Position): number {
    return getDistanceM(plate, ballpark) < MIN_DISTANCE_FOR_BEARING_M ? BEARINGS.north : getBearing(plate, ballpark);
}

export function isPlateTooFar(plate: Position | null, ballpark: Position): boolean {
    return plate !== null && getDistanceM(plate, ballpark) > MAX_PLATE_TO_BALLPARK_M;
}
