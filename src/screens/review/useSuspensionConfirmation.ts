import { useConfirm } from '../../components/common';

/** Returns a function that resolves to whether the reviewer confirms suspending the account behind `displayName`. */
export function useSuspensionConfirmation(): (displayName: string) => Promise<boolean> {
    const confirm = useConfirm();

    return (displayName) =>
        confirm({
            title: 'Suspend this account?',
            message: `The account behind ${displayName} is signed out and can't sign in again. All of its players and home runs are hidden.`,
            confirmLabel: 'Suspend',
            destructive: true,
        });
}
