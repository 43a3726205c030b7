import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackHeader, OfflineBanner, QueryPlaceholder, Screen, Skeleton } from '../../components/common';
import { RowsSkeleton } from '../../components/homeRun/RowsSkeleton';
import { isUnavailableError, UnavailableState } from '../../components/homeRun/UnavailableState';
import { BlockedState } from '../../components/safety/BlockedState';
import { useBlockedPlayerIds } from '../../hooks/useBlockedPlayerIds';
import { useMapHeight } from '../../hooks/useMapHeight';
import { useGetHomeRunQuery } from '../../state/api';
import { createThemedStyles, spacing } from '../../styles';
import { FLOATING_HEADER_HEIGHT } from './FloatingHeader';
import { HomeRunContent } from './HomeRunContent';
import { ShareBar } from './ShareBar';

function HomeRunSkeleton(): ReactElement {
    const styles = useStyles();
    return (
        <>
            <Skeleton height={useMapHeight() - FLOATING_HEADER_HEIGHT} borderRadius={0} />
            <View style={styles.scoreboardSkeleton}>
                <Skeleton onHeader width={150} height={64} />
                <Skeleton onHeader height={48} />
            </View>
            <View style={styles.detailsSkeleton}>
                <RowsSkeleton rowCount={2} />
            </View>
        </>
    );
}

export function HomeRunScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    // Ranks, the badge and visibility change with other people's actions, so every visit asks again.
    const query = useGetHomeRunQuery({ id }, { refetchOnMountOrArgChange: true });
    const blockedPlayerIds = useBlockedPlayerIds();
    const homeRun = query.currentData;
    const header = <BackHeader title="Home run" />;

    if (isUnavailableError(query.error)) {
        return (
            <Screen header={header}>
                <UnavailableState noun="home run" />
            </Screen>
        );
    }
    if (!homeRun) {
        return (
            <Screen header={header}>
                <QueryPlaceholder query={query} skeleton={<HomeRunSkeleton />} />
            </Screen>
        );
    }
    if (blockedPlayerIds.has(homeRun.playerId)) {
        return (
            <Screen header={header}>
                <BlockedState playerId={homeRun.playerId} />
            </Screen>
        );
    }
    return (
        <Screen header={<View style={[styles.statusBar, { height: insets.top }]} />} footer={<ShareBar homeRunId={id} />}>
            <OfflineBanner message="Ranks may have changed." />
            <HomeRunContent homeRun={homeRun} />
        </Screen>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    statusBar: { backgroundColor: colors.header },
    scoreboardSkeleton: { gap: spacing.lg, padding: spacing.lg, backgroundColor: colors.header },
    detailsSkeleton: { padding: spacing.lg },
}));
