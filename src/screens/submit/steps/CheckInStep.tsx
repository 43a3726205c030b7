import type { ReactElement } from 'react';

import { Button, IconText } from '../../../components/common';
import { FixProblemBanner } from '../../../components/submit/FixProblemBanner';
import { InfoCard } from '../../../components/submit/InfoCard';
import { useFieldFix } from '../../../components/submit/useFieldFix';
import { VerifiedSteps } from '../../../components/submit/VerifiedSteps';
import { editDraft } from '../../../state/drafts/draftEditing';
import { getCheckInTarget, getValidCheckIn, hasCheckIn, isToday, keepsWitness } from '../../../state/drafts/draftRules';
import { useAppDispatch } from '../../../state/hooks';
import { formatDate, formatTime } from '../../../utils/format';
import { StepScreen } from '../StepScreen';
import type { StepProps } from '../useDraftFlow';

export function CheckInStep({ draft, flow }: StepProps): ReactElement {
    const dispatch = useAppDispatch();
    const { isLocating, problem, captureFix } = useFieldFix();
    const target = getCheckInTarget(draft);
    const fix = getValidCheckIn(draft);
    const isCheckedIn = hasCheckIn(draft);
    const canCheckIn = !isCheckedIn && target !== null && isToday(target);

    async function checkIn(): Promise<void> {
        const capturedFix = target && (await captureFix(target));
        if (capturedFix) await dispatch(editDraft(draft.id, { checkIn: capturedFix }));
    }

    function renderState(): ReactElement {
        if (isCheckedIn) {
            const message = `You were at ${draft.ballpark?.name}${fix ? ` at ${formatTime(fix.capturedAt)}` : ' that day'}.`;
            return (
                <InfoCard icon="map-marker-check" tone="success" title="You're checked in" message={message}>
                    {fix && (
                        <Button
                            variant="text"
                            label="Remove check-in"
                            onPress={() => dispatch(editDraft(draft.id, { checkIn: null }))}
                        />
                    )}
                </InfoCard>
            );
        }
        if (canCheckIn) {
            const message = "Check in near home plate on the day of the home run. It's optional, and works without signal.";
            return !problem ? (
                <InfoCard icon="map-marker-radius-outline" title="Still at the ballpark?" message={message} />
            ) : (
                <FixProblemBanner problem={problem} />
            );
        }
        return (
            <InfoCard
                icon="calendar-remove-outline"
                title="Check-in is for the day itself"
                message={`This home run was on ${formatDate(draft.date)}, and it can still be ranked. Next time, tap “I'm at the field” on the Submit tab before you leave.`}
            />
        );
    }

    const actions = canCheckIn ? (
        <>
            <Button icon="crosshairs-gps" label={problem ? 'Try again' : 'Check in'} busy={isLocating} onPress={checkIn} />
            <Button variant="text" label="Skip check-in" onPress={flow.goNext} />
        </>
    ) : (
        <Button label={flow.nextLabel} onPress={flow.goNext} />
    );

    return (
        <StepScreen draft={draft} flow={flow} title="Check in" actions={actions}>
            <VerifiedSteps hasCheckIn={isCheckedIn} hasWitness={draft.witnessPhone !== '' || keepsWitness(draft)} />
            {renderState()}
            <IconText icon="shield-check-outline">
                Big Fly keeps the time and your distance from home plate, never your position.
            </IconText>
        </StepScreen>
    );
}
