import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_FONT_SCALE, radius, spacing, type Tone, useAppTheme } from '../../styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface LabelProps {
    label: string;
    icon?: IconName;
}

function Pill({ label, icon, background, foreground }: LabelProps & { background: string; foreground: string }): ReactElement {
    return (
        <View style={[styles.pill, { backgroundColor: background }]}>
            {icon && <Icon name={icon} size={14} tint={foreground} />}
            <Text variant="captionStrong" maxFontSizeMultiplier={CONTROL_FONT_SCALE} style={[styles.label, { color: foreground }]}>
                {label}
            </Text>
        </View>
    );
}

export function StatusPill({ tone = 'neutral', ...props }: LabelProps & { tone?: Tone }): ReactElement {
    return <Pill {...props} {...useAppTheme().tones[tone]} />;
}

/** A static fact on a navy surface, such as a division or a state. */
export function Chip(props: LabelProps): ReactElement {
    const { colors } = useAppTheme();
    return <Pill {...props} background={colors.headerControl} foreground={colors.onHeader} />;
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        maxWidth: '100%',
        paddingHorizontal: 10,
        paddingVertical: spacing.xs,
        borderRadius: radius.lg,
    },
    label: { flexShrink: 1 },
});
