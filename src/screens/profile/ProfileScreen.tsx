import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCardHeight } from '../../components/cards/cardLayout';
import { BackHeader, IconButton, OfflineBanner, Screen, Skeleton } from '../../components/common';
import { useReportSheet } from '../../components/safety/useReportSheet';
import { radius, spacing } from '../../styles';
import { type LoadedPlayer, PlayerLoader } from './PlayerLoader';
import { PrivateProfile } from './PrivateProfile';
import { ProfileHeroSkeleton } from './ProfileHero';
import { PROFILE_CARD_WIDTH } from './ProfileSections';
import { PublicProfile } from './PublicProfile';

function ProfileSkeleton(): ReactElement {
    return (
        <>
            <ProfileHeroSkeleton />
            <View style={styles.skeleton}>
                <Skeleton width={120} />
                <View style={styles.skeletonCards}>
                    {[0, 1, 2].map((index) => (
                        <Skeleton
                            key={index}
                            width={PROFILE_CARD_WIDTH}
                            height={getCardHeight(PROFILE_CARD_WIDTH)}
                            borderRadius={radius.md}
                        />
                    ))}
                </View>
                <Skeleton width={150} />
                <Skeleton height={200} borderRadius={radius.lg} />
            </View>
        </>
    );
}

function Profile({ player }: { player: LoadedPlayer }): ReactElement {
    const { id, ownPlayer, profile } = player;
    const { openReport, reportSheet } = useReportSheet();
    const [isNameHidden, setIsNameHidden] = useState(false);

    const action = ownPlayer ? (
        <IconButton variant="header" icon="pencil-outline" label="Edit player" onPress={() => router.push(`/players/${id}/edit`)} />
    ) : (
        <IconButton
            variant="header"
            icon="flag-outline"
            label="Report this profile"
            onPress={() => openReport({ targetType: 'player', targetId: id, noun: 'profile', player })}
        />
    );

    return (
        <Screen header={<BackHeader preserveCase title={isNameHidden ? player.displayName : undefined} actions={action} />}>
            <OfflineBanner message="This profile may be out of date." />
            <View style={styles.content}>
                {profile ? (
                    <PublicProfile player={player} profile={profile} onNameHiddenChange={setIsNameHidden} />
                ) : (
                    ownPlayer && <PrivateProfile player={player} ownPlayer={ownPlayer} />
                )}
            </View>
            {reportSheet}
        </Screen>
    );
}

export function ProfileScreen(): ReactElement {
    return <PlayerLoader skeleton={<ProfileSkeleton />}>{(player) => <Profile player={player} />}</PlayerLoader>;
}

const styles = StyleSheet.create({
    content: { flex: 1 },
    skeleton: { gap: spacing.lg, padding: spacing.lg },
    skeletonCards: { flexDirection: 'row', gap: spacing.sm },
});
