import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone, useAppTheme, useIsTextLarge } from '../../styles';
import { Card, Icon, type IconName, Text } from '../common';

interface InfoCardProps {
    icon: IconName;
    tone?: Tone;
    title: string;
    message: string;
    children?: ReactNode;
}

/** A card that states one thing, with its controls below. */
export function InfoCard({ icon, tone = 'neutral', title, message, children }: InfoCardProps): ReactElement {
    const { background, foreground } = useAppTheme().tones[tone];
    const isTextLarge = useIsTextLarge();

    return (
        <Card style={styles.card}>
            <View style={[styles.row, isTextLarge && styles.stacked]}>
                <View style={[styles.disc, { backgroundColor: background }]}>
                    <Icon name={icon} tint={foreground} />
                </View>
                <View aria-live="polite" style={styles.text}>
                    <Text variant="bodyStrong">{title}</Text>
                    <Text variant="bodySmall" color="textMuted">
                        {message}
                    </Text>
                </View>
            </View>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md },
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
    stacked: { flexDirection: 'column' },
    disc: { padding: 10, borderRadius: radius.pill },
    text: { flexShrink: 1, gap: 2 },
});
