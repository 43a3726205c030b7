import dayjs from 'dayjs';
import { router } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { type FieldErrors, useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';

import { ActionBar, BackHeader, Button, InlineError, OfflineBanner, Screen, useToast } from '../../components/common';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { OwnPlayer } from '../../state/api';
import { getErrorText } from '../../utils/errorText';
import { createFormResolver } from '../../utils/formResolver';
import { navigateBack } from '../../utils/navigateBack';
import { DeletePlayerButton } from './DeletePlayerButton';
import { PlayerFields } from './PlayerFields';
import { createPlayerFormSchema, getDefaultValues, type PlayerFormValues } from './playerFormSchema';
import { useSavePlayer } from './useSavePlayer';

/** Edits `player`, or adds a player when it is absent. */
export function PlayerForm({ player }: { player?: OwnPlayer }): ReactElement {
    const seasonYear = dayjs().year();
    const showToast = useToast();
    const savePlayer = useSavePlayer(player);
    const form = useForm<PlayerFormValues>({
        resolver: createFormResolver(createPlayerFormSchema(seasonYear, player?.birthYear)),
        defaultValues: getDefaultValues(player),
    });
    const { errors, isDirty, isSubmitting } = form.formState;
    const allowExit = useDiscardConfirmation(isDirty);

    const scrollRef = useRef<ScrollView>(null);

    async function saveValues(values: PlayerFormValues): Promise<void> {
        try {
            const { firstName, isNameChangePending } = await savePlayer(values);
            const updateText = isNameChangePending ? "Saved. We'll review the new name before others see it." : 'Changes saved.';
            showToast(player ? updateText : `${firstName} is on your roster.`);
            allowExit();
            navigateBack();
        } catch (error) {
            form.setError('root', { message: getErrorText(error) });
        }
    }

    // The form focuses an invalid text field, which brings it into view; the controls below those cannot take focus.
    function revealErrors({ firstName, lastName, birthYear, bornAfterMay1 }: FieldErrors<PlayerFormValues>): void {
        if (!firstName && !lastName && !birthYear && !bornAfterMay1) {
            scrollRef.current?.scrollToEnd();
        }
    }

    function leaveDeletedPlayer(): void {
        allowExit();
        router.dismissTo('/my-players');
    }

    // The field at fault may be scrolled out of view, so its error is repeated beside the button.
    const { root: saveError, ...fieldErrors } = errors;
    const fieldErrorList = Object.values(fieldErrors);
    const fieldSummary =
        fieldErrorList.length > 1 ? `${fieldErrorList.length} fields need another look.` : fieldErrorList[0]?.message;
    const errorText = saveError?.message ?? fieldSummary;

    const header = (
        <>
            <BackHeader title={player ? 'Edit player' : 'Add player'} />
            <OfflineBanner message="You'll need a connection to save." />
        </>
    );
    const footer = (
        <ActionBar>
            {!!errorText && <InlineError message={errorText} />}
            <Button
                label={player ? 'Save changes' : 'Save player'}
                busy={isSubmitting}
                onPress={() => form.handleSubmit(saveValues, revealErrors)()}
            />
        </ActionBar>
    );

    return (
        <Screen scroll scrollRef={scrollRef} header={header} footer={footer}>
            <PlayerFields form={form} player={player} seasonYear={seasonYear} />
            {player && <DeletePlayerButton player={player} onDeleted={leaveDeletedPlayer} />}
        </Screen>
    );
}
