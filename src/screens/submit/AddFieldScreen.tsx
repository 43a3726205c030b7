import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { useAdapters } from '../../adapters';
import { ActionBar, BackHeader, Button, Field, InlineError, Screen, StatePicker, Text, TextField } from '../../components/common';
import { PositionPicker } from '../../components/map/PositionPicker';
import { FixProblemBanner } from '../../components/submit/FixProblemBanner';
import { MAX_BALLPARK_NAME_LENGTH, MAX_CITY_LENGTH, normalizeText, STATE_CODES } from '../../domain';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { chooseBallpark } from '../../state/drafts/draftEditing';
import type { Draft } from '../../state/drafts/draftSchema';
import { selectDraft } from '../../state/drafts/draftsSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { radius } from '../../styles';
import { createFormResolver } from '../../utils/formResolver';
import { DraftsGate } from './DraftsGate';
import { useFieldCenter } from './useFieldCenter';

const fieldSchema = z.object({
    name: z.string().overwrite(normalizeText).min(1, "Enter the field's name."),
    city: z.string().overwrite(normalizeText).min(1, 'Enter the city or town.'),
    state: z.enum(STATE_CODES, 'Choose the state.'),
    position: z.object({ lat: z.number(), lng: z.number() }, 'Mark the field on the map.'),
});

type FieldValues = z.infer<typeof fieldSchema>;

const TEXT_FIELDS = [
    {
        name: 'name',
        label: 'Field name',
        placeholder: 'Lincoln Park, Field 3',
        hint: 'Only you can see it until a home run there is approved.',
        maxLength: MAX_BALLPARK_NAME_LENGTH,
    },
    { name: 'city', label: 'City', maxLength: MAX_CITY_LENGTH },
] as const;

function getDefaultValues({ ballpark, plate }: Draft): Partial<FieldValues> {
    const position = plate ?? (ballpark?.isLocal ? { lat: ballpark.lat, lng: ballpark.lng } : undefined);
    return { name: ballpark?.isLocal ? ballpark.name : '', city: ballpark?.city ?? '', state: ballpark?.state, position };
}

function AddFieldForm({ draft, header }: { draft: Draft; header: ReactElement }): ReactElement {
    const { system } = useAdapters();
    const dispatch = useAppDispatch();
    const defaultValues = getDefaultValues(draft);
    const { control, handleSubmit, formState } = useForm<FieldValues>({ resolver: createFormResolver(fieldSchema), defaultValues });
    const [city, state] = useWatch({ control, name: ['city', 'state'] });
    const { center, nearby, locateDevice } = useFieldCenter(defaultValues.position ?? null, city, state);
    const positionError = formState.errors.position?.message;
    const allowExit = useDiscardConfirmation(formState.isDirty);

    // The server creates the ballpark when the draft is sent. Until then its dates are judged in the phone's time zone.
    function saveField({ position, ...fields }: FieldValues): void {
        const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
        void dispatch(chooseBallpark(draft, { ...fields, ...position, id: system.createId(), isLocal: true, timeZone }));
        allowExit();
        router.dismissTo(`/drafts/${draft.id}`);
    }

    const footer = (
        <ActionBar>
            {/* Here and not beside the map, which is below the fold on a small phone. */}
            {!!positionError && <InlineError message={positionError} />}
            <Button label="Use this field" onPress={handleSubmit(saveField)} />
        </ActionBar>
    );
    return (
        <Screen header={header} footer={footer} scroll>
            {TEXT_FIELDS.map(({ name, ...inputProps }) => (
                <Controller
                    key={name}
                    control={control}
                    name={name}
                    render={({ field, fieldState }) => (
                        <TextField
                            {...inputProps}
                            ref={field.ref}
                            autoCapitalize="words"
                            value={field.value}
                            onChangeText={field.onChange}
                            error={fieldState.error?.message}
                        />
                    )}
                />
            ))}
            <Controller
                control={control}
                name="state"
                render={({ field, fieldState }) => (
                    <StatePicker label="State" value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
                )}
            />
            <Controller
                control={control}
                name="position"
                render={({ field }) => (
                    <Field label="Where is it?" hint={center && 'Tap home plate on the map.'}>
                        {center ? (
                            <PositionPicker
                                key={`${center.lat},${center.lng}`}
                                initialCenter={center}
                                value={field.value ?? null}
                                onChange={field.onChange}
                                style={styles.map}
                            />
                        ) : (
                            <>
                                <Text variant="bodySmall" color="textMuted">
                                    The map opens once we have your location, or the city and state.
                                </Text>
                                {nearby.status === 'denied' && <FixProblemBanner problem={{ type: 'denied' }} />}
                                {nearby.status === 'unavailable' && <FixProblemBanner problem={{ type: 'noFix' }} />}
                                <Button
                                    variant="secondary"
                                    icon="crosshairs-gps"
                                    label="Use my location"
                                    busy={nearby.status === 'locating'}
                                    onPress={locateDevice}
                                />
                            </>
                        )}
                    </Field>
                )}
            />
        </Screen>
    );
}

export function AddFieldScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const draft = useAppSelector((state) => selectDraft(state, id));
    const header = <BackHeader title="Add this field" />;

    return (
        <DraftsGate header={header}>
            {draft ? <AddFieldForm draft={draft} header={header} /> : <Redirect href="/submit" />}
        </DraftsGate>
    );
}

const styles = StyleSheet.create({
    map: { height: 280, borderRadius: radius.lg },
});
