import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar, Chip, Skeleton, Text } from '../../components/common';
import { type Stat, StatRow } from '../../components/homeRun/StatRow';
import { STATE_NAMES } from '../../domain';
import type { PlayerProfile } from '../../state/api';
import { createThemedStyles, radius, spacing } from '../../styles';
import { formatNumber, formatRank } from '../../utils/format';
import type { LoadedPlayer } from './PlayerLoader';

const AVATAR_SIZE = 68;
const NO_VALUE = '–';

function getStats(profile: PlayerProfile | undefined): Stat[] {
    const nationalRank = profile?.nationalRank;
    return [
        { value: profile ? String(profile.longestFt) : NO_VALUE, unit: profile && 'FT', label: 'Longest', isHighlighted: true },
        nationalRank
            ? { value: formatRank(nationalRank.rank), label: `${nationalRank.division} nation` }
            : { value: NO_VALUE, label: 'National rank' },
        { value: formatNumber(profile?.homeRunCount ?? 0), label: profile?.homeRunCount === 1 ? 'Home run' : 'Home runs' },
    ];
}

export function ProfileHero({ player }: { player: LoadedPlayer }): ReactElement {
    const styles = useStyles();

    return (
        <View style={styles.hero}>
            <View style={styles.identity}>
                <Avatar ring name={player.displayName} size={AVATAR_SIZE} />
                <View style={styles.name}>
                    <Text role="heading" variant="display" color="onHeader">
                        {player.displayName}
                    </Text>
                    <View style={styles.chips}>
                        <Chip label={player.division} />
                        <Chip label={STATE_NAMES[player.state]} />
                        {!player.profile && <Chip icon="lock" label="Private" />}
                    </View>
                </View>
            </View>
            <View style={styles.stats}>
                <StatRow stats={getStats(player.profile)} />
            </View>
        </View>
    );
}

export function ProfileHeroSkeleton(): ReactElement {
    const styles = useStyles();

    return (
        <View style={styles.hero}>
            <View style={styles.identity}>
                <Skeleton onHeader width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={radius.pill} />
                <View style={styles.name}>
                    <Skeleton onHeader width={140} height={30} />
                    <Skeleton onHeader width={100} height={22} />
                </View>
            </View>
            <Skeleton onHeader height={74} borderRadius={radius.lg} />
        </View>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    hero: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm, backgroundColor: colors.header },
    identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    name: { flex: 1, gap: spacing.xs },
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
    stats: {
        paddingVertical: spacing.md,
        paddingHorizontal: spacing.xs,
        borderRadius: radius.lg,
        backgroundColor: colors.headerPanel,
    },
}));
