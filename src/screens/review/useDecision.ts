import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAdapters } from '../../adapters';
import { useToast } from '../../components/common';
import { api, getErrorStatus } from '../../state/api';
import { useAppDispatch } from '../../state/hooks';
import { getErrorText } from '../../utils/errorText';

const STALE_STATUSES = [404, 409];

interface Decision<Action> {
    action: Action;
    sendRequest: () => { unwrap(): Promise<unknown> };
    successText: string;
    /** Tells only screen readers, where a toast would cover the next item. */
    isQuiet?: boolean;
    /** A suspension also removes the account's other items from every queue. */
    suspendsAccount?: boolean;
}

interface DecisionState<Action> {
    /** The action whose request is in flight. */
    pendingAction: Action | null;
    sendDecision: (decision: Decision<Action>) => Promise<void>;
}

/** Sends one decision at a time and reports its outcome. A stale decision reloads the queues. */
export function useDecision<Action extends string>(onDecided: () => void): DecisionState<Action> {
    const dispatch = useAppDispatch();
    const showToast = useToast();
    const { haptics } = useAdapters();
    const [pendingAction, setPendingAction] = useState<Action | null>(null);

    function reloadQueues(): void {
        dispatch(api.util.invalidateTags(['review']));
    }

    async function sendDecision({ action, sendRequest, successText, isQuiet, suspendsAccount }: Decision<Action>): Promise<void> {
        if (pendingAction) return;
        setPendingAction(action);
        try {
            await sendRequest().unwrap();
            haptics.playEffect('success');
            if (isQuiet) AccessibilityInfo.announceForAccessibility(successText);
            else showToast(successText, { tone: 'success' });
            onDecided();
            if (suspendsAccount) reloadQueues();
        } catch (error) {
            const isStale = STALE_STATUSES.includes(getErrorStatus(error) ?? 0);
            if (isStale) reloadQueues();
            haptics.playEffect('error');
            showToast(isStale ? 'Not saved: it was edited, deleted or decided by someone else.' : getErrorText(error), {
                tone: 'danger',
            });
        } finally {
            setPendingAction(null);
        }
    }

    return { pendingAction, sendDecision };
}
