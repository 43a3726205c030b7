import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../styles';
import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps {
    label?: string;
    /** Shown below the control while there is no error. */
    hint?: string;
    error?: string;
    style?: StyleProp<ViewStyle>;
}

/** Lays out a form control with its visible label and its hint or inline error. */
export function Field({ label, hint, error, style, children }: FieldProps & { children: ReactNode }): ReactElement {
    return (
        <View style={[styles.field, style]}>
            {!!label && <Text variant="label">{label}</Text>}
            {children}
            {!!error && <InlineError message={error} />}
            {!error && !!hint && (
                <Text variant="caption" color="textMuted">
                    {hint}
                </Text>
            )}
        </View>
    );
}

export function InlineError({ message }: { message: string }): ReactElement {
    useAnnouncement(message);

    return (
        <View role="alert" style={styles.error}>
            <Icon name="alert-circle" size={18} color="danger" />
            <Text variant="caption" color="danger" style={styles.errorText}>
                {message}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: spacing.sm },
    error: { flexDirection: 'row', gap: spacing.xs },
    errorText: { flex: 1 },
});
