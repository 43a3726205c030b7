import { router, usePathname } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useListCardRevealsQuery, useMarkCardsRevealedMutation } from '../../state/api';
import { useAppSelector } from '../../state/hooks';
import { selectAccount } from '../../state/session/accountSlice';
import { CardRevealDialog } from './CardRevealDialog';
import { createRevealSequence } from './revealSequence';

// The limit of one `markCardsRevealed` request. Further cards follow in a second sequence.
const MAX_SEQUENCE_LENGTH = 100;

// A return from the camera or from a text message is a foreground event too, and must not interrupt these tasks.
const TASK_PATH_PATTERN = /^\/(drafts|submitted|sign-in|role|players\/new|delete-account)|\/edit$/;

/** Shows the account's unseen cards. The query refetches on start, on sign-in and on each return to the foreground. */
export function CardRevealHost(): ReactElement | null {
    const isSignedIn = useAppSelector(selectAccount) !== null;
    const pathname = usePathname();
    const { currentData } = useListCardRevealsQuery(undefined, { skip: !isSignedIn });
    const [markCardsRevealed] = useMarkCardsRevealedMutation();
    // Closes the dialog before the server responds, and keeps it closed when that request fails.
    const [dismissedResponse, setDismissedResponse] = useState<typeof currentData>();
    const sequence = createRevealSequence(currentData?.items ?? []).slice(0, MAX_SEQUENCE_LENGTH);

    function closeDialog(playerId?: string): void {
        setDismissedResponse(currentData);
        void markCardsRevealed({ body: { items: sequence.map((step) => ({ playerId: step.playerId, cardId: step.cardId })) } });
        if (playerId) {
            router.push(`/players/${playerId}/cards`);
        }
    }

    if (!isSignedIn || sequence.length === 0 || currentData === dismissedResponse || TASK_PATH_PATTERN.test(pathname)) {
        return null;
    }
    return <CardRevealDialog sequence={sequence} onClose={closeDialog} />;
}
