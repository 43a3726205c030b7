import type { MediaItem } from '../../state/api';
import { formatCountdown } from '../../utils/format';

/** "0:42" */
export function formatDuration(durationS: number): string {
    return formatCountdown(Math.round(durationS));
}

/** "photo 2 of 4", or "video" for the only item. */
export function describeMedia({ kind }: Pick<MediaItem, 'kind'>, index: number, itemCount: number): string {
    return itemCount > 1 ? `${kind} ${index + 1} of ${itemCount}` : kind;
}
