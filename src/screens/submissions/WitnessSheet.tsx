import { type ReactElement, useState } from 'react';

import { Button, Sheet, Text } from '../../components/common';
import { useWitnessText } from '../../components/submit/useWitnessText';
import { getWitnessPhoneError, WitnessPhoneField } from '../../components/submit/WitnessPhoneField';
import { WITNESS_LINK_TTL_HOURS } from '../../domain';
import type { Submission } from '../../state/api';
import { selectDraftContext } from '../../state/drafts/draftsSlice';
import { useAppSelector } from '../../state/hooks';
import { selectAccount } from '../../state/session/accountSlice';
import { formatCount } from '../../utils/format';
import { formatPhone } from '../../utils/phone';

function getHint({ state, remainingRequestCount }: Submission['witness']): string {
    const remainder =
        remainingRequestCount > 0 ? `${formatCount(remainingRequestCount, 'request')} left.` : 'No new requests left.';
    return state === 'sent' ? `The same number gets the same link. ${remainder}` : remainder;
}

/** Open while mounted. */
export function WitnessSheet({ submission, onClose }: { submission: Submission; onClose: () => void }): ReactElement {
    const ownPhone = useAppSelector(selectAccount)?.phone;
    const savedPhone = useAppSelector(selectDraftContext).witnesses.find(({ homeRunId }) => homeRunId === submission.id)?.phone;
    const { isTexting, errorText, textWitness, shareWitnessLink } = useWitnessText(submission);
    const [text, setText] = useState(formatPhone(savedPhone ?? ''));
    const [phoneError, setPhoneError] = useState<string>();
    const { url } = submission.witness;

    async function openComposer(): Promise<void> {
        const error = getWitnessPhoneError(text, ownPhone);
        setPhoneError(error);
        if (!error && (await textWitness(text))) onClose();
    }

    async function openShareSheet(): Promise<void> {
        if (url && (await shareWitnessLink(url))) onClose();
    }

    function changeText(value: string): void {
        setText(value);
        setPhoneError(undefined);
    }

    const footer = (
        <>
            <Button icon="message-text-outline" label="Write the text" busy={isTexting} onPress={openComposer} />
            {!!url && <Button variant="text" label="Share the link another way" onPress={openShareSheet} />}
        </>
    );
    return (
        <Sheet visible title="Text your witness" onClose={onClose} footer={footer}>
            <Text variant="bodySmall" color="textMuted">
                {`Someone who saw it confirms with one tap and needs no app. The link works once, for ${WITNESS_LINK_TTL_HOURS / 24} days.`}
            </Text>
            <WitnessPhoneField
                value={text}
                onChangeText={changeText}
                onSubmitEditing={openComposer}
                error={phoneError ?? errorText}
                hint={getHint(submission.witness)}
            />
        </Sheet>
    );
}
