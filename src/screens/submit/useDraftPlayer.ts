import { getDivision, getSeasonYear } from '../../domain';
import type { OwnPlayer } from '../../state/api';
import type { Draft } from '../../state/drafts/draftSchema';
import { useAppSelector } from '../../state/hooks';
import { selectPlayers } from '../../state/players/playersSlice';

/** The draft's player, with the division of the draft's season. Undefined when none is chosen or the player was deleted. */
export function useDraftPlayer({ playerId, date }: Draft): OwnPlayer | undefined {
    const player = useAppSelector(selectPlayers)?.find(({ id }) => id === playerId);
    return player && { ...player, division: getDivision(player, getSeasonYear(date)) };
}
