import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CodeInput } from '../../components/auth/CodeInput';
import { SignInStep } from '../../components/auth/SignInStep';
import { Banner, Button, Text, useToast } from '../../components/common';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatCountdown } from '../../utils/format';
import { formatPhone } from '../../utils/phone';
import { useCodeEntry } from './useCodeEntry';
import { useSignInExit } from './useSignInExit';

const LOCKOUT_TITLE = 'Too many wrong codes.';

export function CodeScreen(): ReactElement {
    const { phone = '' } = useLocalSearchParams<{ phone?: string }>();
    const showToast = useToast();
    const { closeSignIn } = useSignInExit();
    const entry = useCodeEntry(phone, (account) => (account.isRegistered ? closeSignIn() : router.replace('/role')));
    const isLockedOut = entry.cooldownS > 0;
    useAnnouncement(isLockedOut ? LOCKOUT_TITLE : undefined);

    async function resendCode(): Promise<void> {
        if (await entry.resendCode()) {
            showToast('We sent a new code.');
        }
    }

    const resendLabel = isLockedOut ? `Send a new code in ${formatCountdown(entry.cooldownS)}` : 'Send a new code';
    const action = entry.needsNewCode ? (
        <Button label={resendLabel} disabled={isLockedOut} busy={entry.isResending} onPress={resendCode} />
    ) : (
        <Button label="Continue" busy={entry.isVerifying} onPress={entry.submitCode} />
    );

    return (
        <SignInStep title="Check your texts" message={`We sent a code to ${formatPhone(phone)}.`} actions={action}>
            {/* Remounting focuses the input again once a new code is on its way. */}
            <CodeInput
                key={String(entry.needsNewCode)}
                value={entry.code}
                onChange={entry.changeCode}
                error={entry.errorText}
                disabled={entry.needsNewCode}
            />
            {isLockedOut && (
                <Banner tone="danger" icon="timer-sand" title={LOCKOUT_TITLE} message="Wait a minute, then send a new one." />
            )}
            {!entry.needsNewCode && entry.resendDelayS > 0 && (
                <Text variant="bodySmall" color="textMuted" align="center">
                    No text yet? You can ask again in {formatCountdown(entry.resendDelayS)}.
                </Text>
            )}
            {!entry.needsNewCode && entry.resendDelayS === 0 && (
                <Button variant="secondary" icon="refresh" label={resendLabel} busy={entry.isResending} onPress={resendCode} />
            )}
        </SignInStep>
    );
}
