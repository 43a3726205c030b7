import type { OverlayOptions } from 'sharp';

import { COLORS, IMAGE_HEIGHT, MAP_LEFT, MAP_WIDTH } from './theme.ts';

/** Pixels from the top left corner of the map. */
export interface Point {
    x: number;
    y: number;
}

/** The background of the map panel, and where the two pins are on it. */
export interface MapPanel {
    layers: OverlayOptions[];
    plate: Point;
    landing: Point;
}

export function createMapLayer(svgContent: string): OverlayOptions {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${MAP_WIDTH}" height="${IMAGE_HEIGHT}">${svgContent}</svg>`;
    return { input: Buffer.from(svg), left: MAP_LEFT, top: 0 };
}

export function drawFlight({ plate, landing }: MapPanel): OverlayOptions {
    const line = `M${plate.x} ${plate.y}L${landing.x} ${landing.y}`;
    const rotationDegrees = (Math.atan2(landing.x - plate.x, plate.y - landing.y) * 180) / Math.PI;
    const pinStyle = `fill="${COLORS.pin}" stroke="${COLORS.navy}" stroke-width="3" stroke-linejoin="round"`;
    return createMapLayer(`
        <path d="${line}" stroke="${COLORS.navy}" stroke-width="10" opacity=".3"/>
        <path d="${line}" stroke="${COLORS.amber}" stroke-width="6"/>
        <circle cx="${landing.x}" cy="${landing.y}" r="32" fill="${COLORS.amber}" opacity=".4"/>
        <circle cx="${landing.x}" cy="${landing.y}" r="14" ${pinStyle}/>
        <path d="M-12 -12H12V2L0 14L-12 2Z" transform="translate(${plate.x} ${plate.y}) rotate(${rotationDegrees})" ${pinStyle}/>`);
}
