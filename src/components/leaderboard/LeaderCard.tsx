import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { STATE_NAMES, type StateCode } from '../../domain';
import type { LeaderboardEntry } from '../../state/api';
import { spacing } from '../../styles';
import { formatDate } from '../../utils/format';
import { DistanceHero } from '../artwork/DistanceHero';
import { Distance, Icon, Text, Touchable, VerifiedBadge } from '../common';
import { describeHomeRun } from '../homeRun/homeRunText';

const NO_BREAK_SPACE = '\u00A0';

interface LeaderCardProps {
    entry: LeaderboardEntry;
    /** The state filter, if any. */
    state?: StateCode;
}

export function LeaderCard({ entry, state }: LeaderCardProps): ReactElement {
    const { id, ballpark, date, displayName, distanceFt, rank, verified } = entry;

    return (
        <Touchable
            testID="home-run-row"
            label={describeHomeRun(entry, rank)}
            onPress={() => router.navigate(`/home-runs/${id}`)}
            style={styles.card}
        >
            <DistanceHero compact distanceFt={distanceFt}>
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
            </DistanceHero>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: { marginBottom: spacing.md },
    line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    shrink: { flexShrink: 1 },
});
