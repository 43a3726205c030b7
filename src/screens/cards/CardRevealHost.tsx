import { router, usePathname } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useListCardRevealsQuery, useMarkCardsRevealedMutation } from '../../state/api';
import { useAppSelector } from '../../state/hooks';
import { selectAccount } from '../../state/session/accountSlice';
import { CardRevealDialog } from './CardRevealDialog';
import { createRevealSequence } from './revealSequence';

// The limit of one `markCardsRevealed` request. Further cards follow in a second sequence.
const MAX_SEQUENCE_LENGTH = 100;

// A return from the camera or from a text message is a foreground event too, and must not interrupt these tasks.
const TASK_PATH_PATTERN = /^\/(drafts|submitted|sign-in|role|players\/new|delete-account)|\/edit$/;

/** Shows the account's unseen cards over `children`. The query refetches on start, on sign-in and on each return to the foreground. */
export function CardRevealHost({ children }: { children: ReactNode }): ReactElement {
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

    const isVisible = isSignedIn && sequence.length > 0 && currentData !== dismissedResponse && !TASK_PATH_PATTERN.test(pathname);

    // The dialog is an ordinary view, so TalkBack would reach the screen beneath it. Without `collapsable`,
    // Fabric would flatten and unflatten the wrapper, which reattaches every native screen.
    return (
        <>
            <View
                collapsable={false}
                importantForAccessibility={isVisible ? 'no-hide-descendants' : 'auto'}
                style={StyleSheet.absoluteFill}
            >
                {children}
            </View>
            {isVisible && <CardRevealDialog sequence={sequence} onClose={closeDialog} />}
        </>
    );
}
