// Each builder returns SVG path data. Repeated shapes are joined into one path, because every SVG element is a native view.

export type Circle = readonly [x: number, y: number, radius: number];

function getPolarPoint(x: number, y: number, radius: number, turns: number): string {
    const angle = turns * 2 * Math.PI;
    return `${(x + radius * Math.sin(angle)).toFixed(1)} ${(y - radius * Math.cos(angle)).toFixed(1)}`;
}

function joinSegments(count: number, createSegment: (index: number) => string): string {
    return Array.from({ length: count }, (_, index) => createSegment(index)).join('');
}

export function createDotsPath(circles: readonly Circle[]): string {
    return circles.map(([x, y, r]) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`).join('');
}

/** Four-pointed glints. */
export function createSparklesPath(circles: readonly Circle[]): string {
    return circles
        .map(([x, y, r]) => `M${x} ${y - r}${joinSegments(4, (i) => `Q${x} ${y} ${getPolarPoint(x, y, r, (i + 1) / 4)}`)}Z`)
        .join('');
}

/** Five-pointed stars. */
export function createStarsPath(circles: readonly Circle[]): string {
    return circles
        .map(([x, y, r]) => `${joinSegments(10, (i) => (i ? 'L' : 'M') + getPolarPoint(x, y, i % 2 ? r * 0.45 : r, i / 10))}Z`)
        .join('');
}

/** `count` wedges that radiate from the center of the circle. */
export function createRaysPath([x, y, r]: Circle, count: number): string {
    return joinSegments(
        count,
        (i) => `M${x} ${y}L${getPolarPoint(x, y, r, (i - 0.22) / count)}L${getPolarPoint(x, y, r, (i + 0.22) / count)}Z`
    );
}

/** Radial strokes of alternating length. */
export function createFireworksPath(circles: readonly Circle[]): string {
    return circles
        .map(([x, y, r]) =>
            joinSegments(14, (i) => `M${getPolarPoint(x, y, r * 0.35, i / 14)}L${getPolarPoint(x, y, i % 2 ? r * 0.7 : r, i / 14)}`)
        )
        .join('');
}
