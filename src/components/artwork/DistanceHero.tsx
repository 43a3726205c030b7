import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles, radius, spacing, useIsTextLarge } from '../../styles';
import { DistanceDiagram } from './DistanceDiagram';

interface DistanceHeroProps {
    distanceFt: number;
    /** Less padding and no minimum height, for the top of a list. */
    compact?: boolean;
    children: ReactNode;
}

/** A navy card with the distance diagram beside its content. Large text takes the diagram's room. */
export function DistanceHero({ distanceFt, compact, children }: DistanceHeroProps): ReactElement {
    const styles = useStyles();
    const isTextLarge = useIsTextLarge();

    return (
        <View style={styles.hero}>
            <View style={[styles.content, compact ? styles.compactContent : styles.regularContent]}>{children}</View>
            {!isTextLarge && (
                <View style={styles.diagram}>
                    <DistanceDiagram distanceFt={distanceFt} style={StyleSheet.absoluteFill} />
                </View>
            )}
        </View>
    );
}

const useStyles = createThemedStyles(({ colors, dark }) => ({
    hero: {
        flexDirection: 'row',
        overflow: 'hidden',
        backgroundColor: colors.headerPanel,
        borderWidth: dark ? 1 : 0,
        borderColor: colors.outline,
        borderRadius: radius.lg,
    },
    content: { flex: 1, alignItems: 'flex-start', justifyContent: 'center', paddingLeft: spacing.lg, paddingRight: spacing.sm },
    compactContent: { paddingVertical: spacing.md },
    regularContent: { minHeight: 176, gap: spacing.xs, paddingVertical: spacing.lg },
    diagram: { width: '32%' },
}));
