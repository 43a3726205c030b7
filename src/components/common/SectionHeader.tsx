import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

export function SectionHeader({ title, action }: { title: string; action?: ButtonProps }): ReactElement {
    return (
        <View style={styles.row}>
            <Text role="heading" variant="overline" color="textMuted" uppercase style={styles.title}>
                {title}
            </Text>
            {action && <Button variant="text" {...action} style={styles.action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    title: { flex: 1 },
    action: { marginRight: -spacing.sm },
});
