import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsTextLarge } from '../../styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
    title: string;
    subtitle?: string;
    icon?: IconName;
    leading?: ReactNode;
    /** Defaults to a chevron when the row has `onPress`. */
    trailing?: ReactNode;
    destructive?: boolean;
    /** Defaults to the title and the subtitle. */
    label?: string;
    onPress?: () => void;
}

export function ListRow({ title, subtitle, icon, leading, trailing, destructive, label, onPress }: ListRowProps): ReactElement {
    const isTextLarge = useIsTextLarge();
    const content = (
        <>
            {!isTextLarge && (icon ? <Icon name={icon} color={destructive ? 'danger' : 'textMuted'} /> : leading)}
            <View style={styles.text}>
                <Text variant="bodyStrong" color={destructive ? 'danger' : 'text'}>
                    {title}
                </Text>
                {!!subtitle && (
                    <Text variant="caption" color="textMuted">
                        {subtitle}
                    </Text>
                )}
            </View>
            {trailing === undefined && onPress ? <Icon name="chevron-right" color="textMuted" /> : trailing}
        </>
    );

    if (!onPress) {
        return <View style={styles.row}>{content}</View>;
    }
    return (
        <Touchable label={label ?? (subtitle ? `${title}, ${subtitle}` : title)} onPress={() => onPress()} style={styles.row}>
            {content}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
    },
    text: { flex: 1, gap: 2 },
});
