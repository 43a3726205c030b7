import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyArtwork } from '../../components/artwork/EmptyArtwork';
import { BallparkAttribution } from '../../components/ballparks/BallparkAttribution';
import { formatLocality } from '../../components/ballparks/BallparkList';
import {
    BackHeader,
    EmptyState,
    OfflineBanner,
    QueryPlaceholder,
    Screen,
    SectionHeader,
    Skeleton,
    Text,
} from '../../components/common';
import { HomeRunRow } from '../../components/homeRun/HomeRunRow';
import { RowsSkeleton } from '../../components/homeRun/RowsSkeleton';
import { isUnavailableError, UnavailableState } from '../../components/homeRun/UnavailableState';
import { LandingMap } from '../../components/map/LandingMap';
import { useBlockedPlayerIds } from '../../hooks/useBlockedPlayerIds';
import { useMapHeight } from '../../hooks/useMapHeight';
import { type BallparkDetail, useGetBallparkQuery } from '../../state/api';
import { spacing } from '../../styles';

function BallparkContent({ ballpark }: { ballpark: BallparkDetail }): ReactElement {
    const mapHeight = useMapHeight();
    const insets = useSafeAreaInsets();
    const blockedPlayerIds = useBlockedPlayerIds();
    const longest = ballpark.longest
        .map((homeRun, index) => ({ homeRun, rank: index + 1 }))
        .filter(({ homeRun }) => !blockedPlayerIds.has(homeRun.playerId));
    const landings = useMemo(
        () =>
            ballpark.landings
                .filter(({ playerId }) => !blockedPlayerIds.has(playerId))
                .map(({ id, plateLat, plateLng, landLat, landLng }) => ({
                    id,
                    plate: { lat: plateLat, lng: plateLng },
                    landing: { lat: landLat, lng: landLng },
                })),
        [ballpark.landings, blockedPlayerIds]
    );

    return (
        <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
            <LandingMap center={ballpark} homeRuns={landings} style={{ height: mapHeight }} />
            <View style={styles.details}>
                {longest.length === 0 ? (
                    <EmptyState
                        artwork={<EmptyArtwork name="field" size={96} />}
                        title="No home runs here yet"
                        message="The first one sets the ballpark record."
                        action={{ label: 'Submit a home run', icon: 'plus', onPress: () => router.dismissTo('/submit') }}
                    />
                ) : (
                    <>
                        <SectionHeader title="Longest at this ballpark" />
                        <View>
                            {longest.map(({ homeRun, rank }, index) => (
                                <HomeRunRow
                                    key={homeRun.id}
                                    list="ballpark"
                                    homeRun={homeRun}
                                    rank={rank}
                                    isFirst={index === 0}
                                    isLast={index === longest.length - 1}
                                />
                            ))}
                        </View>
                    </>
                )}
                <BallparkAttribution />
            </View>
        </ScrollView>
    );
}

function BallparkSkeleton(): ReactElement {
    return (
        <>
            <Skeleton height={useMapHeight()} borderRadius={0} />
            <View style={styles.details}>
                <Skeleton width={180} />
                <RowsSkeleton rowCount={6} />
            </View>
        </>
    );
}

export function BallparkScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const query = useGetBallparkQuery({ id });
    const ballpark = query.currentData;
    const isUnavailable = isUnavailableError(query.error);

    if (isUnavailable || !ballpark) {
        return (
            <Screen header={<BackHeader title="Ballpark" />}>
                {isUnavailable ? (
                    <UnavailableState noun="ballpark" />
                ) : (
                    <QueryPlaceholder query={query} skeleton={<BallparkSkeleton />} />
                )}
            </Screen>
        );
    }

    const header = (
        <BackHeader preserveCase title={ballpark.name}>
            <Text variant="bodySmall" color="onHeaderMuted" style={styles.locality}>
                {formatLocality(ballpark)}
            </Text>
        </BackHeader>
    );
    return (
        <Screen header={header}>
            <OfflineBanner message="The map may not load." />
            <BallparkContent ballpark={ballpark} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    // Aligns with the title, past the back button.
    locality: { marginTop: -spacing.sm, marginLeft: spacing.xxl },
    details: { gap: spacing.md, padding: spacing.lg },
});
