import { useState } from 'react';

import { SIGN_IN_CODE_LENGTH } from '../../domain';
import { useCountdown } from '../../hooks/useCountdown';
import { type Account, getErrorCode, isApiError, useSendSignInCodeMutation, useVerifySignInCodeMutation } from '../../state/api';
import { useAppDispatch } from '../../state/hooks';
import { sessionStarted } from '../../state/session/sessionSlice';
import { getErrorText } from '../../utils/errorText';

const RESEND_DELAY_S = 30;

interface CodeEntry {
    code: string;
    errorText: string | undefined;
    /** The server has discarded the code, so only a new one can succeed. */
    needsNewCode: boolean;
    /** Seconds left of the lockout that the server imposed after too many wrong codes. */
    cooldownS: number;
    resendDelayS: number;
    isVerifying: boolean;
    isResending: boolean;
    /** Verifies as soon as the last digit arrives. */
    changeCode: (code: string) => void;
    submitCode: () => void;
    /** Resolves to whether the server sent a text. */
    resendCode: () => Promise<boolean>;
}

export function useCodeEntry(phone: string, onSignedIn: (account: Account) => void): CodeEntry {
    const dispatch = useAppDispatch();
    const [verifySignInCode, { isLoading: isVerifying }] = useVerifySignInCodeMutation();
    const [sendSignInCode, { isLoading: isResending }] = useSendSignInCodeMutation();
    const [code, setCode] = useState('');
    const [errorText, setErrorText] = useState<string>();
    const [needsNewCode, setNeedsNewCode] = useState(false);
    const [cooldownS, startCooldown] = useCountdown();
    const [resendDelayS, startResendDelay] = useCountdown(RESEND_DELAY_S);

    function handleError(error: unknown): void {
        const errorCode = getErrorCode(error);
        const retryAfterS = isApiError(error) ? error.retryAfterS : undefined;
        // The wrong code that starts the lockout is a 401 with a retry time; attempts during it are 429.
        const isLockedOut = retryAfterS !== undefined && (errorCode === 'code_incorrect' || errorCode === 'too_many_attempts');
        const isCodeDiscarded = isLockedOut || errorCode === 'code_expired';

        setErrorText(isLockedOut ? undefined : getErrorText(error));
        if (isLockedOut) {
            startCooldown(retryAfterS);
        }
        if (isCodeDiscarded) {
            setNeedsNewCode(true);
        }
        // After any other failure the code may still be right, so it stays for a retry.
        if (isCodeDiscarded || errorCode === 'code_incorrect') {
            setCode('');
        }
    }

    async function verifyCode(enteredCode: string): Promise<void> {
        if (enteredCode.length < SIGN_IN_CODE_LENGTH) {
            setErrorText(`Enter all ${SIGN_IN_CODE_LENGTH} digits from the text.`);
            return;
        }
        const { data: session, error } = await verifySignInCode({ body: { phone, code: enteredCode } });
        if (session) {
            dispatch(sessionStarted(session));
            onSignedIn(session.account);
        } else {
            handleError(error);
        }
    }

    function changeCode(nextCode: string): void {
        if (isVerifying || nextCode === code) {
            return;
        }
        setCode(nextCode);
        setErrorText(undefined);
        if (nextCode.length === SIGN_IN_CODE_LENGTH) {
            void verifyCode(nextCode);
        }
    }

    async function resendCode(): Promise<boolean> {
        const { error } = await sendSignInCode({ body: { phone } });
        if (error) {
            handleError(error);
            return false;
        }
        setCode('');
        setErrorText(undefined);
        setNeedsNewCode(false);
        startResendDelay(RESEND_DELAY_S);
        return true;
    }

    const submitCode = (): void => void verifyCode(code);
    return { code, errorText, needsNewCode, cooldownS, resendDelayS, isVerifying, isResending, changeCode, submitCode, resendCode };
}
