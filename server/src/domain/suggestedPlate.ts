import { getOffset, type Position } from './distance.ts';

/** Pins for one home plate fall within this radius; the plates of neighboring fields do not. */
const SAME_PLATE_RADIUS_M = 8;

/**
 * Returns the element of `plates` at the center of their densest cluster, or null for an empty list.
 * An average would fall between the fields of a complex.
 */
export function getSuggestedPlate(plates: readonly Position[]): Position | null {
    const [origin] = plates;
    if (!origin) {
        return null;
    }
    const points = plates.map((plate) => ({ plate, ...getOffset(origin, plate) }));
    let best = { plate: origin, density: 0 };
    for (const point of points) {
        let density = 0;
        for (const other of points) {
            const squaredDistance = (other.eastM - point.eastM) ** 2 + (other.northM - point.northM) ** 2;
            density += Math.max(0, 1 - squaredDistance / SAME_PLATE_RADIUS_M ** 2);
        }
        if (density > best.density) {
            best = { plate: point.plate, density };
        }
    }
    return best.plate;
}
