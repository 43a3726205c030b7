import { Redirect, router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback } from 'react';

import { BackHeader } from '../../components/common';
import { isSubmitted } from '../../state/drafts/draftRules';
import { attendedDraftChanged, selectDraft, selectReceipt } from '../../state/drafts/draftsSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { AcceptedView } from './AcceptedView';
import { DraftsGate } from './DraftsGate';
import { QueuedView } from './QueuedView';

/** For a draft that was discarded, or sent before a restart. Unlike `Redirect`, it reuses a My Submissions screen below. */
function SubmissionsRedirect(): null {
    useFocusEffect(useCallback(() => router.dismissTo('/submissions'), []));
    return null;
}

/** Follows a draft from Submit until the server accepts it. A refusal returns to the step at fault. */
export function SubmittedScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const dispatch = useAppDispatch();
    const draft = useAppSelector((state) => selectDraft(state, id));
    const receipt = useAppSelector((state) => selectReceipt(state, id));

    useFocusEffect(useCallback(() => () => void dispatch(attendedDraftChanged(null)), [dispatch]));

    function renderContent(): ReactElement {
        if (receipt) return <AcceptedView receipt={receipt} />;
        if (!draft) return <SubmissionsRedirect />;
        return isSubmitted(draft) ? <QueuedView draft={draft} /> : <Redirect href={`/drafts/${id}`} />;
    }

    return <DraftsGate header={<BackHeader title="Submit" />}>{renderContent()}</DraftsGate>;
}
