import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyArtwork } from '../../components/artwork/EmptyArtwork';
import { BackHeader, Banner, EmptyState, OfflineBanner, PagedList, Screen } from '../../components/common';
import { MediaViewer } from '../../components/media/MediaViewer';
import { DraftCard } from '../../components/submit/DraftCard';
import { SubmissionSkeleton } from '../../components/submit/SubmissionFrame';
import { SyncStatusPill } from '../../components/submit/SyncStatusPill';
import { usePlayers } from '../../hooks/usePlayers';
import type { Submission } from '../../state/api';
import type { Draft } from '../../state/drafts/draftSchema';
import { selectDrafts } from '../../state/drafts/draftsSlice';
import { useAppSelector } from '../../state/hooks';
import { selectIsOnline } from '../../state/network/networkSlice';
import { spacing } from '../../styles';
import { getErrorText } from '../../utils/errorText';
import { DraftsGate } from '../submit/DraftsGate';
import { useStartDraft } from '../submit/useStartDraft';
import { CheckInSheet } from './CheckInSheet';
import { SubmissionCard, type SubmissionOverlay } from './SubmissionCard';
import { useListSubmissionPagesInfiniteQuery } from './submissionPagesApi';
import { WitnessSheet } from './WitnessSheet';

const SKELETON_KEYS = ['first', 'second', 'third', 'fourth'];

function Separator(): ReactElement {
    return <View style={styles.separator} />;
}

function Overlay({
    name,
    submission,
    onClose,
}: {
    name: SubmissionOverlay;
    submission: Submission;
    onClose: () => void;
}): ReactElement | null {
    if (name === 'witness') return <WitnessSheet submission={submission} onClose={onClose} />;
    if (name === 'checkIn') return <CheckInSheet submission={submission} onClose={onClose} />;
    return submission.media.length > 0 ? <MediaViewer items={submission.media} initialIndex={0} onClose={onClose} /> : null;
}

function SubmissionList({ playerId, showsPlayer }: { playerId: string | undefined; showsPlayer: boolean }): ReactElement {
    const query = useListSubmissionPagesInfiniteQuery({ playerId }, { refetchOnMountOrArgChange: true });
    const isOnline = useAppSelector(selectIsOnline);
    const drafts = useAppSelector(selectDrafts).filter((draft) => !playerId || draft.playerId === playerId);
    const openNewDraft = useStartDraft(playerId);
    const [overlay, setOverlay] = useState<{ name: SubmissionOverlay; submission: Submission }>();

    const submissions = query.currentData?.pages.flatMap((page) => page.items);
    // Drafts are on the phone, so they show whether or not the server answers.
    const items = submissions || drafts.length > 0 ? [...drafts, ...(submissions ?? [])] : undefined;
    const showsLoadError = isOnline && query.isError && !query.isFetchNextPageError && items !== undefined;

    function renderItem({ item }: { item: Draft | Submission }): ReactElement {
        if ('send' in item) return <DraftCard draft={item} showsPlayer={showsPlayer} />;
        return (
            <SubmissionCard
                submission={item}
                showsPlayer={showsPlayer}
                onOpenOverlay={(name) => setOverlay({ name, submission: item })}
            />
        );
    }

    return (
        <>
            {items && (
                <OfflineBanner message={submissions ? 'Statuses may be out of date.' : 'Showing the drafts on this phone.'} />
            )}
            {showsLoadError && (
                <Banner
                    fullWidth
                    tone="warning"
                    message={getErrorText(query.error)}
                    action={{ label: 'Retry', onPress: query.refetch }}
                />
            )}
            <PagedList
                query={query}
                items={items}
                renderItem={renderItem}
                keyExtractor={({ id }) => id}
                getItemType={(item) => ('send' in item ? 'draft' : 'submission')}
                ItemSeparatorComponent={Separator}
                skeleton={SKELETON_KEYS.map((key) => (
                    <SubmissionSkeleton key={key} />
                ))}
                empty={
                    <EmptyState
                        artwork={<EmptyArtwork name="field" />}
                        title="No home runs yet"
                        message="Each one you submit shows up here with its review, witness and check-in."
                        action={{ label: 'Measure a home run', icon: 'plus', onPress: openNewDraft }}
                    />
                }
            />
            {overlay && <Overlay {...overlay} onClose={() => setOverlay(undefined)} />}
        </>
    );
}

export function SubmissionsScreen(): ReactElement {
    const { playerId } = useLocalSearchParams<{ playerId?: string }>();
    const players = usePlayers().currentData;
    const player = players?.find(({ id }) => id === playerId);
    const title = player ? `${player.firstName}'s submissions` : 'My Submissions';
    const header = <BackHeader title={title} preserveCase={player !== undefined} actions={<SyncStatusPill />} />;

    return (
        <DraftsGate header={header}>
            <Screen header={header}>
                <SubmissionList playerId={playerId} showsPlayer={!playerId && players?.length !== 1} />
            </Screen>
        </DraftsGate>
    );
}

const styles = StyleSheet.create({
    separator: { height: spacing.md },
});
