import type { ReactElement } from 'react';
import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';
import { StyleSheet, type TextInputProps, View } from 'react-native';

import { Checkbox, ChoiceCards, Field, StatePicker, TextField } from '../../components/common';
import { DivisionField } from '../../components/players/DivisionField';
import { computeDivision, getDisplayName, isValidName, normalizeText } from '../../domain';
import type { OwnPlayer } from '../../state/api';
import { spacing, useIsTextLarge } from '../../styles';
import { parseBirthYear, type PlayerFormValues } from './playerFormSchema';

const BIRTHDAY_OPTIONS = [
    { value: false, label: 'Jan 1 to May 1' },
    { value: true, label: 'After May 1' },
];

// Autofill would offer the account holder's own name.
const NAME_INPUT_PROPS: TextInputProps = {
    autoCapitalize: 'words',
    autoComplete: 'off',
    autoCorrect: false,
    enterKeyHint: 'next',
    submitBehavior: 'submit',
};

interface PlayerFieldsProps {
    form: UseFormReturn<PlayerFormValues>;
    player: OwnPlayer | undefined;
    seasonYear: number;
}

function getNameHint(firstName: string, lastName: string, player: OwnPlayer | undefined): string {
    if (!isValidName(firstName) || !isValidName(lastName)) {
        return 'Others only ever see the first name and last initial.';
    }
    const displayName = getDisplayName({ firstName, lastName });
    const needsReview = player?.publicName && player.publicName !== displayName;
    return needsReview
        ? `Others will see “${player.publicName}” until we've reviewed “${displayName}”`
        : `Others will only see “${displayName}”`;
}

export function PlayerFields({ form, player, seasonYear }: PlayerFieldsProps): ReactElement {
    const { control, setFocus } = form;
    const isTextLarge = useIsTextLarge();
    const values = useWatch({ control });
    const { bornAfterMay1 } = values;
    const nameHint = getNameHint(normalizeText(values.firstName ?? ''), normalizeText(values.lastName ?? ''), player);
    const birthYear = parseBirthYear(values.birthYear ?? '', seasonYear, player?.birthYear);
    const computedDivision =
        birthYear && bornAfterMay1 !== undefined ? computeDivision({ birthYear, bornAfterMay1 }, seasonYear) : undefined;

    function renderTextField(name: 'firstName' | 'lastName' | 'birthYear', props: Parameters<typeof TextField>[0]): ReactElement {
        return (
            <Controller
                control={control}
                name={name}
                render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
                    <TextField
                        ref={ref}
                        value={value}
                        onChangeText={onChange}
                        onBlur={onBlur}
                        error={fieldState.error?.message}
                        {...props}
                    />
                )}
            />
        );
    }

    return (
        <>
            <Field hint={nameHint}>
                <View style={[styles.names, isTextLarge && styles.stackedNames]}>
                    {renderTextField('firstName', {
                        ...NAME_INPUT_PROPS,
                        style: isTextLarge ? undefined : styles.name,
                        label: 'First name',
                        onSubmitEditing: () => setFocus('lastName'),
                    })}
                    {renderTextField('lastName', {
                        ...NAME_INPUT_PROPS,
                        label: 'Last name',
                        style: isTextLarge ? undefined : styles.name,
                        onSubmitEditing: () => setFocus('birthYear'),
                    })}
                </View>
            </Field>
            {renderTextField('birthYear', { label: 'Birth year', placeholder: 'YYYY', inputMode: 'numeric', autoComplete: 'off' })}
            <Controller
                control={control}
                name="bornAfterMay1"
                render={({ field, fieldState }) => (
                    <ChoiceCards
                        label="Birthday"
                        horizontal
                        options={BIRTHDAY_OPTIONS}
                        value={field.value}
                        onChange={field.onChange}
                        error={fieldState.error?.message}
                    />
                )}
            />
            <Controller
                control={control}
                name="divisionOverride"
                render={({ field }) => (
                    <DivisionField
                        computedDivision={computedDivision}
                        seasonYear={seasonYear}
                        override={field.value}
                        onChange={field.onChange}
                    />
                )}
            />
            <Controller
                control={control}
                name="homeState"
                render={({ field, fieldState }) => (
                    <StatePicker
                        label="Home state"
                        value={field.value}
                        onChange={field.onChange}
                        error={fieldState.error?.message}
                    />
                )}
            />
            {!player && (
                <Controller
                    control={control}
                    name="consentConfirmed"
                    render={({ field, fieldState }) => (
                        <Checkbox
                            label="I am this player's parent or guardian, or I have their permission."
                            checked={field.value}
                            onChange={field.onChange}
                            error={fieldState.error?.message}
                        />
                    )}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    names: { flexDirection: 'row', gap: spacing.sm },
    stackedNames: { flexDirection: 'column' },
    name: { flex: 1 },
});
