import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-svg';

import { fontFamilies } from '../../styles';

interface CardTextProps extends Pick<TextProps, 'x' | 'y' | 'fontSize' | 'fill' | 'textAnchor'> {
    children: string | number;
    variant?: 'display' | 'caption';
}

/** Text on a card face, centered on `x` by default. It scales with the card and not with the system text size. */
export function CardText({ variant = 'display', x = 100, textAnchor = 'middle', ...textProps }: CardTextProps): ReactElement {
    const isDisplay = variant === 'display';
    return (
        <Text
            {...textProps}
            x={x}
            textAnchor={textAnchor}
            fontFamily={isDisplay ? fontFamilies.condensedItalic : fontFamilies.condensed}
            letterSpacing={isDisplay ? 0 : 0.6}
        />
    );
}
