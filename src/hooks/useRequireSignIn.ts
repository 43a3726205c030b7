import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useAppSelector } from '../state/hooks';
import { selectAccount } from '../state/session/accountSlice';

/** Returns a function that runs `action` at once for an account holder, and for a guest on return from a completed sign-in. */
export function useRequireSignIn(): (action: () => void) => void {
    const isSignedIn = useAppSelector(selectAccount) !== null;
    const isFocused = useIsFocused();
    const pendingActionRef = useRef<() => void>(undefined);

    const resumePendingAction = useEffectEvent(() => {
        const action = pendingActionRef.current;
        pendingActionRef.current = undefined;
        if (isSignedIn) {
            action?.();
        }
    });

    useEffect(() => {
        if (isFocused) {
            resumePendingAction();
        }
    }, [isFocused]);

    return (action) => {
        if (isSignedIn) {
            action();
            return;
        }
        pendingActionRef.current = action;
        router.push('/sign-in');
    };
}
