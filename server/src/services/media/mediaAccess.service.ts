import type { AppContext } from '../../context.ts';
import { ApiError } from '../../errors.ts';
import type { MediaItem } from '../../schemas/media.schemas.ts';
import type { SessionAccount } from '../accounts/sessions.service.ts';

export interface ViewableMedia extends Pick<MediaItem, 'id' | 'kind'> {
    bytes: number;
    isPublic: boolean;
}

/** An item that `viewer` may not see gets the same error as one that does not exist. */
export async function getViewableMedia({ db }: AppContext, mediaId: string, viewer: SessionAccount | null): Promise<ViewableMedia> {
    const media = await db
        .selectFrom('media')
        .innerJoin('accounts', 'accounts.id', 'media.accountId')
        .leftJoin('homeRuns', 'homeRuns.id', 'media.homeRunId')
        .select(['kind', 'bytes', 'media.status', 'media.accountId', 'media.hiddenAt', 'homeRuns.isPublic as isHomeRunPublic'])
        .where('media.id', '=', mediaId)
        .where('media.deletedAt', 'is', null)
        .where('homeRuns.deletedAt', 'is', null)
        .where('accounts.deletedAt', 'is', null)
        .executeTakeFirst();
    const isPublic = media?.isHomeRunPublic === true && media.hiddenAt === null;
    if (!media || !(isPublic || viewer?.id === media.accountId || viewer?.isReviewer)) {
        throw new ApiError('media_not_found', `No visible media has id ${mediaId}`);
    }
    if (media.status !== 'ready') throw new ApiError('media_not_ready', `Media ${mediaId} has status ${media.status}`);
    return { id: mediaId, kind: media.kind, bytes: media.bytes, isPublic };
}
