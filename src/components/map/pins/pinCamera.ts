import type { MapCamera, MapSize } from '../../../adapters/types';
import type { Position } from '../../../domain';
import { getSurroundings } from '../../../utils/bearing';
import { fitCamera } from '../../../utils/mapProjection';
import type { PinState } from './pinState';

const BALLPARK_VIEW_RADIUS_FT = 240;
const OUTFIELD_VIEW_RADIUS_FT = 310;
const PLATE_ZOOM = 19.5;
const MAX_FIT_ZOOM = 19.5;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
// Clears the buttons at the sides of the map.
const PIN_INSETS = { top: 76, right: 80, bottom: 40, left: 80 };
// A short map cannot spare the top row, so the pins stay left of the grid switch instead.
const SHORT_MAP_PIN_INSETS = { top: 28, right: 120, bottom: 32, left: 80 };
const SHORT_MAP_HEIGHT = 320;

type PinProgress = Pick<PinState, 'pins' | 'activePin'>;

type PinStage = 'findPlate' | 'adjustPlate' | 'findLanding' | 'adjustBoth';

export function getPinStage({ pins, activePin }: PinProgress): PinStage {
    if (!pins.plate) return 'findPlate';
    if (pins.landing) return 'adjustBoth';
    return activePin === 'plate' ? 'adjustPlate' : 'findLanding';
}

/** The closest view that suits the stage. The field's direction is unknown until the landing pin is placed. */
export function getStageCamera({ pins: { plate, landing }, activePin }: PinProgress, ballpark: Position, size: MapSize): MapCamera {
    if (!plate) return fitCamera(getSurroundings(ballpark, BALLPARK_VIEW_RADIUS_FT), size, NO_INSETS, MAX_FIT_ZOOM);
    if (landing) {
        return fitCamera([plate, landing], size, size.height < SHORT_MAP_HEIGHT ? SHORT_MAP_PIN_INSETS : PIN_INSETS, MAX_FIT_ZOOM);
    }
    if (activePin === 'plate') return { center: plate, zoom: PLATE_ZOOM };
    return fitCamera(getSurroundings(plate, OUTFIELD_VIEW_RADIUS_FT), size, NO_INSETS, MAX_FIT_ZOOM);
}
