import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import { type ColorName, COMPACT_FONT_SCALE, type TextVariant, typography, useAppTheme } from '../../styles';

const LARGE_FONT_SIZE = 22;
const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    color?: ColorName;
    align?: TextStyle['textAlign'];
    /** Never for a name: names display as typed. */
    uppercase?: boolean;
}

export function Text({ variant = 'body', color = 'text', align, uppercase, style, ...props }: TextProps): ReactElement {
    const { colors } = useAppTheme();
    const font = typography[variant];

    return (
        <NativeText
            maxFontSizeMultiplier={font.fontSize >= LARGE_FONT_SIZE ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
            {...props}
            style={[font, { color: colors[color], textAlign: align, textTransform: uppercase ? 'uppercase' : undefined }, style]}
        />
    );
}
