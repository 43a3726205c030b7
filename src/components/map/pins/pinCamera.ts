import type { MapCamera, MapSize } from '../../../adapters';
import type { Position } from '../../../domain';
import { getSurroundings } from '../../../utils/bearing';
import { fitCamera } from '../../../utils/mapProjection';
import type { Pins } from './pinState';

const BALLPARK_VIEW_RADIUS_FT = 240;
const PLATE_VIEW_RADIUS_FT = 310;
const MAX_FIT_ZOOM = 19;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
// Clears the buttons at the sides of the map.
const PIN_INSETS = { top: 76, right: 80, bottom: 40, left: 80 };

/** Frames both pins; with home plate alone, every direction in which a ball could land; with no pin, the ballpark. */
export function getOverviewCamera({ plate, landing }: Pins, ballpark: Position, size: MapSize): MapCamera {
    if (plate && landing) return fitCamera([plate, landing], size, PIN_INSETS, MAX_FIT_ZOOM);
    const positions = plate ? getSurroundings(plate, PLATE_VIEW_RADIUS_FT) : getSurroundings(ballpark, BALLPARK_VIEW_RADIUS_FT);
    return fitCamera(positions, size, NO_INSETS, MAX_FIT_ZOOM);
}
