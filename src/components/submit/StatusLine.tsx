import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '../../styles';
import { Icon, type IconName, Text } from '../common';

export interface StatusLineProps {
    icon: IconName;
    /** Of the icon. */
    color?: ColorName;
    text: string;
}

export function StatusLine({ icon, color = 'textMuted', text }: StatusLineProps): ReactElement {
    return (
        <View style={styles.line}>
            <Icon name={icon} size={16} color={color} />
            <Text variant="caption" style={styles.text}>
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    text: { flexShrink: 1 },
});
