import type { ReactElement } from 'react';

import { Banner, Button, Sheet, Text, useToast } from '../../components/common';
import { FixProblemBanner } from '../../components/submit/FixProblemBanner';
import { useFieldFix } from '../../components/submit/useFieldFix';
import { isConnectionError, type Submission, useAddCheckInMutation } from '../../state/api';
import { findValidFix } from '../../state/drafts/draftRules';
import { selectDraftContext } from '../../state/drafts/draftsSlice';
import { useAppSelector } from '../../state/hooks';
import { getErrorText } from '../../utils/errorText';
import { formatTime } from '../../utils/format';
import { getSubmissionTarget } from './submissionRules';

const UNSENT_TEXT = "Your check-in is saved on this phone. Add it from here when you're back online, even after you leave.";

/** Adds a late check-in, from a saved fix or else from a fresh one. Open while mounted. */
export function CheckInSheet({ submission, onClose }: { submission: Submission; onClose: () => void }): ReactElement {
    const showToast = useToast();
    const { isLocating, problem, captureFix } = useFieldFix();
    const [addCheckIn, { isLoading, error }] = useAddCheckInMutation();
    const target = getSubmissionTarget(submission);
    const savedFix = findValidFix(useAppSelector(selectDraftContext).fieldFixes, target);

    async function checkIn(): Promise<void> {
        const fix = savedFix ?? (await captureFix(target));
        if (!fix) return;
        const { data } = await addCheckIn({ id: submission.id, checkIn: fix });
        if (!data) return;
        onClose();
        showToast(data.verified ? 'Checked in. This home run is now Verified.' : 'Checked in.');
    }

    const footer = (
        <Button
            icon="crosshairs-gps"
            label={savedFix ? 'Add this check-in' : 'Check in now'}
            busy={isLocating || isLoading}
            onPress={checkIn}
        />
    );
    return (
        <Sheet visible title="Check in" onClose={onClose} footer={footer}>
            <Text color="textMuted">
                {savedFix
                    ? `Your phone has a check-in at ${submission.ballpark.name} from ${formatTime(savedFix.capturedAt)}.`
                    : `Stand near home plate at ${submission.ballpark.name}. A check-in plus a witness earns the Verified badge.`}
            </Text>
            {problem && <FixProblemBanner problem={problem} />}
            {error && <Banner tone="warning" message={isConnectionError(error) ? UNSENT_TEXT : getErrorText(error)} />}
        </Sheet>
    );
}
