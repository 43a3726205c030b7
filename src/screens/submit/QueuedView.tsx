import type { ComponentProps, ReactElement } from 'react';

import { Button } from '../../components/common';
import { getDraftErrorText } from '../../components/submit/draftText';
import { InfoCard } from '../../components/submit/InfoCard';
import { UploadList } from '../../components/submit/UploadList';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { reopenDraft, submitDraft } from '../../state/drafts/draftEditing';
import { type DraftStatus, getDraftStatus } from '../../state/drafts/draftRules';
import type { Draft } from '../../state/drafts/draftSchema';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectIsOnline } from '../../state/network/networkSlice';
import { OutcomeScreen } from './OutcomeScreen';

function getState(draft: Draft, status: DraftStatus): ComponentProps<typeof InfoCard> & { heading: string } {
    const unsent = {
        heading: 'Not sent yet',
        icon: 'alert-circle-outline',
        tone: 'danger',
        title: 'Your draft is safe on this phone',
    } as const;
    if (draft.send.status === 'failed') return { ...unsent, message: getDraftErrorText(draft.send.code) };
    if (status === 'blocked') return { ...unsent, message: 'Retry the upload, or remove that file, to send this home run.' };

    if (status === 'waiting') {
        const witnessNote = draft.witnessPhone ? ' Then text your witness from My Submissions.' : '';
        return {
            heading: 'Saved',
            icon: 'cloud-off-outline',
            tone: 'warning',
            title: 'Saved on this phone',
            message: `We'll send it when you're back online with Big Fly open.${witnessNote}`,
        };
    }
    return {
        heading: 'Sending',
        icon: 'cloud-upload-outline',
        title: 'On its way',
        message: 'You can leave this screen. Keep Big Fly open until it finishes.',
    };
}

export function QueuedView({ draft }: { draft: Draft }): ReactElement {
    const dispatch = useAppDispatch();
    const status = getDraftStatus(draft, useAppSelector(selectIsOnline));
    const { heading, ...state } = getState(draft, status);
    const needsRetry = status === 'failed' || status === 'blocked';
    useAnnouncement(`${heading}. ${state.message}`);

    const editButton = (
        <Button
            variant="text"
            icon="pencil-outline"
            label={status === 'blocked' ? 'Change photos or video' : 'Edit draft'}
            onPress={() => dispatch(reopenDraft(draft.id, status === 'blocked' ? 'media' : 'review'))}
        />
    );
    const retryActions = (
        <>
            <Button icon="refresh" label="Retry" onPress={() => dispatch(submitDraft(draft.id))} />
            {editButton}
        </>
    );

    return (
        <OutcomeScreen draft={draft} title={heading} actions={needsRetry ? retryActions : undefined}>
            <InfoCard {...state} />
            {draft.media.some(({ upload }) => upload.status !== 'ready') && <UploadList media={draft.media} />}
            {!needsRetry && editButton}
        </OutcomeScreen>
    );
}
