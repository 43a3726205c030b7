import { useState } from 'react';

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
}

interface DecisionState<Action> {
    /** The action whose request is in flight. */
    pendingAction: Action | null;
    sendDecision: (decision: Decision<Action>) => Promise<void>;
}

/** Sends one decision at a time and reports its outcome. A stale decision reloads the queues. */
export function useDecision<Action extends string>(onDecided: (action: Action) => void): DecisionState<Action> {
    const dispatch = useAppDispatch();
    const showToast = useToast();
    const { haptics } = useAdapters();
    const [pendingAction, setPendingAction] = useState<Action | null>(null);

    async function sendDecision({ action, sendRequest, successText }: Decision<Action>): Promise<void> {
        if (pendingAction) return;
        setPendingAction(action);
        try {
            await sendRequest().unwrap();
            haptics.playEffect('success');
            showToast(successText, { tone: 'success' });
            onDecided(action);
        } catch (error) {
            const isStale = STALE_STATUSES.includes(getErrorStatus(error) ?? 0);
            if (isStale) dispatch(api.util.invalidateTags(['review']));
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
