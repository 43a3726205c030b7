import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createThemedStyles, radius, spacing, typography, useAppTheme } from '../../styles';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';

interface TextFieldProps extends Omit<TextInputProps, 'style'>, FieldProps {
    label: string;
    /** Keeps the label for screen readers only, as in a search field. */
    hideLabel?: boolean;
    icon?: IconName;
    trailing?: ReactNode;
    ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactElement {
    const { label, hideLabel, hint, error, icon, trailing, style, onFocus, onBlur, ...inputProps } = props;
    const { colors, dark } = useAppTheme();
    const styles = useStyles();
    const [isFocused, setIsFocused] = useState(false);

    return (
        <Field label={hideLabel ? undefined : label} hint={hint} error={error} style={style}>
            <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
                {icon && <Icon name={icon} size={20} color="textMuted" />}
                <TextInput
                    aria-label={label}
                    accessibilityHint={error ?? hint}
                    placeholderTextColor={colors.textMuted}
                    keyboardAppearance={dark ? 'dark' : 'light'}
                    maxFontSizeMultiplier={2}
                    {...inputProps}
                    onFocus={(event) => {
                        setIsFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={(event) => {
                        setIsFocused(false);
                        onBlur?.(event);
                    }}
                    style={[styles.input, inputProps.multiline && styles.multiline]}
                />
                {trailing}
            </View>
        </Field>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        backgroundColor: colors.surface,
        borderWidth: 1,
        borderColor: colors.outlineStrong,
        borderRadius: radius.md,
    },
    focused: { borderColor: colors.selected, outlineColor: colors.selected, outlineStyle: 'solid', outlineWidth: 1 },
    invalid: { borderColor: colors.danger, outlineColor: colors.danger },
    // No line height: iOS misplaces the text of a single-line input that has one.
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 50,
        paddingVertical: spacing.md,
        paddingHorizontal: 0,
        fontFamily: typography.body.fontFamily,
        fontSize: typography.body.fontSize,
        color: colors.text,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    multiline: { minHeight: 96, textAlignVertical: 'top' },
}));
