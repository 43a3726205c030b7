import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatEarnedCount } from '../../components/cards/cardCollection';
import { getCardHeight } from '../../components/cards/cardLayout';
import { FlipCard } from '../../components/cards/FlipCard';
import { getFirstName } from '../../components/cards/playerName';
import { BackHeader, Chip, OfflineBanner, Screen, Skeleton, Text } from '../../components/common';
import { radius, spacing, useIsTextLarge } from '../../styles';
import { type LoadedPlayer, PlayerLoader } from '../profile/PlayerLoader';

const GAP = spacing.md;
const TABLET_CARD_WIDTH = 240;

/** Text on a card scales with the card, so large system text gets one wide column. */
function useCardGrid(): { columnCount: number; cardWidth: number } {
    const { width } = useWindowDimensions();
    const isTextLarge = useIsTextLarge();
    const contentWidth = width - 2 * spacing.lg;
    const columnCount = Math.max(isTextLarge ? 1 : 2, Math.floor(contentWidth / TABLET_CARD_WIDTH));
    return { columnCount, cardWidth: (contentWidth - GAP * (columnCount - 1)) / columnCount };
}

function CardsSkeleton(): ReactElement {
    const { cardWidth } = useCardGrid();
    return (
        <View style={[styles.list, styles.skeleton]}>
            {[0, 1, 2, 3, 4, 5].map((index) => (
                <Skeleton key={index} width={cardWidth} height={getCardHeight(cardWidth)} borderRadius={radius.lg} />
            ))}
        </View>
    );
}

function CardGrid({ player }: { player: LoadedPlayer }): ReactElement {
    const { collection, displayName } = player;
    const { columnCount, cardWidth } = useCardGrid();
    const insets = useSafeAreaInsets();

    return (
        <Screen
            header={
                <BackHeader
                    preserveCase
                    title={`${getFirstName(displayName)}'s cards`}
                    actions={<Chip label={formatEarnedCount(collection)} />}
                />
            }
        >
            <OfflineBanner message="Progress may be out of date." />
            <FlatList
                // FlatList cannot change `numColumns` while mounted.
                key={columnCount}
                numColumns={columnCount}
                data={collection}
                keyExtractor={({ card }) => card.id}
                renderItem={({ item }) => <FlipCard item={item} width={cardWidth} playerName={displayName} />}
                initialNumToRender={3}
                maxToRenderPerBatch={2}
                ListHeaderComponent={
                    <Text variant="bodySmall" color="textMuted">
                        Tap a card to flip it.
                    </Text>
                }
                columnWrapperStyle={columnCount > 1 ? styles.row : undefined}
                contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + spacing.lg }]}
            />
        </Screen>
    );
}

export function CardsScreen(): ReactElement {
    return (
        <PlayerLoader title="Cards" skeleton={<CardsSkeleton />}>
            {(player) => <CardGrid player={player} />}
        </PlayerLoader>
    );
}

const styles = StyleSheet.create({
    list: { gap: GAP, padding: spacing.lg },
    row: { gap: GAP },
    skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
});
