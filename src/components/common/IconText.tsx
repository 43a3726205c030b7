import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '../../styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface IconTextProps {
    icon: IconName;
    iconColor?: ColorName;
    color?: ColorName;
    children: string;
}

/** One item of a short explanatory list. */
export function IconText({ icon, iconColor = 'textMuted', color = 'textMuted', children }: IconTextProps): ReactElement {
    return (
        <View style={styles.row}>
            <Icon name={icon} size={20} color={iconColor} />
            <Text variant="bodySmall" color={color} style={styles.text}>
                {children}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md },
    text: { flex: 1 },
});
