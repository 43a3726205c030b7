import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { STATE_NAMES } from '../../domain';
import type { OwnPlayer } from '../../state/api';
import { CONTROL_FONT_SCALE, createThemedStyles, radius, spacing, useIsTextLarge } from '../../styles';
import { formatNumber } from '../../utils/format';
import { Avatar, Banner, Card, Divider, Icon, IconButton, ListRow, Skeleton, StatusPill, Text, Touchable } from '../common';
import { StatRow } from '../homeRun/StatRow';

function Scoreboard({ player, longestFt }: { player: OwnPlayer; longestFt: number }): ReactElement {
    const styles = useStyles();
    const counts = [
        { label: player.homeRunCount === 1 ? 'Home run' : 'Home runs', value: formatNumber(player.homeRunCount) },
        { label: player.cardCount === 1 ? 'Card' : 'Cards', value: formatNumber(player.cardCount) },
    ];
    const summary = counts.map(({ label, value }) => `${value} ${label.toLowerCase()}`).join(', ');

    return (
        <Touchable
            label={`${player.firstName}'s profile: longest ${longestFt} feet, ${summary}`}
            onPress={() => router.navigate(`/players/${player.id}`)}
            style={styles.scoreboard}
        >
            <View aria-hidden style={styles.stats}>
                <StatRow stats={[{ value: String(longestFt), unit: 'FT', label: 'Longest', isHighlighted: true }, ...counts]} />
            </View>
            <Icon name="chevron-right" color="onHeaderMuted" />
        </Touchable>
    );
}

export function PlayerCard({ player }: { player: OwnPlayer }): ReactElement {
    const styles = useStyles();
    const { id, firstName, longestFt, pendingCount } = player;
    const pendingText = pendingCount > 0 ? `${pendingCount} in review` : undefined;
    const hasRoomForPill = !useIsTextLarge();
    const hasProfile = player.homeRunCount > 0 && longestFt !== null && !player.isHidden;

    return (
        <Card flush style={styles.card}>
            <View style={styles.identity}>
                <Avatar name={player.displayName} size={52} />
                <View style={styles.name}>
                    <Text
                        role="heading"
                        variant="title"
                        maxFontSizeMultiplier={CONTROL_FONT_SCALE}
                    >{`${firstName} ${player.lastName}`}</Text>
                    <Text variant="bodySmall" color="textMuted">{`${player.division} · ${STATE_NAMES[player.homeState]}`}</Text>
                </View>
                <IconButton
                    icon="pencil-outline"
                    label={`Edit ${firstName}`}
                    onPress={() => router.navigate(`/players/${id}/edit`)}
                />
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
                onPress={() => router.navigate({ pathname: '/submissions', params: { playerId: id } })}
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
        paddingVertical: spacing.md,
        paddingHorizontal: spacing.xs,
        backgroundColor: colors.header,
        borderRadius: radius.md,
    },
    stats: { flex: 1 },
    skeleton: { gap: spacing.md },
    skeletonIdentity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
