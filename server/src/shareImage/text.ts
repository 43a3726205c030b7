import sharp, { type OverlayOptions } from 'sharp';

import { BRAND_FONT_PATHS, FALLBACK_FONT_PATHS } from '../pages/assets.ts';

const FALLBACK_FAMILIES = ['Inter', ...Object.keys(FALLBACK_FONT_PATHS)].join(',');

/** Pango font descriptions, without a size. */
const FONTS = {
    display: `Barlow Condensed,${FALLBACK_FAMILIES}, Ultra-Bold Italic`,
    label: 'Barlow Condensed, Bold',
    strong: `${FALLBACK_FAMILIES}, Semi-Bold`,
    body: `${FALLBACK_FAMILIES},`,
};

/** The strut is an invisible "|" that is taller than any glyph. Its baseline is at this fraction of its height. */
const STRUT_SCALE = 1.4;
const STRUT_BASELINE_FRACTION = 0.8;

export interface TextStyle {
    font: keyof typeof FONTS;
    sizePx: number;
    color: string;
}

interface TextLine {
    /** The width of the text itself. */
    width: number;
    createOverlay(left: number, baselineY: number): OverlayOptions;
}

let fontRegistration: Promise<unknown> | undefined;

/** libvips adds a font to the process the first time that text is rendered with its file. */
function registerFonts(): Promise<unknown> {
    const fontPaths = [...Object.values(BRAND_FONT_PATHS), ...Object.values(FALLBACK_FONT_PATHS)];
    fontRegistration ??= Promise.all(
        fontPaths.map((fontfile) =>
            sharp({ text: { text: '.', fontfile } })
                .raw()
                .toBuffer()
        )
    );
    return fontRegistration;
}

function escapeMarkup(text: string): string {
    return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Keeps the direction of a user's text from reordering the text around it. */
export function isolateDirection(text: string): string {
    return `\u2068${text}\u2069`;
}

export async function renderLine(text: string, { font, sizePx, color }: TextStyle): Promise<TextLine> {
    await registerFonts();
    // sharp crops text to its ink, so without the strut the baseline would depend on the letters.
    const strutSizePx = sizePx * STRUT_SCALE;
    const strut = `<span font="Inter Normal ${strutSizePx}px" weight="normal" style="normal" alpha="1">|</span>`;
    const markup = `\u200E<span foreground="${color}">${escapeMarkup(text)}</span>${strut}`;
    const { data, info } = await sharp({ text: { text: markup, font: `${FONTS[font]} ${sizePx}px`, rgba: true } })
        .raw()
        .toBuffer({ resolveWithObject: true });
    return {
        width: Math.round(info.width - strutSizePx * 0.2),
        createOverlay: (left, baselineY) => ({
            input: data,
            raw: { width: info.width, height: info.height, channels: info.channels },
            left: Math.round(left),
            top: Math.round(baselineY - info.height * STRUT_BASELINE_FRACTION),
        }),
    };
}

/** Reduces the font size until the line fits. */
export async function renderFittedLine(text: string, style: TextStyle, maxWidth: number): Promise<TextLine> {
    const line = await renderLine(text, style);
    return line.width <= maxWidth
        ? line
        : renderLine(text, { ...style, sizePx: Math.floor((style.sizePx * maxWidth) / line.width) });
}

/** Shortens `text` with an ellipsis until it and `suffix` fit at the size of `style`. */
export async function truncateText(text: string, suffix: string, style: TextStyle, maxWidth: number): Promise<string> {
    const graphemes = Array.from(new Intl.Segmenter().segment(text), ({ segment }) => segment);
    let length = graphemes.length;
    for (;;) {
        const shortened = length === graphemes.length ? text : `${graphemes.slice(0, length).join('').trimEnd()}…`;
        const line = isolateDirection(shortened) + suffix;
        const { width } = await renderLine(line, style);
        if (width <= maxWidth || length <= 1) return line;
        length = Math.floor((length * maxWidth) / width);
    }
}
