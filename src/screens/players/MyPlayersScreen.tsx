import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { CardFan } from '../../components/cards/CardFan';
import { ActionBar, Button, EmptyState, OfflineBanner, PagedList, Screen, SignedOutView, TabHeader } from '../../components/common';
import { PlayerCard, PlayerCardSkeleton } from '../../components/players/PlayerCard';
import { usePlayers } from '../../hooks/usePlayers';
import { useAppSelector } from '../../state/hooks';
import { selectAccount } from '../../state/session/accountSlice';

const MAX_FAN_CARD_WIDTH = 112;

const ADD_PLAYER_ACTION = { label: 'Add player', icon: 'plus', onPress: () => router.push('/players/new') } as const;

export function MyPlayersScreen(): ReactElement {
    const account = useAppSelector(selectAccount);
    const players = usePlayers();
    const { height } = useWindowDimensions();
    const artwork = <CardFan cardWidth={Math.min(MAX_FAN_CARD_WIDTH, height * 0.15)} />;
    const header = <TabHeader title="My Players" />;

    if (!account) {
        return (
            <Screen header={header}>
                <SignedOutView
                    artwork={artwork}
                    title="Start a collection"
                    message="Sign in to add your players, follow their ranks and collect their cards."
                />
            </Screen>
        );
    }

    if (players.currentData?.length === 0) {
        return (
            <Screen header={header}>
                <OfflineBanner />
                <EmptyState
                    artwork={artwork}
                    title="Add your first player."
                    message="Measure their home runs and collect cards. Others only ever see a first name and last initial."
                    action={ADD_PLAYER_ACTION}
                />
            </Screen>
        );
    }

    const footer = players.currentData && (
        <ActionBar>
            <Button {...ADD_PLAYER_ACTION} />
        </ActionBar>
    );

    return (
        <Screen header={header} footer={footer}>
            {players.currentData && <OfflineBanner message="Showing your saved players." />}
            <PagedList
                query={players}
                items={players.currentData}
                keyExtractor={(player) => player.id}
                renderItem={({ item }) => <PlayerCard player={item} />}
                skeleton={[0, 1].map((index) => (
                    <PlayerCardSkeleton key={index} />
                ))}
            />
        </Screen>
    );
}
