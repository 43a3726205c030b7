import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export const API_PORT = process.env.E2E_API_PORT ?? '3900';
export const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '8900';

/** E2E_API_URL and E2E_PREVIEW_URL each select a server that is already running instead of starting one. */
export const API_URL = process.env.E2E_API_URL ?? `http://localhost:${API_PORT}`;
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`;

/** CHROMIUM_PATH, else the first Chromium on PATH. `undefined` selects the browser that `playwright install` downloads. */
export function findChromium(): string | undefined {
    const directories = (process.env.PATH ?? '').split(path.delimiter);
    const candidates = CHROMIUM_COMMANDS.flatMap((command) => directories.map((directory) => path.join(directory, command)));
    return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}
