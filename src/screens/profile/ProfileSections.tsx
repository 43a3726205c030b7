import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatEarnedCount, isEarned } from '../../components/cards/cardCollection';
import { FlipCard } from '../../components/cards/FlipCard';
import { Button, Card, SectionHeader, Text } from '../../components/common';
import { describeMedia } from '../../components/media/mediaText';
import { MediaThumbnail } from '../../components/media/MediaThumbnail';
import { useReportableViewer } from '../../components/media/useReportableViewer';
import { getChartLayout } from '../../components/profile/chartLayout';
import { DistanceChart } from '../../components/profile/DistanceChart';
import type { Highlight, HomeRunSummary } from '../../state/api';
import { spacing } from '../../styles';
import type { LoadedPlayer } from './PlayerLoader';

export const PROFILE_CARD_WIDTH = 132;
const MAX_CARD_SCALE = 1.8;
const LOCKED_CARD_COUNT = 3;

/** The earned cards, followed by the nearest locked ones. */
export function CardsSection({ player }: { player: LoadedPlayer }): ReactElement {
    const { id, collection, displayName } = player;
    const cardWidth = PROFILE_CARD_WIDTH * Math.min(MAX_CARD_SCALE, Math.max(1, useWindowDimensions().fontScale));

    return (
        <View>
            <SectionHeader
                title={`Cards · ${formatEarnedCount(collection)}`}
                action={{
                    label: 'See all',
                    accessibilityLabel: 'See all cards',
                    onPress: () => router.push(`/players/${id}/cards`),
                }}
            />
            <FlatList
                horizontal
                data={collection.slice(0, collection.filter(isEarned).length + LOCKED_CARD_COUNT)}
                keyExtractor={({ card }) => card.id}
                renderItem={({ item }) => <FlipCard item={item} width={cardWidth} playerName={displayName} />}
                initialNumToRender={3}
                windowSize={3}
                showsHorizontalScrollIndicator={false}
                style={styles.strip}
                contentContainerStyle={styles.stripContent}
            />
        </View>
    );
}

export function ChartSection({ homeRuns }: { homeRuns: HomeRunSummary[] }): ReactElement {
    const layout = useMemo(() => getChartLayout(homeRuns), [homeRuns]);

    return (
        <View style={styles.section}>
            <SectionHeader title="Distance over time" />
            <Card>
                {layout ? (
                    <DistanceChart layout={layout} />
                ) : (
                    <Text variant="bodySmall" color="textMuted">
                        The chart appears after home runs on two different days.
                    </Text>
                )}
            </Card>
        </View>
    );
}

export function HighlightsSection({ player, highlights }: { player: LoadedPlayer; highlights: Highlight[] }): ReactElement {
    const { openViewer, modals } = useReportableViewer({
        items: highlights,
        player,
        renderFooter: ({ homeRunId }, closeViewer) => (
            <Button
                variant="header"
                label="See this home run"
                onPress={() => {
                    closeViewer();
                    router.push(`/home-runs/${homeRunId}`);
                }}
            />
        ),
    });

    return (
        <View style={styles.section}>
            <SectionHeader title="Highlights" />
            <FlatList
                horizontal
                data={highlights}
                keyExtractor={({ id }) => id}
                renderItem={({ item, index }) => (
                    <MediaThumbnail
                        media={item}
                        label={`Open ${describeMedia(item, index, highlights.length)}`}
                        onPress={() => openViewer(index)}
                        style={styles.highlight}
                    />
                )}
                initialNumToRender={4}
                showsHorizontalScrollIndicator={false}
                style={styles.strip}
                contentContainerStyle={styles.stripContent}
            />
            {modals}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: spacing.sm },
    // A strip scrolls from edge to edge of the screen.
    strip: { marginHorizontal: -spacing.lg, flexGrow: 0 },
    stripContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
    highlight: { width: PROFILE_CARD_WIDTH, height: 104 },
});
