import type { ListRenderItemInfo } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyArtwork } from '../../components/artwork/EmptyArtwork';
import {
    Banner,
    EmptyState,
    IconButton,
    OfflineBanner,
    PagedList,
    Screen,
    SegmentedControl,
    Skeleton,
    TabHeader,
} from '../../components/common';
import { HomeRunRow } from '../../components/homeRun/HomeRunRow';
import { formatBoardName } from '../../components/homeRun/homeRunText';
import { RowsSkeleton } from '../../components/homeRun/RowsSkeleton';
import { FilterBar, useIsFilterBarStacked } from '../../components/leaderboard/FilterBar';
import { LeaderCard } from '../../components/leaderboard/LeaderCard';
import { DIVISIONS, STATE_NAMES } from '../../domain';
import type { LeaderboardEntry } from '../../state/api';
import type { LeaderboardFilters } from '../../state/leaderboard/leaderboardApi';
import { radius, spacing } from '../../styles';
import { formatTime } from '../../utils/format';
import { useLeaderboard } from './useLeaderboard';

const DIVISION_OPTIONS = DIVISIONS.map((value) => ({ value, label: value }));

function EmptyLeaderboard({ filters }: { filters: LeaderboardFilters }): ReactElement {
    const { division, game, state } = filters;
    return (
        <EmptyState
            artwork={<EmptyArtwork name="trophy" />}
            title="No home runs yet in this division."
            message={`The top spot in ${formatBoardName(division, game)}${state ? ` in ${STATE_NAMES[state]}` : ''} is wide open.`}
            action={{ label: 'Submit a home run', icon: 'plus', onPress: () => router.navigate('/submit') }}
        />
    );
}

export function LeaderboardScreen(): ReactElement {
    const { filters, changeFilters, query, entries, fetchedAt, isOffline, isSlow, hasRefreshFailed, snapshotFilters } =
        useLeaderboard();
    const hasLeader = filters.sort === 'longest' && entries?.[0]?.rank === 1;
    const firstRowIndex = hasLeader ? 1 : 0;
    // Two pinned rows of filters would leave little room for the list, so they scroll with it.
    const isFilterBarInList = useIsFilterBarStacked() && entries !== undefined;
    const filterBar = <FilterBar filters={filters} onChange={changeFilters} />;

    function renderEntry({ item, index }: ListRenderItemInfo<LeaderboardEntry>): ReactElement {
        if (index < firstRowIndex) {
            return <LeaderCard entry={item} state={filters.state} />;
        }
        return (
            <HomeRunRow
                list="leaderboard"
                homeRun={item}
                rank={item.rank}
                isFirst={index === firstRowIndex}
                isLast={item === entries?.at(-1)}
            />
        );
    }

    const header = (
        <TabHeader
            title="Leaderboards"
            actions={
                <IconButton
                    variant="header"
                    icon="map-search-outline"
                    label="Ballpark maps"
                    onPress={() => router.push('/ballparks')}
                />
            }
        >
            <SegmentedControl
                variant="header"
                label="Division"
                options={DIVISION_OPTIONS}
                value={filters.division}
                onChange={(division) => changeFilters({ division })}
            />
        </TabHeader>
    );

    return (
        <Screen header={header}>
            {fetchedAt !== undefined && (
                <OfflineBanner visible={isOffline} message={`Showing results from ${formatTime(fetchedAt)}.`} />
            )}
            {!entries && isOffline && snapshotFilters && (
                <Banner
                    fullWidth
                    tone="warning"
                    icon="cloud-off-outline"
                    message="This leaderboard isn't saved on your phone."
                    action={{ label: 'Show the saved leaderboard', onPress: () => changeFilters(snapshotFilters) }}
                />
            )}
            {fetchedAt !== undefined && !isOffline && (isSlow || hasRefreshFailed) && (
                <Banner
                    fullWidth
                    tone="warning"
                    title={isSlow ? 'Weak signal.' : "Couldn't refresh."}
                    message={`Showing results from ${formatTime(fetchedAt)}.`}
                />
            )}
            {!isFilterBarInList && <View style={styles.pinnedFilterBar}>{filterBar}</View>}
            <PagedList
                // Other filters start at the top of a new list.
                key={Object.values(filters).join()}
                testID="leaderboard"
                query={query}
                items={entries}
                keyExtractor={({ id }) => id}
                getItemType={(_entry, index) => (index < firstRowIndex ? 'leader' : 'row')}
                renderItem={renderEntry}
                ListHeaderComponent={isFilterBarInList ? filterBar : null}
                contentContainerStyle={styles.list}
                empty={<EmptyLeaderboard filters={filters} />}
                skeleton={
                    <>
                        <Skeleton height={154} borderRadius={radius.lg} style={styles.leaderSkeleton} />
                        <RowsSkeleton rowCount={8} />
                    </>
                }
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    pinnedFilterBar: { paddingHorizontal: spacing.lg },
    list: { paddingTop: 0, paddingBottom: spacing.lg },
    leaderSkeleton: { marginTop: -spacing.lg, marginBottom: spacing.md },
});
