import path from 'node:path';

import sharp, { type OverlayOptions } from 'sharp';

import { ASSET_DIRECTORY } from '../pages/assets.ts';
import { formatDate, formatNationalRank } from '../pages/format.ts';
import type { HomeRunDetail } from '../schemas/leaderboards.schemas.ts';
import { drawDistanceDiagram } from './distanceDiagram.ts';
import { drawFlight, type MapPanel } from './flight.ts';
import { isolateDirection, renderFittedLine, renderLine, type TextStyle, truncateText } from './text.ts';
import { COLORS, IMAGE_HEIGHT, IMAGE_WIDTH, MAP_LEFT } from './theme.ts';
import { drawTileMap } from './tileMap.ts';

const MARGIN_PX = 60;
const TEXT_WIDTH_PX = MAP_LEFT - MARGIN_PX - 44;
const BADGE_SPACE_PX = 62;
const MIN_VENUE_SIZE_PX = 21;
const JPEG_QUALITY = 88;
/** Barlow Condensed has only Latin letters, and slanting another script distorts it. */
const NON_LATIN_LETTER_PATTERN = /(?!\p{Script=Latin})\p{L}/u;

async function drawBrand(): Promise<OverlayOptions[]> {
    const wordmark = await renderLine('BIG FLY', { font: 'display', sizePx: 46, color: COLORS.chalk });
    return [
        { input: path.join(ASSET_DIRECTORY, 'logo.svg'), left: MARGIN_PX, top: 58 },
        wordmark.createOverlay(MARGIN_PX + 52, 94),
    ];
}

async function drawDistance(distanceFt: number): Promise<OverlayOptions[]> {
    const number = await renderLine(String(distanceFt), { font: 'display', sizePx: 250, color: COLORS.amber });
    const unit = await renderLine('FT', { font: 'label', sizePx: 76, color: COLORS.amberMuted });
    return [number.createOverlay(MARGIN_PX, 384), unit.createOverlay(MARGIN_PX + number.width + 10, 384)];
}

async function drawName({ displayName, verified }: HomeRunDetail): Promise<OverlayOptions[]> {
    const style: TextStyle = NON_LATIN_LETTER_PATTERN.test(displayName)
        ? { font: 'strong', sizePx: 50, color: COLORS.chalk }
        : { font: 'display', sizePx: 66, color: COLORS.chalk };
    const name = await renderFittedLine(isolateDirection(displayName), style, TEXT_WIDTH_PX - (verified ? BADGE_SPACE_PX : 0));
    const badge = { input: path.join(ASSET_DIRECTORY, 'verified.svg'), left: MARGIN_PX + name.width + 16, top: 428 };
    return [name.createOverlay(MARGIN_PX, 474), ...(verified ? [badge] : [])];
}

async function drawFacts(homeRun: HomeRunDetail): Promise<OverlayOptions[]> {
    const rank = await renderFittedLine(
        formatNationalRank(homeRun),
        { font: 'strong', sizePx: 30, color: COLORS.chalk },
        TEXT_WIDTH_PX
    );
    const venueStyle: TextStyle = { font: 'body', sizePx: 25, color: COLORS.muted };
    const suffix = `, ${homeRun.state} · ${formatDate(homeRun.date)}`;
    const venueText = await truncateText(
        homeRun.ballpark.name,
        suffix,
        { ...venueStyle, sizePx: MIN_VENUE_SIZE_PX },
        TEXT_WIDTH_PX
    );
    const venue = await renderFittedLine(venueText, venueStyle, TEXT_WIDTH_PX);
    return [rank.createOverlay(MARGIN_PX, 529), venue.createOverlay(MARGIN_PX, 569)];
}

async function drawMap(homeRun: HomeRunDetail, tileDirectory: string | undefined): Promise<OverlayOptions[]> {
    const plate = { lat: homeRun.plateLat, lng: homeRun.plateLng };
    const landing = { lat: homeRun.landLat, lng: homeRun.landLng };
    const tileMap = tileDirectory === undefined ? undefined : await drawTileMap(tileDirectory, plate, landing);
    const panel: MapPanel = tileMap ?? (await drawDistanceDiagram(homeRun.distanceFt));
    return [...panel.layers, drawFlight(panel)];
}

export async function renderShareImage(homeRun: HomeRunDetail, tileDirectory: string | undefined): Promise<Buffer> {
    const layers = [
        ...(await drawBrand()),
        ...(await drawDistance(homeRun.distanceFt)),
        ...(await drawName(homeRun)),
        ...(await drawFacts(homeRun)),
        ...(await drawMap(homeRun, tileDirectory)),
    ];
    return sharp({ create: { width: IMAGE_WIDTH, height: IMAGE_HEIGHT, channels: 3, background: COLORS.navy } })
        .composite(layers)
        .jpeg({ quality: JPEG_QUALITY, chromaSubsampling: '4:4:4' })
        .toBuffer();
}
