import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing, useIsTextLarge } from '../../styles';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceCardsProps<Value> extends FieldProps {
    label: string;
    hideLabel?: boolean;
    options: readonly { value: Value; label: string; description?: string; icon?: IconName; leading?: ReactNode }[];
    value: Value | null | undefined;
    onChange: (value: Value) => void;
    /** Places short options side by side; they wrap when the text does not fit. */
    horizontal?: boolean;
}

export function ChoiceCards<Value extends string | boolean>(props: ChoiceCardsProps<Value>): ReactElement {
    const { label, hideLabel, options, value, onChange, horizontal = false, ...fieldProps } = props;
    const styles = useStyles();
    const isTextLarge = useIsTextLarge();

    return (
        <Field label={hideLabel ? undefined : label} {...fieldProps}>
            <View role="radiogroup" aria-label={label} style={[styles.group, horizontal && styles.horizontal]}>
                {options.map((option) => {
                    const isSelected = option.value === value;
                    return (
                        <Touchable
                            key={String(option.value)}
                            role="radio"
                            label={option.label}
                            accessibilityHint={option.description}
                            aria-checked={isSelected}
                            onPress={() => onChange(option.value)}
                            style={[styles.card, horizontal && styles.horizontalCard, isSelected && styles.selected]}
                        >
                            {!isTextLarge &&
                                (option.icon ? (
                                    <Icon name={option.icon} color={isSelected ? 'text' : 'textMuted'} />
                                ) : (
                                    option.leading
                                ))}
                            <View style={styles.text}>
                                <Text variant={horizontal ? 'label' : 'bodyStrong'}>{option.label}</Text>
                                {!!option.description && (
                                    <Text variant="caption" color="textMuted">
                                        {option.description}
                                    </Text>
                                )}
                            </View>
                            <Icon
                                name={isSelected ? 'check-circle' : 'circle-outline'}
                                size={22}
                                color={isSelected ? 'selected' : 'outlineStrong'}
                            />
                        </Touchable>
                    );
                })}
            </View>
        </Field>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    group: { gap: spacing.sm },
    horizontal: { flexDirection: 'row', flexWrap: 'wrap' },
    card: {
        minHeight: 52,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        padding: spacing.md,
        backgroundColor: colors.surface,
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: radius.md,
    },
    horizontalCard: { flexGrow: 1, gap: spacing.sm, maxWidth: '100%' },
    selected: { borderWidth: 2, borderColor: colors.selected, padding: spacing.md - 1 },
    text: { flexGrow: 1, flexShrink: 1, gap: 2 },
}));
