import type { ReactElement, ReactNode } from 'react';

import { EmptyArtwork } from '../../components/artwork/EmptyArtwork';
import { Screen, SignedOutView, Skeleton, SkeletonGroup } from '../../components/common';
import { selectDraftsAccountId } from '../../state/drafts/draftsSlice';
import { useAppSelector } from '../../state/hooks';
import { selectAccount } from '../../state/session/accountSlice';
import { selectHasSessionExpired } from '../../state/session/sessionSlice';
import { radius } from '../../styles';

/** Renders `children` once an account is signed in and its drafts are loaded, and a screen under `header` until then. */
export function DraftsGate({ header, children }: { header: ReactElement; children: ReactNode }): ReactNode {
    const account = useAppSelector(selectAccount);
    const hasSessionExpired = useAppSelector(selectHasSessionExpired);
    const loadedAccountId = useAppSelector(selectDraftsAccountId);

    if (!account) {
        return (
            <Screen header={header}>
                <SignedOutView
                    artwork={<EmptyArtwork name="field" />}
                    title={hasSessionExpired ? 'Sign in again' : 'How far did it go?'}
                    message={
                        hasSessionExpired
                            ? "You've been signed out. Your drafts are safe on this phone and will be here when you sign back in."
                            : "Sign in to measure your player's home run on a satellite map and see where it ranks."
                    }
                />
            </Screen>
        );
    }
    if (loadedAccountId !== account.id) {
        return (
            <Screen header={header} scroll>
                <SkeletonGroup>
                    <Skeleton height={176} borderRadius={radius.lg} />
                </SkeletonGroup>
            </Screen>
        );
    }
    return children;
}
