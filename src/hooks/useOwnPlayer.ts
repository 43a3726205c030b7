import type { OwnPlayer } from '../state/api';
import { usePlayers } from './usePlayers';

/** The account's player with this id, or `undefined` for a guest and for another family's player. */
export function useOwnPlayer(playerId: string): OwnPlayer | undefined {
    return usePlayers().currentData?.find(({ id }) => id === playerId);
}
