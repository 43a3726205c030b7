import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useConfirm } from '../components/common';

/**
 * Asks before any navigation, including a swipe or Android's back button, removes a form with unsaved changes.
 * Returns a function to call before leaving after a save.
 */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): () => void {
    const navigation = useNavigation();
    const confirm = useConfirm();
    const isExitAllowedRef = useRef(false);

    const confirmDiscard = (): Promise<boolean> =>
        confirm({
            title: 'Discard your changes?',
            message: "What you entered here hasn't been saved.",
            confirmLabel: 'Discard',
            cancelLabel: 'Keep editing',
            destructive: true,
        });

    usePreventRemove(hasUnsavedChanges, async ({ data }) => {
        if (isExitAllowedRef.current || (await confirmDiscard())) {
            navigation.dispatch(data.action);
        }
    });

    return () => {
        isExitAllowedRef.current = true;
    };
}
