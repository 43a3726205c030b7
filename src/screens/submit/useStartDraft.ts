import { router } from 'expo-router';

import { startDraft } from '../../state/drafts/draftCreation';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectPlayers } from '../../state/players/playersSlice';

/** Returns a function that opens a new draft, for `playerId` or else for the account's only player. */
export function useStartDraft(playerId?: string): () => void {
    const dispatch = useAppDispatch();
    const players = useAppSelector(selectPlayers);
    const onlyPlayer = players?.length === 1 ? players[0] : undefined;

    return () => router.push(`/drafts/${dispatch(startDraft({ playerId: playerId ?? onlyPlayer?.id ?? null }))}`);
}
