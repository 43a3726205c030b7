import { useState } from 'react';

import { useAdapters } from '../../adapters';
import { type OwnPlayer, useCreatePlayerMutation, useUpdatePlayerMutation } from '../../state/api';
import type { PlayerFormValues } from './playerFormSchema';

/** Returns a function that creates a player, or updates `player`. It rejects with the API error. */
export function useSavePlayer(player: OwnPlayer | undefined): (values: PlayerFormValues) => Promise<OwnPlayer> {
    const { system } = useAdapters();
    const [createPlayer] = useCreatePlayerMutation();
    const [updatePlayer] = useUpdatePlayerMutation();
    // One key per form, so that a retry after a lost response cannot add the player twice.
    const [idempotencyKey] = useState(() => system.createId());

    return async ({ firstName, lastName, bornAfterMay1, homeState, divisionOverride, ...values }) => {
        const fields = { firstName, lastName, bornAfterMay1, homeState, divisionOverride };
        const birthYear = Number(values.birthYear);

        if (player) {
            const playerUpdate = birthYear === player.birthYear ? fields : { ...fields, birthYear };
            return updatePlayer({ id: player.id, playerUpdate }).unwrap();
        }
        const playerInput = { ...fields, birthYear, consentConfirmed: true } as const;
        const createdPlayer = await createPlayer({ 'idempotency-key': idempotencyKey, playerInput }).unwrap();

        // A retry returns the player of the first attempt, without the edits made since.
        const playerUpdate = { ...fields, birthYear };
        const isCurrent = Object.entries(playerUpdate).every(([name, value]) => createdPlayer[name as keyof OwnPlayer] === value);
        return isCurrent ? createdPlayer : updatePlayer({ id: createdPlayer.id, playerUpdate }).unwrap();
    };
}
