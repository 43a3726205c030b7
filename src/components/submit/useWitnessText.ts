import { useState } from 'react';

import { useAdapters } from '../../adapters';
import { type Submission, useRequestWitnessMutation } from '../../state/api';
import { saveWitnessPhone } from '../../state/drafts/draftContext';
import { useAppDispatch } from '../../state/hooks';
import { getErrorText } from '../../utils/errorText';
import { parsePhone } from '../../utils/phone';

const SHARE_FAILURE_TEXT = "We couldn't open a message on this phone. Please try again.";

function createWitnessMessage({ displayName, distanceFt, ballpark }: Submission, url: string): string {
    return `Did you see ${displayName} hit a home run ${distanceFt} ft at ${ballpark.name}? Confirm it on Big Fly with one tap: ${url}`;
}

/** Each function resolves to whether it opened a message. Neither can tell whether that message was sent. */
interface WitnessTexting {
    isTexting: boolean;
    /** Why the last attempt failed. */
    errorText: string | undefined;
    /** Gets the link for `typedPhone`, the same one while it is open, and opens the SMS composer or else the share sheet. */
    textWitness: (typedPhone: string) => Promise<boolean>;
    shareWitnessLink: (url: string) => Promise<boolean>;
}

export function useWitnessText(submission: Submission): WitnessTexting {
    const { smsComposer, sharing } = useAdapters();
    const dispatch = useAppDispatch();
    const [requestWitness, { isLoading }] = useRequestWitnessMutation();
    const [errorText, setErrorText] = useState<string>();

    async function shareWitnessLink(url: string): Promise<boolean> {
        const { status } = await sharing.shareText(createWitnessMessage(submission, url));
        setErrorText(status === 'failed' ? SHARE_FAILURE_TEXT : undefined);
        return status !== 'failed';
    }

    async function textWitness(typedPhone: string): Promise<boolean> {
        const phone = parsePhone(typedPhone) ?? typedPhone;
        const { data: request, error } = await requestWitness({ id: submission.id, body: { phone } });
        setErrorText(error && getErrorText(error));
        if (!request) return false;
        void dispatch(saveWitnessPhone(submission.id, phone));

        const { status } = await smsComposer.composeText(phone, createWitnessMessage(submission, request.url));
        return status === 'unavailable' || status === 'failed' ? shareWitnessLink(request.url) : true;
    }

    return { isTexting: isLoading, errorText, textWitness, shareWitnessLink };
}
