import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DEFAULT_VARIANT, SCREENSHOT_DIRECTORY, VARIANTS } from './variants';

const STYLE =
    'body{font-family:sans-serif;background:#d9e2ec;margin:24px}img{margin-right:16px;vertical-align:top;border-radius:16px}';

function renderScene(name: string) {
    const images = VARIANTS.map(
        (variant) =>
            `<img src="${name}.${variant.name}.png" alt="${variant.name}" width="${variant.viewport.width}" loading="lazy">`
    );
    return `<h2 id="${name}">${name}</h2>${images.join('')}`;
}

export default async function writeIndex() {
    await mkdir(SCREENSHOT_DIRECTORY, { recursive: true });
    const suffix = `.${DEFAULT_VARIANT.name}.png`;
    const fileNames = (await readdir(SCREENSHOT_DIRECTORY)).filter((fileName) => fileName.endsWith(suffix));
    const sections = fileNames.sort().map((fileName) => renderScene(path.basename(fileName, suffix)));
    const html = `<!doctype html><meta charset="utf-8"><title>Big Fly screens</title><style>${STYLE}</style>${sections.join('\n')}`;
    await writeFile(path.join(SCREENSHOT_DIRECTORY, 'index.html'), html);
}
