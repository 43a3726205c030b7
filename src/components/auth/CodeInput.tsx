import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { SIGN_IN_CODE_LENGTH } from '../../domain';
import { createThemedStyles, DISABLED_OPACITY, radius, spacing, useAppTheme } from '../../styles';
import { Field, Text } from '../common';

const LABEL = `${SIGN_IN_CODE_LENGTH}-digit code`;

interface CodeInputProps {
    value: string;
    onChange: (code: string) => void;
    error?: string;
    disabled: boolean;
}

/** One transparent input over a row of cells, because autofill and paste fill only a single input. */
export function CodeInput({ value, onChange, error, disabled }: CodeInputProps): ReactElement {
    const styles = useStyles();
    const { dark } = useAppTheme();
    const [isFocused, setIsFocused] = useState(false);
    const activeIndex = isFocused && !disabled ? Math.min(value.length, SIGN_IN_CODE_LENGTH - 1) : -1;

    return (
        <Field label={LABEL} error={error}>
            <View>
                <View aria-hidden style={[styles.cells, disabled && styles.disabled]}>
                    {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
                        <View key={index} style={[styles.cell, index === activeIndex && styles.active, !!error && styles.invalid]}>
                            <Text variant="heading">{value[index]}</Text>
                        </View>
                    ))}
                </View>
                <TextInput
                    aria-label={LABEL}
                    value={value}
                    onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
                    onFocus={() => setIsFocused(true)}
                    onBlur={() => setIsFocused(false)}
                    readOnly={disabled}
                    autoFocus={!disabled}
                    caretHidden
                    autoComplete="one-time-code"
                    inputMode="numeric"
                    keyboardAppearance={dark ? 'dark' : 'light'}
                    style={[StyleSheet.absoluteFill, styles.input]}
                />
            </View>
        </Field>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    cells: { flexDirection: 'row', gap: spacing.sm },
    cell: {
        flex: 1,
        height: 60,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.surface,
        borderWidth: 1,
        borderColor: colors.outlineStrong,
        borderRadius: radius.md,
    },
    active: { borderWidth: 2, borderColor: colors.selected },
    invalid: { borderColor: colors.danger },
    disabled: { opacity: DISABLED_OPACITY },
    // iOS stops delivering touches to a view whose opacity is 0.01 or less.
    input: { opacity: 0.02, color: colors.transparent },
}));
