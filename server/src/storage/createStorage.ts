import { cp } from 'node:fs/promises';
import path from 'node:path';

import type { Config } from '../config/config.ts';
import type { MediaStorage } from './mediaStorage.ts';

export function createStorage(config: Config): MediaStorage {
    return { put: (key, sourcePath) => cp(sourcePath, path.join(config.MEDIA_DIRECTORY, key)) };
}
