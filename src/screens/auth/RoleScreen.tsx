import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { ROLE_OPTIONS } from '../../components/auth/roleOptions';
import { SignInStep } from '../../components/auth/SignInStep';
import { Button, Checkbox, ChoiceCards, InlineError } from '../../components/common';
import { ACCOUNT_ROLES } from '../../domain';
import { useOpenWebPage } from '../../hooks/useOpenWebPage';
import { sendRequest, useUpdateAccountMutation } from '../../state/api';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectNeedsRegistration } from '../../state/session/accountSlice';
import { sessionEnded } from '../../state/session/sessionSlice';
import { spacing } from '../../styles';
import { getErrorText } from '../../utils/errorText';
import { createFormResolver } from '../../utils/formResolver';
import { useSignInExit } from './useSignInExit';

const registrationSchema = z.object({
    role: z.enum(ACCOUNT_ROLES, 'Choose your role.'),
    adultConfirmed: z.literal(true, 'Accounts are only for adults.'),
    termsAccepted: z.literal(true, 'Accept the terms to continue.'),
});

const CONFIRMATIONS = [
    { name: 'adultConfirmed', label: 'I am 18 or older' },
    { name: 'termsAccepted', label: 'I accept the Terms of Use and the Privacy Policy' },
] as const;

export function RoleScreen(): ReactElement {
    // Read once: finishing or cancelling changes it while this screen is closing.
    const [needsRegistration] = useState(useAppSelector(selectNeedsRegistration));
    const dispatch = useAppDispatch();
    const openWebPage = useOpenWebPage();
    const { closeSignIn, finishRegistration } = useSignInExit();
    const [updateAccount, updateResult] = useUpdateAccountMutation();

    const { control, handleSubmit, formState } = useForm({ resolver: createFormResolver(registrationSchema) });
    const errorText = Object.values(formState.errors)[0]?.message ?? (updateResult.error && getErrorText(updateResult.error));

    const submitRegistration = handleSubmit(async (accountUpdate) => {
        const { error } = await updateAccount({ accountUpdate });
        if (!error) {
            finishRegistration();
        }
    });

    function cancelRegistration(): void {
        closeSignIn();
        // Not awaited, and not an RTK mutation, which ending the session would abort.
        void dispatch(sendRequest({ method: 'DELETE', url: '/auth/session' }));
        dispatch(sessionEnded({ reason: 'signedOut' }));
    }

    if (!needsRegistration) {
        return <Redirect href="/sign-in" />;
    }

    // The error sits with the button, because a small phone shows only part of the form.
    const actions = (
        <>
            {!!errorText && <InlineError message={errorText} />}
            <Button label="Create account" busy={updateResult.isLoading} onPress={submitRegistration} />
        </>
    );

    return (
        <SignInStep
            title="Who's keeping score?"
            message="Tell us your role to finish your account."
            onBack={cancelRegistration}
            actions={actions}
        >
            <Controller
                control={control}
                name="role"
                render={({ field }) => (
                    <ChoiceCards label="Your role" options={ROLE_OPTIONS} value={field.value} onChange={field.onChange} />
                )}
            />
            <View>
                {CONFIRMATIONS.map(({ name, label }) => (
                    <Controller
                        key={name}
                        control={control}
                        name={name}
                        render={({ field }) => <Checkbox label={label} checked={field.value === true} onChange={field.onChange} />}
                    />
                ))}
                <View style={styles.links}>
                    <Button variant="text" icon="open-in-new" label="Terms of Use" onPress={() => openWebPage('/terms')} />
                    <Button variant="text" icon="open-in-new" label="Privacy Policy" onPress={() => openWebPage('/privacy')} />
                </View>
            </View>
        </SignInStep>
    );
}

const styles = StyleSheet.create({
    links: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -spacing.xs },
});
