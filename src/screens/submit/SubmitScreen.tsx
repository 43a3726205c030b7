import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DistanceHero } from '../../components/artwork/DistanceHero';
import { EmptyArtwork } from '../../components/artwork/EmptyArtwork';
import {
    ActionBar,
    Banner,
    Button,
    Card,
    EmptyState,
    ListRow,
    QueryPlaceholder,
    Screen,
    SectionHeader,
    Skeleton,
    TabHeader,
    Text,
} from '../../components/common';
import { DraftCard } from '../../components/submit/DraftCard';
import { StorageNotice } from '../../components/submit/StorageNotice';
import { SyncStatusPill } from '../../components/submit/SyncStatusPill';
import { usePlayers } from '../../hooks/usePlayers';
import { selectDrafts, selectUnreadableDraftCount } from '../../state/drafts/draftsSlice';
import { useAppSelector } from '../../state/hooks';
import { radius, spacing } from '../../styles';
import { formatCount } from '../../utils/format';
import { DraftsGate } from './DraftsGate';
import { FieldFixCard } from './FieldFixCard';
import { useStartDraft } from './useStartDraft';

const ILLUSTRATED_DISTANCE_FT = 275;

function Introduction(): ReactElement {
    return (
        <DistanceHero distanceFt={ILLUSTRATED_DISTANCE_FT}>
            <Text role="heading" variant="display" color="accent" uppercase>
                {'How far\ndid it go?'}
            </Text>
            <Text variant="bodySmall" color="onHeader">
                Drop two pins on a satellite map, add a photo or video, and see where it ranks.
            </Text>
        </DistanceHero>
    );
}

function SubmitContent({ header }: { header: ReactElement }): ReactElement {
    const playersQuery = usePlayers();
    const drafts = useAppSelector(selectDrafts);
    const unreadableCount = useAppSelector(selectUnreadableDraftCount);
    const openNewDraft = useStartDraft();
    const players = playersQuery.currentData;

    if (!players && drafts.length === 0) {
        const skeleton = (
            <View style={styles.skeleton}>
                <Skeleton height={176} borderRadius={radius.lg} />
                <Skeleton height={160} borderRadius={radius.lg} />
            </View>
        );
        return (
            <Screen header={header}>
                <QueryPlaceholder query={playersQuery} skeleton={skeleton} />
            </Screen>
        );
    }
    if (players?.length === 0 && drafts.length === 0) {
        return (
            <Screen header={header}>
                <EmptyState
                    artwork={<EmptyArtwork name="clipboard" />}
                    title="Who's at bat?"
                    message="Add a player first. Then you can measure their home run and see where it ranks."
                    action={{ label: 'Add player', icon: 'plus', onPress: () => router.push('/players/new') }}
                />
            </Screen>
        );
    }

    const footer = (
        <ActionBar>
            <Button icon="plus" label="Measure a home run" onPress={openNewDraft} />
        </ActionBar>
    );
    return (
        <Screen header={header} footer={footer} scroll>
            {unreadableCount > 0 && (
                <Banner
                    tone="warning"
                    title={`${formatCount(unreadableCount, 'draft')} can't be opened.`}
                    message="Nothing has been deleted. Update Big Fly and look again."
                />
            )}
            {drafts.length === 0 ? (
                <Introduction />
            ) : (
                <View style={styles.drafts}>
                    <SectionHeader title={`Drafts · ${drafts.length}`} />
                    {drafts.map((draft) => (
                        <DraftCard key={draft.id} draft={draft} showsPlayer />
                    ))}
                </View>
            )}
            <FieldFixCard />
            <Card flush>
                <ListRow
                    icon="clipboard-text-outline"
                    title="My Submissions"
                    subtitle="Review results, witnesses and check-ins"
                    onPress={() => router.push('/submissions')}
                />
            </Card>
        </Screen>
    );
}

export function SubmitScreen(): ReactElement {
    const header = (
        <>
            <TabHeader title="Submit" actions={<SyncStatusPill />} />
            <StorageNotice />
        </>
    );

    return (
        <DraftsGate header={header}>
            <SubmitContent header={header} />
        </DraftsGate>
    );
}

const styles = StyleSheet.create({
    skeleton: { gap: spacing.lg, padding: spacing.lg },
    drafts: { gap: spacing.md },
});
