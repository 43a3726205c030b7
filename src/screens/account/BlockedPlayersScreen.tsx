import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyArtwork } from '../../components/artwork/EmptyArtwork';
import {
    Avatar,
    BackHeader,
    Button,
    Card,
    EmptyState,
    ListRow,
    OfflineBanner,
    PagedList,
    Screen,
    Text,
    useToast,
} from '../../components/common';
import { RowsSkeleton } from '../../components/homeRun/RowsSkeleton';
import { type BlockedPlayer, useListBlockedPlayersQuery, useUnblockPlayerMutation } from '../../state/api';
import { spacing } from '../../styles';
import { getErrorText } from '../../utils/errorText';

function BlockedPlayerRow({ player }: { player: BlockedPlayer }): ReactElement {
    const showToast = useToast();
    const [unblockPlayer, { isLoading, isSuccess }] = useUnblockPlayerMutation();

    async function unblock(): Promise<void> {
        const { error } = await unblockPlayer({ id: player.playerId });
        showToast(error ? getErrorText(error) : `Unblocked ${player.displayName}`, { tone: error ? 'danger' : 'success' });
    }

    // After a success the row stays busy until the refreshed list drops it.
    const button = (
        <Button
            variant="text"
            label="Unblock"
            accessibilityLabel={`Unblock ${player.displayName}`}
            busy={isLoading || isSuccess}
            onPress={unblock}
        />
    );

    return (
        <Card flush style={styles.row}>
            <ListRow leading={<Avatar name={player.displayName} size={40} />} title={player.displayName} trailing={button} />
        </Card>
    );
}

export function BlockedPlayersScreen(): ReactElement {
    const query = useListBlockedPlayersQuery();
    const players = query.currentData?.items;

    const empty = (
        <EmptyState
            artwork={<EmptyArtwork name="shield" />}
            title="No one is blocked"
            message="To stop seeing a player, tap the flag on their profile or home run and choose Block."
            action={{ label: 'Go to Leaderboards', onPress: () => router.dismissTo('/') }}
        />
    );
    const introduction = (
        <Text variant="bodySmall" color="textMuted" style={styles.introduction}>
            You don&apos;t see these players or their home runs. They aren&apos;t told.
        </Text>
    );

    return (
        <Screen header={<BackHeader title="Blocked players" />}>
            {players && <OfflineBanner />}
            <PagedList
                query={query}
                items={players}
                keyExtractor={(player) => player.playerId}
                // The key stops a recycled row from inheriting another player's request state.
                renderItem={({ item }) => <BlockedPlayerRow key={item.playerId} player={item} />}
                ListHeaderComponent={players?.length ? introduction : null}
                skeleton={<RowsSkeleton rowCount={3} />}
                empty={empty}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    introduction: { marginBottom: spacing.lg },
    row: { marginBottom: spacing.sm },
});
