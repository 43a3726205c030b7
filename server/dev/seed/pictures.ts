import { type Lighting, LIGHTINGS, PICTURE_COLORS } from './pictureColors.ts';
import { Random } from './random.ts';

const WIDTH = 960;
const HEIGHT = 720;
const HORIZON_Y = 400;
const { chalk, ballShade, stitch, amber, lamp, steel, shadow } = PICTURE_COLORS;

function repeatShape(count: number, drawShape: (index: number) => string): string {
    return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawSky({ cloud, areLightsOn }: Lighting, random: Random): string {
    const clouds = repeatShape(5, (index) => {
        const [x, y, width] = [index * 210 + random.drawNumber(-90, 40), random.drawNumber(50, 270), random.drawNumber(120, 230)];
        return `<g opacity="${random.drawNumber(0.3, 0.7)}" fill="${cloud}"><rect x="${x}" y="${y}" width="${width}" height="26" rx="13"/>
            <rect x="${x + width * 0.2}" y="${y - 20}" width="${width * 0.5}" height="40" rx="20"/></g>`;
    });
    const stars = repeatShape(areLightsOn ? 40 : 0, () => {
        return `<circle cx="${random.drawNumber(0, WIDTH)}" cy="${random.drawNumber(0, 150)}" r="1.2" fill="${chalk}" opacity=".6"/>`;
    });
    return `<rect width="${WIDTH}" height="${HORIZON_Y + 40}" fill="url(#sky)"/>${stars}${clouds}`;
}

function drawTrees(color: string, baseY: number, random: Random): string {
    return repeatShape(34, (index) => {
        return `<circle cx="${index * 30}" cy="${baseY - random.drawNumber(0, 26)}" r="${random.drawNumber(20, 38)}" fill="${color}"/>`;
    });
}

function drawLightTower(x: number, y: number, { areLightsOn }: Lighting): string {
    const lamps = repeatShape(8, (index) => {
        return `<circle cx="${x - 24 + (index % 4) * 16}" cy="${y - 8 + Math.floor(index / 4) * 16}" r="6" fill="${lamp}"/>`;
    });
    return `<path d="M${x} ${y}V${HORIZON_Y}" stroke="${steel}" stroke-width="6"/>
        <rect x="${x - 35}" y="${y - 19}" width="70" height="38" rx="5" fill="${steel}"/>${lamps}
        ${areLightsOn ? `<circle cx="${x}" cy="${y}" r="150" fill="url(#glow)"/>` : ''}`;
}

function drawOutfield(lighting: Lighting, random: Random): string {
    const stripes = repeatShape(15, (index) => {
        const [farX, nearX] = [WIDTH / 2 + (index - 7) * 90, WIDTH / 2 + (index - 7) * 330];
        return `<path d="M${farX} ${HORIZON_Y}h45L${nearX + 165} ${HEIGHT}h-165Z" fill="${lighting.grassStripe}"/>`;
    });
    const fenceSeams = repeatShape(20, (index) => `M${index * 50} ${HORIZON_Y - 30}v30`);
    return `${drawTrees(lighting.farTrees, HORIZON_Y - 56, random)}${drawTrees(lighting.nearTrees, HORIZON_Y - 22, random)}
        ${drawLightTower(random.drawNumber(90, 220), 170, lighting)}${drawLightTower(random.drawNumber(740, 880), 190, lighting)}
        <rect y="${HORIZON_Y}" width="${WIDTH}" height="${HEIGHT}" fill="${lighting.grass}"/>${stripes}
        <rect y="${HORIZON_Y - 30}" width="${WIDTH}" height="30" fill="${lighting.fence}"/>
        <path d="${fenceSeams}" stroke="${shadow}" opacity=".25" stroke-width="2"/>
        <path d="M0 ${HORIZON_Y - 30}H${WIDTH}" stroke="${amber}" stroke-width="4"/>
        <path d="M0 ${HORIZON_Y + 4}H${WIDTH}" stroke="${lighting.dirt}" stroke-width="9"/>`;
}

function drawBall(x: number, y: number, radius: number, rotationDegrees: number): string {
    const seams = 'M-36 -33Q-8 0 -36 33M36 -33Q8 0 36 33';
    return `<g transform="translate(${x} ${y}) scale(${radius / 50})"><circle r="50" fill="url(#ball)"/>
        <g transform="rotate(${rotationDegrees})" fill="none" stroke="${stitch}">
        <path d="${seams}" stroke-width="1"/><path d="${seams}" stroke-width="8" stroke-dasharray="1.6 4.4"/></g></g>`;
}

function drawViewFromPlate({ dirt, grass }: Lighting, random: Random): string {
    const [ballX, ballY] = [WIDTH / 2 + random.drawItem([-1, 1]) * random.drawNumber(90, 170), random.drawNumber(130, 170)];
    return `<path d="M480 690L20 492Q480 400 940 492Z" fill="${dirt}"/>
        <path d="M480 640L200 518L480 470L760 518Z" fill="${grass}"/>
        <ellipse cx="480" cy="650" rx="190" ry="58" fill="${dirt}"/><ellipse cx="480" cy="524" rx="52" ry="13" fill="${dirt}"/>
        <path d="M400 628L0 456M560 628L960 456M372 624h66l-8 56h-82ZM588 624h-66l8 56h82Z" fill="none" stroke="${chalk}" stroke-width="4"/>
        <path d="M456 642h48l2 12l-26 12l-26 -12ZM132 512l22 -6l22 6l-22 7ZM784 512l22 -6l22 6l-22 7ZM466 460l14 -4l14 4l-14 4ZM468 519h24v4h-24Z" fill="${chalk}"/>
        <path d="M480 640Q480 260 ${ballX - 16} ${ballY - 8}l32 16Q492 290 480 640Z" fill="url(#trail)"/>
        <circle cx="${ballX}" cy="${ballY}" r="70" fill="url(#glow)"/>${drawBall(ballX, ballY, 26, 30)}`;
}

function drawBallInGrass({ grass, grassStripe }: Lighting, random: Random): string {
    const x = random.drawNumber(420, 540);
    const blades = repeatShape(420, () => {
        const [rootX, rootY, lean] = [random.drawNumber(0, WIDTH), random.drawNumber(650, 750), random.drawNumber(-22, 22)];
        const height = random.drawNumber(30, 70);
        return `<path d="M${rootX} ${rootY}q2 ${-height / 2} ${lean} ${-height}q${6 - lean} ${height / 2} ${9 - lean} ${height}Z"
            fill="${random.drawItem([grass, grassStripe])}" stroke="${shadow}" stroke-opacity=".12"/>`;
    });
    return `<ellipse cx="${x + 30}" cy="622" rx="190" ry="30" fill="${shadow}" opacity=".35"/>
        ${drawBall(x, 480, 155, random.drawNumber(15, 70))}${blades}`;
}

function drawBallInFlight(_lighting: Lighting, random: Random): string {
    const [x, y] = [random.drawNumber(520, 600), random.drawNumber(210, 250)];
    const streaks = repeatShape(7, (index) => {
        const length = random.drawNumber(300, 620);
        return `<path d="M0 ${index * 22 - 72}v12L${-length} ${index * 16 - 48}Z" fill="${index % 2 ? amber : chalk}" opacity=".75"/>`;
    });
    return `<circle cx="${x}" cy="${y}" r="230" fill="url(#glow)"/><g transform="translate(${x} ${y}) rotate(-32)">${streaks}</g>
        ${drawBall(x, y, 92, random.drawNumber(-60, 60))}`;
}

function drawPicture(lighting: Lighting, drawSubject: typeof drawViewFromPlate, random: Random): string {
    const [top, middle, horizon] = lighting.sky;
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}"><defs>
        <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${top}"/><stop offset=".5" stop-color="${middle}"/>
            <stop offset=".8" stop-color="${horizon}"/></linearGradient>
        <linearGradient id="trail" x2="0" y2="1"><stop stop-color="${lamp}"/><stop offset="1" stop-color="${amber}" stop-opacity=".5"/></linearGradient>
        <radialGradient id="glow"><stop stop-color="${lamp}" stop-opacity=".7"/><stop offset=".4" stop-color="${lamp}" stop-opacity=".18"/>
            <stop offset="1" stop-color="${lamp}" stop-opacity="0"/></radialGradient>
        <radialGradient id="ball" cx=".38" cy=".3" r=".8"><stop offset=".45" stop-color="${chalk}"/><stop offset="1" stop-color="${ballShade}"/></radialGradient>
        </defs>${drawSky(lighting, random)}${drawOutfield(lighting, random)}${drawSubject(lighting, random)}</svg>`;
}

/** SVG documents: each subject in each lighting. */
export function drawPictures(): string[] {
    const random = new Random('pictures');
    return LIGHTINGS.flatMap((lighting) =>
        [drawViewFromPlate, drawBallInGrass, drawBallInFlight].map((drawSubject) => drawPicture(lighting, drawSubject, random))
    );
}
