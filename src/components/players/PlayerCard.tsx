import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { STATE_NAMES } from '../../domain';
import type { OwnPlayer } from '../../state/api';
import { COMPACT_FONT_SCALE, createThemedStyles, radius, spacing } from '../../styles';
import { formatNumber } from '../../utils/format';
import {
    Avatar,
    Banner,
    Card,
    Distance,
    Divider,
    Icon,
    IconButton,
    ListRow,
    Skeleton,
    StatusPill,
    Text,
    Touchable,
} from '../common';

function Statistic({ label, children }: { label: string; children: ReactNode }): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.statistic}>
            {children}
            <Text variant="caption" color="onHeaderMuted" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {label}
            </Text>
        </View>
    );
}

function Scoreboard({ player, longestFt }: { player: OwnPlayer; longestFt: number }): ReactElement {
    const styles = useStyles();
    const counts = [
        { label: player.homeRunCount === 1 ? 'Home run' : 'Home runs', count: player.homeRunCount },
        { label: player.cardCount === 1 ? 'Card' : 'Cards', count: player.cardCount },
    ];
    const summary = counts.map(({ label, count }) => `${count} ${label.toLowerCase()}`).join(', ');

    return (
        <Touchable
            label={`${player.firstName}'s profile: longest ${longestFt} feet, ${summary}`}
            onPress={() => router.push(`/players/${player.id}`)}
            style={styles.scoreboard}
        >
            <Statistic label="Longest">
                <Distance feet={longestFt} color="accent" size="sm" />
            </Statistic>
            {counts.map(({ label, count }) => (
                <Statistic key={label} label={label}>
                    <Text variant="stat" color="onHeader" style={styles.count}>
                        {formatNumber(count)}
                    </Text>
                </Statistic>
            ))}
            <Icon name="chevron-right" color="onHeaderMuted" />
        </Touchable>
    );
}

export function PlayerCard({ player }: { player: OwnPlayer }): ReactElement {
    const styles = useStyles();
    const { id, firstName, longestFt, pendingCount } = player;
    const pendingText = pendingCount > 0 ? `${pendingCount} in review` : undefined;
    const hasRoomForPill = useWindowDimensions().fontScale <= COMPACT_FONT_SCALE;
    const hasProfile = player.homeRunCount > 0 && longestFt !== null && !player.isHidden;

    return (
        <Card flush style={styles.card}>
            <View style={styles.identity}>
                <Avatar name={player.displayName} size={52} />
                <View style={styles.name}>
                    <Text role="heading" variant="title">{`${firstName} ${player.lastName}`}</Text>
                    <Text variant="bodySmall" color="textMuted">{`${player.division} · ${STATE_NAMES[player.homeState]}`}</Text>
                </View>
                <IconButton icon="pencil-outline" label={`Edit ${firstName}`} onPress={() => router.push(`/players/${id}/edit`)} />
            </View>
            {player.isHidden && (
                <Banner
                    tone="danger"
                    icon="eye-off-outline"
                    title="Hidden."
                    message="This profile was reported, so others can't see it."
                    style={styles.notice}
                />
            )}
            {player.isNameChangePending && (
                <Banner
                    tone="warning"
                    icon="clock-outline"
                    title="New name in review."
                    message={`Others still see “${player.publicName}”`}
                    style={styles.notice}
                />
            )}
            {hasProfile && <Scoreboard player={player} longestFt={longestFt} />}
            {!hasProfile && <Divider />}
            {player.homeRunCount === 0 && pendingCount === 0 && !player.isHidden && (
                <>
                    <ListRow
                        icon="ruler"
                        title="Measure a home run"
                        subtitle="The first approved one earns a profile and a card."
                        label={`Measure a home run for ${firstName}`}
                        onPress={() => router.navigate('/submit')}
                    />
                    <Divider />
                </>
            )}
            <ListRow
                icon="clipboard-text-outline"
                title="Submissions"
                label={`${firstName}'s submissions${pendingText ? `, ${pendingText}` : ''}`}
                subtitle={hasRoomForPill ? undefined : pendingText}
                trailing={pendingText && hasRoomForPill ? <StatusPill tone="warning" label={pendingText} /> : undefined}
                onPress={() => router.push({ pathname: '/submissions', params: { playerId: id } })}
            />
        </Card>
    );
}

export function PlayerCardSkeleton(): ReactElement {
    const styles = useStyles();

    return (
        <Card style={[styles.card, styles.skeleton]}>
            <View style={styles.skeletonIdentity}>
                <Skeleton width={52} height={52} borderRadius={radius.pill} />
                <View style={[styles.name, styles.skeleton]}>
                    <Skeleton width="60%" />
                    <Skeleton width="35%" height={12} />
                </View>
            </View>
            <Skeleton height={76} borderRadius={radius.md} />
            <Skeleton width="45%" height={20} />
        </Card>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    card: { marginBottom: spacing.md },
    identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg, paddingRight: spacing.sm },
    name: { flex: 1 },
    notice: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
    scoreboard: {
        flexDirection: 'row',
        alignItems: 'center',
        marginHorizontal: spacing.lg,
        padding: spacing.md,
        paddingRight: spacing.xs,
        backgroundColor: colors.header,
        borderRadius: radius.md,
    },
    statistic: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
    count: { lineHeight: 35 },
    skeleton: { gap: spacing.md },
    skeletonIdentity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
