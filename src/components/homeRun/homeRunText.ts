import { type Division, type GameType, STATE_NAMES } from '../../domain';
import type { HomeRunDetail, HomeRunSummary } from '../../state/api';
import { formatDate, formatNumber, formatRank } from '../../utils/format';

/** "12U games" or "12U practice". */
export function formatBoardName(division: Division, gameType: GameType): string {
    return `${division} ${gameType === 'game' ? 'games' : 'practice'}`;
}

/** The one sentence that a screen reader speaks for a row. */
export function describeHomeRun(homeRun: HomeRunSummary, rank?: number): string {
    const { displayName, distanceFt, verified, ballpark, date } = homeRun;
    const prefix = rank === undefined ? '' : `Rank ${formatNumber(rank)}, `;
    const distance = `${distanceFt} feet${verified ? ', verified,' : ''}`;
    return `${prefix}${displayName}, ${distance} at ${ballpark.name}, ${STATE_NAMES[ballpark.state]}, on ${formatDate(date)}`;
}

type SharedHomeRun = Pick<HomeRunDetail, 'displayName' | 'distanceFt' | 'rank' | 'division' | 'gameType' | 'shareUrl'>;

/** The link is part of the text, because Android's share sheet drops a separate URL. */
export function createShareMessage({ displayName, distanceFt, rank, division, gameType, shareUrl }: SharedHomeRun): string {
    const standing = `${formatRank(rank)} in the nation in ${formatBoardName(division, gameType)}`;
    return `${displayName} went deep: ${distanceFt} ft, ${standing}. See it on Big Fly: ${shareUrl}`;
}
