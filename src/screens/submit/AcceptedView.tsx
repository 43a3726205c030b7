import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '../../adapters';
import { Button, InlineError, StatusPill } from '../../components/common';
import { InfoCard } from '../../components/submit/InfoCard';
import { useWitnessText } from '../../components/submit/useWitnessText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useEnablePush } from '../../hooks/usePushRegistration';
import { attendedDraftChanged, type Receipt, selectAttendedDraftId } from '../../state/drafts/draftsSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { formatPhone } from '../../utils/phone';
import { OutcomeScreen } from './OutcomeScreen';

export function AcceptedView({ receipt: { draft, submission } }: { receipt: Receipt }): ReactElement {
    const { haptics, notifications } = useAdapters();
    const dispatch = useAppDispatch();
    const enablePush = useEnablePush();
    const isAttended = useAppSelector(selectAttendedDraftId) === draft.id;
    const { isTexting, errorText, textWitness } = useWitnessText(submission);
    const isEdit = draft.original !== null && draft.replacesHomeRunId === null;
    const title = isEdit ? 'Changes saved' : 'Submitted';
    useAnnouncement(title);

    // In sequence, so that the permission prompt does not cover the composer.
    const followUpAcceptance = useEffectEvent(async () => {
        if (AppState.currentState === 'background') return;
        dispatch(attendedDraftChanged(null));
        haptics.playEffect('success');
        if (isAttended && draft.witnessPhone) await textWitness(draft.witnessPhone);
        if ((await notifications.getPermission()) === 'undetermined') await enablePush();
    });

    useEffect(() => {
        void followUpAcceptance();
    }, []);

    const badge = submission.isPersonalBest && !isEdit && <StatusPill tone="warning" icon="star" label="New personal best" />;
    return (
        <OutcomeScreen draft={draft} title={title} badge={badge}>
            <InfoCard
                icon="clock-outline"
                tone="warning"
                title="In review"
                message={`A person checks it before it joins the ${submission.division} leaderboard. Until then, only you and our reviewers can see it.`}
            />
            {draft.witnessPhone !== '' && (
                <InfoCard
                    icon="account-eye-outline"
                    title={`Witness: ${formatPhone(draft.witnessPhone)}`}
                    message={`Send them the link to confirm with one tap.${submission.checkedIn ? ' With your check-in, that earns the Verified badge.' : ''}`}
                >
                    {errorText && <InlineError message={errorText} />}
                    <Button
                        variant="secondary"
                        icon="message-text-outline"
                        label="Text your witness"
                        busy={isTexting}
                        onPress={() => textWitness(draft.witnessPhone)}
                    />
                </InfoCard>
            )}
        </OutcomeScreen>
    );
}
