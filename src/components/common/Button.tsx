import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import {
    type ColorName,
    CONTROL_FONT_SCALE,
    createThemedStyles,
    MIN_TOUCH_TARGET,
    radius,
    spacing,
    useAppTheme,
    useIsTextLarge,
} from '../../styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
    primary: 'onAccent',
    secondary: 'text',
    danger: 'danger',
    dangerFilled: 'onDanger',
    text: 'text',
    header: 'onHeader',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
    label: string;
    onPress: () => void;
    /** A screen has one `primary` button. `header` is for navy surfaces. */
    variant?: keyof typeof CONTENT_COLORS;
    icon?: IconName;
    /** Shows a spinner and ignores presses. */
    busy?: boolean;
    disabled?: boolean;
    /** Replaces `label` for screen readers when the label alone is ambiguous, as in a list. */
    accessibilityLabel?: string;
    style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
    const { label, onPress, variant = 'primary', icon, busy = false, disabled = false, accessibilityLabel, style } = props;
    const { colors } = useAppTheme();
    const styles = useStyles();
    const isTextLarge = useIsTextLarge();
    const color = disabled ? 'textMuted' : CONTENT_COLORS[variant];

    return (
        <Touchable
            label={accessibilityLabel ?? label}
            aria-busy={busy}
            disabled={disabled || busy}
            onPress={() => onPress()}
            style={[styles.button, styles[variant], disabled && variant !== 'text' && styles.disabled, style]}
        >
            {busy && <ActivityIndicator color={colors[color]} aria-hidden />}
            {!busy && !isTextLarge && icon && <Icon name={icon} size={20} color={color} />}
            <Text
                variant={variant === 'text' ? 'label' : 'bodyStrong'}
                color={color}
                align="center"
                maxFontSizeMultiplier={CONTROL_FONT_SCALE}
                style={styles.label}
            >
                {label}
            </Text>
        </Touchable>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    button: {
        minHeight: 52,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderRadius: radius.lg,
    },
    primary: { backgroundColor: colors.accent },
    secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
    danger: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
    dangerFilled: { backgroundColor: colors.danger },
    text: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, paddingHorizontal: spacing.sm },
    header: { backgroundColor: colors.headerControl },
    disabled: { backgroundColor: colors.skeleton },
    label: { flexShrink: 1 },
}));
