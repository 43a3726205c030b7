import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET, spacing } from '../../styles';
import { Field } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
    label: string;
    checked: boolean;
    onChange: (checked: boolean) => void;
    error?: string;
}

export function Checkbox({ label, checked, onChange, error }: CheckboxProps): ReactElement {
    const uncheckedColor = error ? 'danger' : 'textMuted';

    return (
        <Field error={error} style={styles.field}>
            <Touchable role="checkbox" label={label} aria-checked={checked} onPress={() => onChange(!checked)} style={styles.row}>
                <Icon
                    name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                    size={28}
                    color={checked ? 'selected' : uncheckedColor}
                />
                <Text variant="bodySmall" style={styles.label}>
                    {label}
                </Text>
            </Touchable>
        </Field>
    );
}

const styles = StyleSheet.create({
    field: { gap: spacing.xs },
    row: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    label: { flex: 1 },
});
