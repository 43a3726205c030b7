import { mkdir, stat } from 'node:fs/promises';
import path from 'node:path';

import type { AppContext } from '../../src/context.ts';
import type { ConvertedMedia } from '../../src/media/formats.ts';
import { convertPhoto } from '../../src/media/photo.ts';
import { getStorageKey } from '../../src/services/media/mediaFiles.service.ts';
import { drawPictures } from './pictures.ts';

export interface PreparedPhoto extends ConvertedMedia {
    bytes: number;
}

/** Converts each picture once, since converting one per home run would take most of a minute. */
export function preparePhotos(outputDirectory: string): Promise<PreparedPhoto[]> {
    return Promise.all(
        drawPictures().map(async (svg, index) => {
            const directory = path.join(outputDirectory, String(index));
            await mkdir(directory);
            const photo = await convertPhoto(Buffer.from(svg), directory);
            return { ...photo, bytes: (await stat(photo.contentPath)).size };
        })
    );
}

export async function attachPhoto(
    { db, storage }: AppContext,
    { contentPath, thumbnailPath, ...dimensions }: PreparedPhoto,
    row: { id: string; accountId: string; homeRunId: string; position: number }
): Promise<void> {
    await Promise.all([
        storage.put(getStorageKey(row.id, 'content'), contentPath),
        storage.put(getStorageKey(row.id, 'thumbnail'), thumbnailPath),
        db
            .insertInto('media')
            .values({ ...row, ...dimensions, kind: 'photo', status: 'ready' })
            .execute(),
    ]);
}
