import { useEffect } from 'react';

import { useToast } from '../components/common';
import { useGetAccountQuery } from '../state/api';
import { useAppSelector } from '../state/hooks';
import { selectHasSessionExpired, selectToken } from '../state/session/sessionSlice';

/** Keeps the cached account current, and tells the user when the server has ended the session. */
export function useSessionSync(): void {
    const showToast = useToast();
    const hasExpired = useAppSelector(selectHasSessionExpired);
    useGetAccountQuery(undefined, { skip: useAppSelector(selectToken) === null });

    useEffect(() => {
        if (hasExpired) {
            showToast("You've been signed out. Your drafts will be here when you sign in again.", { tone: 'danger' });
        }
    }, [hasExpired, showToast]);
}
