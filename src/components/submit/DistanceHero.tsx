import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '../../styles';
import { DistanceDiagram } from '../artwork/DistanceDiagram';

/** A navy card with the distance diagram beside its content. */
export function DistanceHero({ distanceFt, children }: { distanceFt: number; children: ReactNode }): ReactElement {
    const styles = useStyles();

    return (
        <View style={styles.hero}>
            <View style={styles.content}>{children}</View>
            <View style={styles.artwork}>
                <DistanceDiagram distanceFt={distanceFt} style={styles.diagram} />
            </View>
        </View>
    );
}

const useStyles = createThemedStyles(({ colors, dark }) => ({
    hero: {
        minHeight: 176,
        flexDirection: 'row',
        overflow: 'hidden',
        borderRadius: radius.lg,
        backgroundColor: dark ? colors.headerPanel : colors.header,
    },
    content: { flex: 1, alignItems: 'flex-start', justifyContent: 'center', gap: spacing.xs, padding: spacing.lg },
    artwork: { width: '34%' },
    diagram: { position: 'absolute', inset: 0 },
}));
