import type { ReactElement } from 'react';

import { useUnblockPlayerMutation } from '../../state/api';
import { getErrorText } from '../../utils/errorText';
import { EmptyArtwork } from '../artwork/EmptyArtwork';
import { EmptyState, useToast } from '../common';

/** Replaces the content of a player whom the account has blocked. */
export function BlockedState({ playerId }: { playerId: string }): ReactElement {
    const showToast = useToast();
    const [unblockPlayer, { isLoading }] = useUnblockPlayerMutation();

    async function requestUnblock(): Promise<void> {
        const { error } = await unblockPlayer({ id: playerId });
        if (error) {
            showToast(getErrorText(error), { tone: 'danger' });
        }
    }

    return (
        <EmptyState
            artwork={<EmptyArtwork name="shield" />}
            title="You blocked this player"
            message="Their home runs, photos and profile are hidden for you. Their family isn't told."
            action={{ label: 'Unblock', busy: isLoading, onPress: requestUnblock }}
        />
    );
}
