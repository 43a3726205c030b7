import ballActiveImage from '../../../assets/markers/ball-active.png';
import ballImage from '../../../assets/markers/ball.png';
import dotImage from '../../../assets/markers/dot.png';
import plateActiveImage from '../../../assets/markers/plate-active.png';
import plateImage from '../../../assets/markers/plate.png';
import ring200Image from '../../../assets/markers/ring-200.png';
import ring250Image from '../../../assets/markers/ring-250.png';
import ring300Image from '../../../assets/markers/ring-300.png';
import type { MapCircle, MapLine, MapMarker } from '../../adapters';
import { FEET_PER_METER, type Position } from '../../domain';
import { fieldColors } from '../../styles';
import { movePosition } from '../../utils/bearing';

// Sizes must equal those in scripts/renderAssets.ts.
const PIN_SIZE = 56;
const DOT_SIZE = 16;
const RING_LABEL_SIZE = 32;

const RINGS = [
    { feet: 200, image: ring200Image },
    { feet: 250, image: ring250Image },
    { feet: 300, image: ring300Image },
];

export function createPlateMarker(position: Position, isActive = false): MapMarker {
    return { id: 'plate', position, image: isActive ? plateActiveImage : plateImage, size: PIN_SIZE };
}

export function createLandingMarker(position: Position, isActive = true): MapMarker {
    return { id: 'landing', position, image: isActive ? ballActiveImage : ballImage, size: PIN_SIZE };
}

export function createDotMarker(id: string, position: Position): MapMarker {
    return { id, position, image: dotImage, size: DOT_SIZE };
}

/** The dark casing keeps the line visible over pale dirt and concrete. */
export function createFlightLines(from: Position, to: Position): MapLine[] {
    return [
        { id: 'casing', from, to, color: fieldColors.pinOutline, width: 5 },
        { id: 'flight', from, to, color: fieldColors.flightLine, width: 3 },
    ];
}

export function createRings(plate: Position): MapCircle[] {
    return RINGS.map(({ feet }) => ({
        id: `ring-${feet}`,
        center: plate,
        radiusM: feet / FEET_PER_METER,
        color: fieldColors.ring,
    }));
}

export function createRingLabels(plate: Position, bearingDegrees: number): MapMarker[] {
    return RINGS.map(({ feet, image }) => ({
        id: `label-${feet}`,
        position: movePosition(plate, bearingDegrees, feet),
        image,
        size: RING_LABEL_SIZE,
    }));
}
