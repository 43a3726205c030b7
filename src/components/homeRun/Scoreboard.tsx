import type { ReactElement } from 'react';
import { View } from 'react-native';

import { STATE_NAMES } from '../../domain';
import type { HomeRunDetail } from '../../state/api';
import { createThemedStyles, spacing } from '../../styles';
import { formatRank } from '../../utils/format';
import { VerifiedBadge } from '../common';
import { CountUpDistance } from './CountUpDistance';
import { formatBoardName } from './homeRunText';
import { type Stat, StatRow } from './StatRow';

/** The distance of a home run and how it ranks. */
export function Scoreboard({ homeRun }: { homeRun: HomeRunDetail }): ReactElement {
    const styles = useStyles();
    const { distanceFt, division, gameType, rank, state, stateRank, topPercent, verified } = homeRun;
    const stats: Stat[] = [
        { value: formatRank(rank), label: `${division} nation` },
        { value: formatRank(stateRank), label: `${division} ${STATE_NAMES[state]}` },
    ];
    if (topPercent !== null) {
        stats.push({ value: `Top ${topPercent}%`, label: `of ${formatBoardName(division, gameType)}` });
    }

    return (
        <View style={styles.panel}>
            <View style={styles.distanceRow}>
                <CountUpDistance feet={distanceFt} />
                <View style={styles.badge}>{verified && <VerifiedBadge variant="pill" />}</View>
            </View>
            <StatRow stats={stats} />
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    panel: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm, backgroundColor: colors.header },
    distanceRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'flex-end',
        justifyContent: 'space-between',
        borderBottomWidth: 1,
        borderBottomColor: colors.headerControl,
    },
    badge: { marginBottom: spacing.lg },
}));
