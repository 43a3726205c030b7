import { zodResolver } from '@hookform/resolvers/zod';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ActionBar, BackHeader, Button, InlineError, OfflineBanner, Screen, useToast } from '../../components/common';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import type { OwnPlayer } from '../../state/api';
import { getErrorText } from '../../utils/errorText';
import { navigateBack } from '../../utils/navigateBack';
import { DeletePlayerButton } from './DeletePlayerButton';
import { PlayerFields } from './PlayerFields';
import { createPlayerFormSchema, getDefaultValues } from './playerFormSchema';
import { useSavePlayer } from './useSavePlayer';

/** Edits `player`, or adds a player when it is absent. */
export function PlayerForm({ player }: { player?: OwnPlayer }): ReactElement {
    const seasonYear = dayjs().year();
    const showToast = useToast();
    const savePlayer = useSavePlayer(player);
    const form = useForm({
        resolver: zodResolver(createPlayerFormSchema(seasonYear, player?.birthYear)),
        defaultValues: getDefaultValues(player),
    });
    const { errors, isDirty, isSubmitting } = form.formState;
    const allowExit = useDiscardConfirmation(isDirty);

    const submitForm = form.handleSubmit(async (values) => {
        try {
            const { firstName, isNameChangePending } = await savePlayer(values);
            const updateText = isNameChangePending ? "Saved. We'll review the new name before others see it." : 'Changes saved.';
            showToast(player ? updateText : `${firstName} is on your roster.`);
            allowExit();
            navigateBack();
        } catch (error) {
            form.setError('root', { message: getErrorText(error) });
        }
    });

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
            <Button label={player ? 'Save changes' : 'Save player'} busy={isSubmitting} onPress={submitForm} />
        </ActionBar>
    );

    return (
        <Screen scroll header={header} footer={footer}>
            <PlayerFields form={form} player={player} seasonYear={seasonYear} />
            {player && <DeletePlayerButton player={player} onDeleted={leaveDeletedPlayer} />}
        </Screen>
    );
}
