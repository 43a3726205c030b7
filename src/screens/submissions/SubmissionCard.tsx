import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, StatusPill, Text } from '../../components/common';
import { MediaThumbnail } from '../../components/media/MediaThumbnail';
import { formatOccasion } from '../../components/submit/draftText';
import { DraftThumbnail } from '../../components/submit/DraftThumbnail';
import { StatusLine, type StatusLineProps } from '../../components/submit/StatusLine';
import { SUBMISSION_THUMBNAIL_SIZE, SubmissionFrame, SubmissionRow } from '../../components/submit/SubmissionFrame';
import { useShareHomeRun } from '../../hooks/useShareHomeRun';
import type { Submission } from '../../state/api';
import { startRevisionDraft } from '../../state/drafts/draftCreation';
import { selectDraftContext } from '../../state/drafts/draftsSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { createThemedStyles, radius, spacing, type Tone } from '../../styles';
import { canCheckIn, canTextWitness } from './submissionRules';
import { useHomeRunDeletion } from './useHomeRunDeletion';

export type SubmissionOverlay = 'witness' | 'checkIn' | 'media';

const STATUS_PILLS: Record<Submission['status'], { label: string; tone: Tone }> = {
    pending: { label: 'In review', tone: 'warning' },
    approved: { label: 'Approved', tone: 'success' },
    rejected: { label: 'Rejected', tone: 'danger' },
    hidden: { label: 'Hidden', tone: 'neutral' },
};

const CHECKED_IN: StatusLineProps = { icon: 'check-circle', color: 'verified', text: 'Checked in' };
const NOT_CHECKED_IN: StatusLineProps = { icon: 'minus-circle-outline', text: 'No check-in' };
const WITNESS_LINES: Record<Submission['witness']['state'], StatusLineProps> = {
    none: { icon: 'minus-circle-outline', text: 'No witness' },
    sent: { icon: 'clock-outline', color: 'warning', text: 'Witness asked' },
    confirmed: { icon: 'check-circle', color: 'verified', text: 'Witness confirmed' },
    expired: { icon: 'clock-remove-outline', text: 'Witness link expired' },
};

interface SubmissionCardProps {
    submission: Submission;
    showsPlayer: boolean;
    onOpenOverlay: (overlay: SubmissionOverlay) => void;
}

function SubmissionState({
    submission,
    description,
    onOpenOverlay,
}: Omit<SubmissionCardProps, 'showsPlayer'> & { description: string }): ReactElement {
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const { fieldFixes } = useAppSelector(selectDraftContext);
    const { shareHomeRun } = useShareHomeRun();
    const { id, status } = submission;

    function getActionProps(
        label: string,
        onPress: () => void
    ): { label: string; accessibilityLabel: string; onPress: () => void } {
        return { label, accessibilityLabel: `${label}: ${description}`, onPress };
    }

    function openRevision(): void {
        router.push(`/drafts/${dispatch(startRevisionDraft(submission))}`);
    }

    if (status === 'hidden' || status === 'rejected') {
        return (
            <View style={styles.notice}>
                <Text variant="bodySmall">
                    {submission.rejectReason ??
                        'Hidden from everyone else after a report. If a reviewer restores it, it returns to the leaderboards.'}
                </Text>
                {status === 'rejected' && (
                    <Button variant="text" {...getActionProps('Fix and resubmit', openRevision)} style={styles.noticeAction} />
                )}
            </View>
        );
    }

    const mainAction =
        status === 'pending' ? getActionProps('Edit', openRevision) : getActionProps('Share', () => shareHomeRun(id));
    const verificationActions = [
        canCheckIn(submission, fieldFixes) && getActionProps('Check in', () => onOpenOverlay('checkIn')),
        canTextWitness(submission) && getActionProps('Text your witness', () => onOpenOverlay('witness')),
    ].filter((action) => action !== false);

    return (
        <>
            <SubmissionRow action={<Button variant="text" {...mainAction} />}>
                <StatusLine {...(submission.checkedIn ? CHECKED_IN : NOT_CHECKED_IN)} />
                <StatusLine {...WITNESS_LINES[submission.witness.state]} />
            </SubmissionRow>
            {verificationActions.length > 0 && (
                <View style={styles.actions}>
                    {verificationActions.map((action) => (
                        <Button key={action.label} variant="text" {...action} style={styles.action} />
                    ))}
                </View>
            )}
        </>
    );
}

export function SubmissionCard({ submission, showsPlayer, onOpenOverlay }: SubmissionCardProps): ReactElement {
    const styles = useStyles();
    const confirmDeletion = useHomeRunDeletion(submission);
    const { id, status, distanceFt, verified, media } = submission;
    const subtitle = [showsPlayer && submission.displayName, formatOccasion(submission)].filter(Boolean).join(' · ');
    const description = `${distanceFt} feet, ${subtitle}`;
    const isVerified = verified && status === 'approved';

    return (
        <SubmissionFrame
            thumbnail={
                media[0] ? (
                    <MediaThumbnail media={{ id: media[0].id, kind: media[0].kind }} style={styles.thumbnail} />
                ) : (
                    <DraftThumbnail item={undefined} size={SUBMISSION_THUMBNAIL_SIZE} />
                )
            }
            distanceFt={distanceFt}
            subtitle={subtitle}
            pill={<StatusPill {...STATUS_PILLS[status]} icon={isVerified ? 'check-decagram' : undefined} />}
            label={`${STATUS_PILLS[status].label}${isVerified ? ' and verified' : ''}: ${description}`}
            onPress={() => (status === 'approved' ? router.push(`/home-runs/${id}`) : onOpenOverlay('media'))}
            deleteLabel={`Delete: ${description}`}
            onDelete={confirmDeletion}
        >
            <SubmissionState submission={submission} description={description} onOpenOverlay={onOpenOverlay} />
        </SubmissionFrame>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    thumbnail: { width: SUBMISSION_THUMBNAIL_SIZE, height: SUBMISSION_THUMBNAIL_SIZE },
    notice: { alignItems: 'flex-start', paddingVertical: spacing.md },
    noticeAction: { marginLeft: -spacing.sm, marginBottom: -spacing.sm },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingBottom: spacing.md },
    action: { flexGrow: 1, borderRadius: radius.md, backgroundColor: colors.surfaceMuted },
}));
