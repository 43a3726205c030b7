import { Redirect, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { SignInStep } from '../../components/auth/SignInStep';
import { Button, Card, IconText, TextField } from '../../components/common';
import { getErrorCode, useSendSignInCodeMutation } from '../../state/api';
import { useAppSelector } from '../../state/hooks';
import { selectNeedsRegistration } from '../../state/session/accountSlice';
import { spacing } from '../../styles';
import { getErrorCodeText, getErrorText } from '../../utils/errorText';
import { formatPhone, parsePhone } from '../../utils/phone';

export function PhoneScreen(): ReactElement {
    // Read once: this screen stays mounted beneath the later steps.
    const [shouldResumeRegistration] = useState(useAppSelector(selectNeedsRegistration));
    const [sendSignInCode, sendResult] = useSendSignInCodeMutation();
    const [phoneText, setPhoneText] = useState('');
    const [errorText, setErrorText] = useState<string>();
    const phone = parsePhone(phoneText);

    function changePhone(text: string): void {
        setPhoneText(text);
        setErrorText(undefined);
    }

    // On Android, a screen that mounts under an open keyboard gets no keyboard event and does not avoid it.
    function openCodeScreen(): void {
        Keyboard.dismiss();
        router.push({ pathname: '/sign-in-code', params: { phone } });
    }

    async function submitPhone(): Promise<void> {
        if (!phone) {
            setErrorText(getErrorCodeText('phone_invalid'));
            return;
        }
        changePhone(formatPhone(phone));
        Keyboard.dismiss();
        const { error } = await sendSignInCode({ body: { phone } });
        if (error) {
            setErrorText(getErrorText(error));
        } else {
            openCodeScreen();
        }
    }

    if (shouldResumeRegistration) {
        return <Redirect href="/role" />;
    }

    return (
        <SignInStep
            title="Step up to the plate"
            message="Sign in or create an account."
            actions={<Button label="Text me a code" busy={sendResult.isLoading} onPress={submitPhone} />}
        >
            <TextField
                label="Mobile number"
                placeholder="(202) 555-0123"
                value={phoneText}
                onChangeText={changePhone}
                onSubmitEditing={submitPhone}
                error={errorText}
                hint="We'll text you a code. Message rates may apply."
                icon="cellphone"
                autoFocus
                autoComplete="tel"
                inputMode="tel"
            />
            {phone && errorText && getErrorCode(sendResult.error) === 'rate_limited' && (
                <Button variant="secondary" label="I already have a code" onPress={openCodeScreen} />
            )}
            <Card style={{ gap: spacing.md }}>
                <IconText icon="account-check-outline">Accounts are for parents, guardians and coaches.</IconText>
                <IconText icon="eye-off-outline">Your number is never shown to anyone.</IconText>
                <IconText icon="message-off-outline">No ads and no marketing texts.</IconText>
            </Card>
        </SignInStep>
    );
}
