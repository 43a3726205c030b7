import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { CONTROL_FONT_SCALE, MIN_TOUCH_TARGET, radius, spacing, type Tone, useAppTheme } from '../../styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONE_ICONS: Record<Tone, IconName> = {
    neutral: 'information-outline',
    success: 'check-circle-outline',
    warning: 'alert-outline',
    danger: 'alert-circle-outline',
};

interface BannerProps {
    tone?: Tone;
    icon?: IconName;
    /** Bold lead-in, on the same line as `message`. */
    title?: string;
    message?: string;
    action?: { label: string; onPress: () => void };
    /** Square corners, for a strip below the header. */
    fullWidth?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function Banner({ tone = 'neutral', icon, title, message, action, fullWidth, style }: BannerProps): ReactElement {
    const { background, foreground } = useAppTheme().tones[tone];
    const textProps = { style: { color: foreground }, ...(fullWidth && { maxFontSizeMultiplier: CONTROL_FONT_SCALE }) };

    return (
        <View aria-live="polite" style={[styles.banner, fullWidth && styles.fullWidth, { backgroundColor: background }, style]}>
            <Icon name={icon ?? TONE_ICONS[tone]} size={20} tint={foreground} />
            <View style={styles.content}>
                <Text variant="bodySmall" {...textProps}>
                    {!!title && <Text variant="label" {...textProps}>{`${title} `}</Text>}
                    {message}
                </Text>
                {action && (
                    <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
                        <Text variant="label" {...textProps} style={[styles.actionLabel, textProps.style]}>
                            {action.label}
                        </Text>
                    </Touchable>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    banner: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radius.md },
    fullWidth: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, borderRadius: 0 },
    content: { flex: 1, alignItems: 'flex-start' },
    action: {
        minHeight: MIN_TOUCH_TARGET,
        minWidth: MIN_TOUCH_TARGET,
        justifyContent: 'center',
        paddingVertical: spacing.sm,
        marginBottom: -spacing.sm,
    },
    actionLabel: { textDecorationLine: 'underline' },
});
