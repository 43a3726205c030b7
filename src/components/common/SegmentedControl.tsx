import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { COMPACT_FONT_SCALE, createThemedStyles, MIN_TOUCH_TARGET, radius, spacing } from '../../styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
    /** Accessible name of the group. */
    label: string;
    options: readonly { value: Value; label: string; icon?: IconName }[];
    value: Value | undefined;
    onChange: (value: Value) => void;
    /** `header` draws separate chips for a navy surface. */
    variant?: 'surface' | 'header';
    style?: StyleProp<ViewStyle>;
}

const CONTENT_COLORS = {
    surface: { selected: 'onSelected', unselected: 'textMuted' },
    header: { selected: 'onAccent', unselected: 'onHeader' },
} as const;

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>): ReactElement {
    const { label, options, value, onChange, variant = 'surface', style } = props;
    const styles = useStyles();
    const isHeader = variant === 'header';

    return (
        <View
            role="radiogroup"
            aria-label={label}
            style={[styles.group, isHeader ? styles.headerGroup : styles.surfaceGroup, style]}
        >
            {options.map((option) => {
                const isSelected = option.value === value;
                const color = CONTENT_COLORS[variant][isSelected ? 'selected' : 'unselected'];
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        label={option.label}
                        aria-checked={isSelected}
                        onPress={() => onChange(option.value)}
                        style={isHeader ? styles.headerTarget : styles.surfaceTarget}
                    >
                        <View style={[styles.segment, styles[variant], isSelected && styles[`${variant}Selected`]]}>
                            {option.icon && <Icon name={option.icon} size={16} color={color} />}
                            <Text
                                variant={isHeader ? 'overline' : 'label'}
                                color={color}
                                uppercase={isHeader}
                                numberOfLines={1}
                                adjustsFontSizeToFit
                                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                                style={isHeader && styles.headerLabel}
                            >
                                {option.label}
                            </Text>
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    group: { flexDirection: 'row' },
    surfaceGroup: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline, borderRadius: radius.md },
    // The gaps between chips belong to the touch targets, so seven of them fit a 320 pt screen.
    headerGroup: { marginHorizontal: -3 },
    surfaceTarget: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_TARGET, padding: 3 },
    headerTarget: { flex: 1, minHeight: MIN_TOUCH_TARGET, paddingHorizontal: 3, paddingVertical: 2 },
    segment: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
    surface: { borderRadius: radius.md - 3, paddingHorizontal: spacing.xs },
    surfaceSelected: { backgroundColor: colors.selected },
    header: { borderRadius: radius.md, backgroundColor: colors.headerControl },
    headerSelected: { backgroundColor: colors.accent },
    headerLabel: { fontSize: 18, lineHeight: 22, letterSpacing: 0 },
}));
