import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getRevisedHomeRunId } from '../../state/drafts/draftCreation';
import { submitDraft } from '../../state/drafts/draftEditing';
import { type DraftStatus, getDraftDistanceFt, getDraftStatus, isSubmitted } from '../../state/drafts/draftRules';
import type { Draft } from '../../state/drafts/draftSchema';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectIsOnline } from '../../state/network/networkSlice';
import { selectPlayers } from '../../state/players/playersSlice';
import type { Tone } from '../../styles';
import { Button, type IconName, StatusPill, Text } from '../common';
import { formatOccasion, getDraftErrorText, STEP_ACTIONS } from './draftText';
import { DraftThumbnail } from './DraftThumbnail';
import { SUBMISSION_THUMBNAIL_SIZE, SubmissionFrame, SubmissionRow } from './SubmissionFrame';
import { useDraftDiscard } from './useDraftDiscard';

const PILLS: Record<DraftStatus, { label: string; tone: Tone; icon?: IconName }> = {
    editing: { label: 'Draft', tone: 'neutral', icon: 'pencil-outline' },
    waiting: { label: 'Draft', tone: 'neutral', icon: 'cloud-upload-outline' },
    sending: { label: 'Sending', tone: 'neutral' },
    blocked: { label: 'Not sent', tone: 'danger' },
    failed: { label: 'Not sent', tone: 'danger' },
    refused: { label: 'Not sent', tone: 'danger' },
};

function getMessage(draft: Draft, status: DraftStatus): string {
    if ('code' in draft.send) return getDraftErrorText(draft.send.code);
    if (status === 'waiting') return "Saved on this phone. We'll send it when you're back online.";
    if (status === 'sending') return 'On its way. Keep Big Fly open until it finishes.';
    if (status === 'blocked') return "A photo or video didn't upload.";
    return getRevisedHomeRunId(draft) ? "Your changes haven't been sent yet." : `Next: ${STEP_ACTIONS[draft.step]}.`;
}

export function DraftCard({ draft, showsPlayer }: { draft: Draft; showsPlayer: boolean }): ReactElement {
    const dispatch = useAppDispatch();
    const confirmDiscard = useDraftDiscard(draft);
    const status = getDraftStatus(draft, useAppSelector(selectIsOnline));
    const player = useAppSelector(selectPlayers)?.find(({ id }) => id === draft.playerId);
    const distanceFt = getDraftDistanceFt(draft);
    const subtitle = [showsPlayer && player?.firstName, formatOccasion(draft)].filter(Boolean).join(' · ');
    const description = distanceFt === null ? subtitle : `${distanceFt} feet, ${subtitle}`;

    function openDraft(): void {
        router.navigate(isSubmitted(draft) ? `/submitted/${draft.id}` : `/drafts/${draft.id}`);
    }

    function renderAction(): ReactElement | null {
        if (status === 'waiting' || status === 'sending') return null;
        const label = status === 'failed' ? 'Retry' : 'Continue';
        const onPress = status === 'failed' ? () => void dispatch(submitDraft(draft.id)) : openDraft;
        return <Button variant="text" label={label} accessibilityLabel={`${label}: ${description}`} onPress={onPress} />;
    }

    return (
        <SubmissionFrame
            thumbnail={<DraftThumbnail item={draft.media[0]} size={SUBMISSION_THUMBNAIL_SIZE} />}
            distanceFt={distanceFt}
            subtitle={subtitle}
            pill={<StatusPill {...PILLS[status]} />}
            label={`${PILLS[status].label}: ${description}`}
            onPress={openDraft}
            deleteLabel={`Discard draft: ${description}`}
            onDelete={confirmDiscard}
        >
            <SubmissionRow action={renderAction()}>
                <Text variant="bodySmall" style={styles.message}>
                    {getMessage(draft, status)}
                </Text>
            </SubmissionRow>
        </SubmissionFrame>
    );
}

const styles = StyleSheet.create({
    message: { flex: 1 },
});
