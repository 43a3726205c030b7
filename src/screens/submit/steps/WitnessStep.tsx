import { type ReactElement, useState } from 'react';

import { Banner, Button, IconText } from '../../../components/common';
import { VerifiedSteps } from '../../../components/submit/VerifiedSteps';
import { getWitnessPhoneError, WitnessPhoneField } from '../../../components/submit/WitnessPhoneField';
import { editDraft } from '../../../state/drafts/draftEditing';
import { hasCheckIn, keepsWitness } from '../../../state/drafts/draftRules';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectAccount } from '../../../state/session/accountSlice';
import { StepScreen } from '../StepScreen';
import type { StepProps } from '../useDraftFlow';

export function WitnessStep({ draft, flow }: StepProps): ReactElement {
    const dispatch = useAppDispatch();
    const ownPhone = useAppSelector(selectAccount)?.phone;
    // The input owns its text while focused; a value that makes the round trip through the store moves the cursor.
    const [text, setText] = useState(draft.witnessPhone);
    const [showsError, setShowsError] = useState(draft.witnessPhone !== '');
    const isEmpty = text.trim() === '';
    const error = isEmpty ? undefined : getWitnessPhoneError(text, ownPhone);

    function changeText(value: string): void {
        setText(value);
        setShowsError(false);
        void dispatch(editDraft(draft.id, { witnessPhone: value.trim() }));
    }

    function continueWhenValid(): void {
        setShowsError(true);
        if (!error) flow.goNext();
    }

    const isSkipping = isEmpty && !keepsWitness(draft);
    const nextButton = (
        <Button
            variant={isSkipping ? 'secondary' : 'primary'}
            label={isSkipping ? 'Skip for now' : flow.nextLabel}
            onPress={continueWhenValid}
        />
    );

    return (
        <StepScreen draft={draft} flow={flow} title="Who saw it?" actions={nextButton}>
            <WitnessPhoneField
                value={text}
                onChangeText={changeText}
                onSubmitEditing={continueWhenValid}
                error={showsError ? error : undefined}
                hint="Optional. A coach, an umpire or another parent."
            />
            {keepsWitness(draft) && <Banner message="This home run already has a witness. Leave this empty to keep them." />}
            <VerifiedSteps hasCheckIn={hasCheckIn(draft)} hasWitness={(!isEmpty && !error) || keepsWitness(draft)} />
            <IconText icon="message-text-outline">
                After you submit, you send them a link by text. They confirm with one tap and need no app.
            </IconText>
            <IconText icon="shield-check-outline">Big Fly never texts your witness.</IconText>
        </StepScreen>
    );
}
