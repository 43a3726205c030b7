import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackHeader, QueryPlaceholder, Screen, Skeleton } from '../../components/common';
import { usePlayers } from '../../hooks/usePlayers';
import { radius, spacing } from '../../styles';
import { NotFoundScreen } from '../system/NotFoundScreen';
import { PlayerForm } from './PlayerForm';

const SKELETON_FIELD_COUNT = 5;

export function EditPlayerScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const players = usePlayers();
    const listedPlayer = players.currentData?.find((player) => player.id === id);
    // Keeps the form on screen while it closes after a deletion.
    const [initialPlayer] = useState(listedPlayer);
    const player = listedPlayer ?? initialPlayer;

    if (player) {
        return <PlayerForm player={player} />;
    }
    if (players.currentData && !players.isFetching) {
        return <NotFoundScreen />;
    }

    const skeleton = Array.from({ length: SKELETON_FIELD_COUNT }, (_, index) => (
        <View key={index} style={styles.field}>
            <Skeleton width={96} />
            <Skeleton height={52} borderRadius={radius.md} />
        </View>
    ));

    return (
        <Screen header={<BackHeader title="Edit player" />}>
            <QueryPlaceholder query={players} skeleton={skeleton} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    field: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
