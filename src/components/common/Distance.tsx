import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, COMPACT_FONT_SCALE, fontFamilies } from '../../styles';
import { Text } from './Text';

const FONT_SIZES = { sm: 30, md: 40, lg: 60, xl: 80 };
const MIN_UNIT_FONT_SIZE = 14;
const UNIT_COLORS: Partial<Record<ColorName, ColorName>> = { text: 'textMuted', onHeader: 'onHeaderMuted' };

interface DistanceProps {
    feet: number;
    size?: keyof typeof FONT_SIZES;
    color?: ColorName;
    testID?: string;
}

export function Distance({ feet, size = 'md', color = 'text', testID }: DistanceProps): ReactElement {
    const fontSize = FONT_SIZES[size];
    const unitFontSize = Math.max(MIN_UNIT_FONT_SIZE, fontSize * 0.36);

    return (
        <View accessible role="img" aria-label={`${feet} feet`} testID={testID} style={styles.row}>
            <Text variant="stat" color={color} style={[styles.number, { fontSize, lineHeight: fontSize * 1.15 }]}>
                {feet}
            </Text>
            <Text
                color={UNIT_COLORS[color] ?? color}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={[styles.unit, { fontSize: unitFontSize, lineHeight: unitFontSize * 1.2 }]}
            >
                FT
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'baseline' },
    // Android clips the overhang of the last italic glyph without this padding.
    number: { paddingRight: 3, fontVariant: ['tabular-nums'] },
    unit: { fontFamily: fontFamilies.condensed },
});
