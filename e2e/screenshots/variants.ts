import path from 'node:path';

import { ROOT_DIRECTORY } from '../support/environment';

export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 }, fontScale: 1 };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 }, fontScale: 1 };

export const DEFAULT_VARIANT = { name: 'light-390', colorScheme: 'light', ...LARGE_PHONE } as const;

export const VARIANTS = [
    DEFAULT_VARIANT,
    { name: 'dark-390', colorScheme: 'dark', ...LARGE_PHONE },
    { name: 'dark-320', colorScheme: 'dark', ...SMALL_PHONE },
    { name: 'light-320', colorScheme: 'light', ...SMALL_PHONE },
    { name: 'large-text-390', colorScheme: 'light', ...LARGE_PHONE, fontScale: 2 },
] as const;
