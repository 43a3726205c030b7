import { type NotNull, sql } from 'kysely';

import type { Database } from '../../database/database.ts';
import type { MediaItem } from '../../schemas/media.schemas.ts';

/**
 * The media of each home run in display order; a home run without media has no entry.
 * `includeHidden` adds the items that moderation hid, for the owner and reviewers. The caller checks the home runs' visibility.
 */
export async function getMediaItems(
    db: Database,
    homeRunIds: string[],
    { includeHidden = false } = {}
): Promise<Map<string, MediaItem[]>> {
    const rows = await db
        .selectFrom('media')
        .select(['homeRunId', 'id', 'kind', 'width', 'height', 'durationS'])
        .where('homeRunId', '=', sql<string>`ANY(${homeRunIds})`)
        .where('deletedAt', 'is', null)
        .$if(!includeHidden, (query) => query.where('hiddenAt', 'is', null))
        .orderBy('position')
        .$narrowType<{ homeRunId: NotNull; width: NotNull; height: NotNull }>()
        .execute();
    const itemsByHomeRunId = new Map<string, MediaItem[]>();
    for (const { homeRunId, ...item } of rows) itemsByHomeRunId.set(homeRunId, [...(itemsByHomeRunId.get(homeRunId) ?? []), item]);
    return itemsByHomeRunId;
}
