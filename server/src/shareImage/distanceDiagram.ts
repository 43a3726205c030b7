import { createMapLayer, type MapPanel } from './flight.ts';
import { renderLine } from './text.ts';
import { COLORS, IMAGE_HEIGHT, MAP_WIDTH } from './theme.ts';

const PLATE = { x: MAP_WIDTH / 2, y: IMAGE_HEIGHT - 64 };
const LINE_LENGTH_PX = 484;
/** A shorter home run gets a shorter line, so that the infield does not fill the panel. */
const MIN_SCALE_DISTANCE_FT = 190;
const BAND_RADII_FT = [650, 600, 550, 500, 450, 400, 350, 300, 250, 200, 150];
const INFIELD_RADIUS_FT = 105;
const BASE_OFFSET_FT = 46;
const LABEL_ANGLE_RADIANS = 0.36;
const MIN_LABEL_BASELINE_Y = 36;

function drawSector(radiusPx: number, color: string): string {
    const offset = radiusPx * Math.SQRT1_2;
    return `<path d="M0 0L${-offset} ${-offset}A${radiusPx} ${radiusPx} 0 0 1 ${offset} ${-offset}Z" fill="${color}"/>`;
}

/** Range bands and a straight line to scale. It has no fence and no direction, because neither is known. */
export async function drawDistanceDiagram(distanceFt: number): Promise<MapPanel> {
    const pixelsPerFoot = LINE_LENGTH_PX / Math.max(distanceFt, MIN_SCALE_DISTANCE_FT);
    const base = BASE_OFFSET_FT * pixelsPerFoot;
    const bands = BAND_RADII_FT.map((radiusFt, index) =>
        drawSector(radiusFt * pixelsPerFoot, index % 2 ? COLORS.grassStripe : COLORS.grass)
    );
    const field = createMapLayer(`
        <rect width="100%" height="100%" fill="${COLORS.foulGround}"/>
        <g transform="translate(${PLATE.x} ${PLATE.y})">
            ${bands.join('')}${drawSector(INFIELD_RADIUS_FT * pixelsPerFoot, COLORS.dirt)}
            <path d="M0 0L${-base} ${-base}L0 ${-2 * base}L${base} ${-base}Z" fill="${COLORS.grass}" stroke="${COLORS.chalk}" stroke-width="1.5"/>
            <path d="M-300 -300L0 0L300 -300" fill="none" stroke="${COLORS.chalk}" stroke-width="2"/>
        </g>`);

    const labels = BAND_RADII_FT.map((radiusFt) => ({
        text: String(radiusFt),
        centerX: PLATE.x - radiusFt * pixelsPerFoot * Math.sin(LABEL_ANGLE_RADIANS),
        baselineY: PLATE.y - radiusFt * pixelsPerFoot * Math.cos(LABEL_ANGLE_RADIANS) + 8,
    })).filter(({ baselineY }) => baselineY >= MIN_LABEL_BASELINE_Y);
    const labelLayers = await Promise.all(
        labels.map(async ({ text, centerX, baselineY }) => {
            const line = await renderLine(text, { font: 'label', sizePx: 22, color: COLORS.pin });
            return line.createOverlay(Number(field.left) + centerX - line.width / 2, baselineY);
        })
    );
    return { layers: [field, ...labelLayers], plate: PLATE, landing: { x: PLATE.x, y: PLATE.y - distanceFt * pixelsPerFoot } };
}
