import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { STATE_NAMES, type StateCode } from '../../domain';
import type { LeaderboardEntry } from '../../state/api';
import { createThemedStyles, radius, spacing } from '../../styles';
import { formatDate } from '../../utils/format';
import { DistanceDiagram } from '../artwork/DistanceDiagram';
import { Distance, Icon, Text, Touchable, VerifiedBadge } from '../common';
import { describeHomeRun } from '../homeRun/homeRunText';

const NO_BREAK_SPACE = '\u00A0';

interface LeaderCardProps {
    entry: LeaderboardEntry;
    /** The state filter, if any. */
    state?: StateCode;
}

export function LeaderCard({ entry, state }: LeaderCardProps): ReactElement {
    const styles = useStyles();
    const { id, ballpark, date, displayName, distanceFt, rank, verified } = entry;

    return (
        <Touchable
            testID="home-run-row"
            label={describeHomeRun(entry, rank)}
            onPress={() => router.push(`/home-runs/${id}`)}
            style={styles.card}
        >
            <View style={styles.text}>
                <View style={styles.line}>
                    <Icon name="crown" size={16} color="accent" />
                    <Text variant="overline" color="accent" uppercase style={styles.shrink}>
                        {`#1 in ${state ? STATE_NAMES[state] : 'the nation'}`}
                    </Text>
                </View>
                <Distance feet={distanceFt} size="lg" color="onHeader" />
                <View style={styles.line}>
                    <Text variant="bodyStrong" color="onHeader" numberOfLines={2} style={styles.shrink}>
                        {displayName}
                    </Text>
                    {verified && <VerifiedBadge onHeader />}
                </View>
                <Text
                    variant="caption"
                    color="onHeaderMuted"
                    numberOfLines={3}
                >{`${ballpark.name} · ${ballpark.state} · ${formatDate(date).replaceAll(' ', NO_BREAK_SPACE)}`}</Text>
            </View>
            <View style={styles.diagram}>
                <DistanceDiagram distanceFt={distanceFt} style={StyleSheet.absoluteFill} />
            </View>
        </Touchable>
    );
}

const useStyles = createThemedStyles(({ colors, dark }) => ({
    card: {
        flexDirection: 'row',
        marginBottom: spacing.md,
        overflow: 'hidden',
        backgroundColor: colors.headerPanel,
        borderWidth: 1,
        borderColor: dark ? colors.outline : colors.headerPanel,
        borderRadius: radius.lg,
    },
    text: { flex: 1, paddingVertical: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.sm },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    shrink: { flexShrink: 1 },
    diagram: { width: '31%' },
}));
