import { useConfirm } from '../../components/common';
import { getErrorCode, useSignOutMutation } from '../../state/api';
import { useAppDispatch } from '../../state/hooks';
import { sessionEnded } from '../../state/session/sessionSlice';

export function useSignOut(): { signOut: () => Promise<void>; isSigningOut: boolean } {
    const dispatch = useAppDispatch();
    const confirm = useConfirm();
    const [revokeSession, { isLoading }] = useSignOutMutation();

    async function signOut(): Promise<void> {
        const isConfirmed = await confirm({
            title: 'Sign out?',
            message: 'Your players and home runs stay in your account, and drafts stay on this phone.',
            confirmLabel: 'Sign out',
        });
        if (!isConfirmed) {
            return;
        }
        const { error } = await revokeSession();
        // Only the server can remove the push token. Any other outcome, including an expired session, has removed it.
        const isStillRegistered = getErrorCode(error) !== undefined && getErrorCode(error) !== 'unauthenticated';
        const shouldEndSession =
            !isStillRegistered ||
            (await confirm({
                title: "We can't reach Big Fly",
                message: 'If you sign out now, this phone may keep getting notifications about your players.',
                confirmLabel: 'Sign out anyway',
                cancelLabel: 'Stay signed in',
                destructive: true,
            }));
        if (shouldEndSession) {
            dispatch(sessionEnded({ reason: 'signedOut' }));
        }
    }

    return { signOut, isSigningOut: isLoading };
}
