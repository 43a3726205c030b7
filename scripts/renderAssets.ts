// Renders the PNG icons and map markers in assets/ from the drawings in assets/source/.
import { readFileSync } from 'node:fs';

import { type Browser, chromium } from '@playwright/test';

import { findChromium } from '../e2e/support/environment';
import { fieldColors } from '../src/styles/artwork';
import { lightColors } from '../src/styles/colors';

interface Asset {
    path: string;
    size: number;
    /** SVG documents, bottom first. */
    layers: string[];
    /** Share of the canvas that the drawing covers. */
    coverage?: number;
    background?: string;
}

const FONT_PATH = 'node_modules/@expo-google-fonts/barlow-condensed/700Bold/BarlowCondensed_700Bold.ttf';
const MARKER_DENSITIES = [1, 2, 3];

function readSource(name: string): string {
    return readFileSync(`assets/source/${name}.svg`, 'utf8');
}

function createRingLabel(feet: number): string {
    return `<svg viewBox="-16 -16 32 32"><text y="5" text-anchor="middle" font-family="Label" font-size="15" paint-order="stroke"
        fill="${fieldColors.pin}" stroke="${fieldColors.pinOutline}" stroke-width="3" stroke-linejoin="round">${feet}</text></svg>`;
}

const ICONS: Asset[] = [
    { path: 'icon', size: 1024, layers: [readSource('emblem')], background: lightColors.header },
    // Android masks all but the central 61% circle of an adaptive icon.
    { path: 'adaptive-icon', size: 1024, layers: [readSource('emblem')], coverage: 0.66 },
    { path: 'monochrome-icon', size: 1024, layers: [readSource('silhouette')], coverage: 0.48 },
    { path: 'splash-icon', size: 1024, layers: [readSource('emblem')] },
    { path: 'notification-icon', size: 96, layers: [readSource('silhouette')] },
];

const MARKERS: Asset[] = [
    { path: 'plate', size: 56, layers: [readSource('plate')] },
    { path: 'plate-active', size: 56, layers: [readSource('halo'), readSource('plate')] },
    { path: 'ball', size: 56, layers: [readSource('ball')] },
    { path: 'ball-active', size: 56, layers: [readSource('halo'), readSource('ball')] },
    { path: 'dot', size: 16, layers: [readSource('dot')] },
    ...[200, 250, 300].map((feet) => ({ path: `ring-${feet}`, size: 32, layers: [createRingLabel(feet)] })),
];

async function renderAsset(browser: Browser, { path, size, layers, coverage = 1, background }: Asset): Promise<void> {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>
        @font-face { font-family: Label; src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}); }
        body { background: ${background ?? 'none'}; }
        svg { position: fixed; inset: 0; margin: auto; width: ${size * coverage}px; height: ${size * coverage}px; }
    </style>${layers.join('')}`);
    await page.evaluate('document.fonts.ready');
    await page.screenshot({ path: `assets/${path}.png`, omitBackground: !background });
    await page.close();
}

async function renderAssets(): Promise<void> {
    const markers = MARKERS.flatMap((marker) =>
        MARKER_DENSITIES.map((density) => ({
            ...marker,
            path: `markers/${marker.path}${density === 1 ? '' : `@${density}x`}`,
            size: marker.size * density,
        }))
    );
    const browser = await chromium.launch({ executablePath: findChromium() });
    for (const asset of [...ICONS, ...markers]) await renderAsset(browser, asset);
    await browser.close();
}

void renderAssets();
