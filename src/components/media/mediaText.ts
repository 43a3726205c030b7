import type { MediaItem } from '../../state/api';

/** "0:42" */
export function formatDuration(durationS: number): string {
    const wholeSeconds = Math.round(durationS);
    return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** "photo 2 of 4", or "video" for the only item. */
export function describeMedia({ kind }: Pick<MediaItem, 'kind'>, index: number, itemCount: number): string {
    return itemCount > 1 ? `${kind} ${index + 1} of ${itemCount}` : kind;
}
