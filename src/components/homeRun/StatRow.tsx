import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, spacing } from '../../styles';
import { Text } from '../common';

export interface Stat {
    value: string;
    unit?: string;
    label: string;
    isHighlighted?: boolean;
}

/** Equal columns of a figure over its label, for a navy surface. */
export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
    return (
        <View style={styles.row}>
            {stats.map(({ value, unit, label, isHighlighted }) => (
                <View
                    key={label}
                    accessible
                    role="group"
                    aria-label={`${value}${unit ? ` ${unit}` : ''}, ${label}`}
                    style={styles.stat}
                >
                    <Text
                        variant="stat"
                        color={isHighlighted ? 'accent' : 'onHeader'}
                        align="center"
                        numberOfLines={1}
                        adjustsFontSizeToFit
                        style={styles.value}
                    >
                        {value}
                        {!!unit && (
                            <Text
                                variant="overline"
                                color={isHighlighted ? 'accent' : 'onHeader'}
                                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                            >{`\u2009${unit}`}</Text>
                        )}
                    </Text>
                    <Text variant="caption" color="onHeaderMuted" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                        {label}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.xs },
    stat: { flex: 1 },
    value: { alignSelf: 'stretch' },
});
