import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../styles';
import { Touchable } from './Touchable';

type CardProps = {
    /** Removes the padding, for rows or media that reach the edges. */
    flush?: boolean;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
} & ({ onPress: () => void; label: string } | { onPress?: undefined; label?: undefined });

export function Card({ flush = false, onPress, label, style, children }: CardProps): ReactElement {
    const styles = useStyles();
    const cardStyle = [styles.card, !flush && styles.padded, style];

    if (!onPress) {
        return <View style={cardStyle}>{children}</View>;
    }
    return (
        <Touchable label={label} onPress={() => onPress()} style={cardStyle}>
            {children}
        </Touchable>
    );
}

export function Divider(): ReactElement {
    return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
    card: {
        overflow: 'hidden',
        backgroundColor: colors.surface,
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: radius.lg,
    },
    padded: { padding: spacing.lg },
    divider: { height: 1, backgroundColor: colors.outline },
}));
