import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { PagedList, SectionHeader } from '../../components/common';
import { HomeRunRow } from '../../components/homeRun/HomeRunRow';
import type { PlayerProfile } from '../../state/api';
import { useListOlderHomeRunsInfiniteQuery } from '../../state/profile/profileApi';
import { createThemedStyles, spacing } from '../../styles';
import type { LoadedPlayer } from './PlayerLoader';
import { ProfileHero } from './ProfileHero';
import { CardsSection, ChartSection, HighlightsSection } from './ProfileSections';

// The scroll offset at which the hero's name has left the screen.
const NAME_HIDDEN_OFFSET = 44;

interface PublicProfileProps {
    player: LoadedPlayer;
    profile: PlayerProfile;
    onNameHiddenChange: (isNameHidden: boolean) => void;
}

export function PublicProfile({ player, profile, onNameHiddenChange }: PublicProfileProps): ReactElement {
    const styles = useStyles();
    const { items: recentHomeRuns, nextCursor } = profile.homeRuns;
    const olderQuery = useListOlderHomeRunsInfiniteQuery(nextCursor ? { playerId: player.id, firstCursor: nextCursor } : skipToken);
    const olderPages = olderQuery.currentData?.pages;
    const homeRuns = useMemo(
        () => [...recentHomeRuns, ...(olderPages ?? []).flatMap(({ items }) => items)],
        [olderPages, recentHomeRuns]
    );

    const listHeader = (
        <>
            <ProfileHero player={player} />
            <View style={styles.sections}>
                <CardsSection player={player} />
                <ChartSection homeRuns={homeRuns} />
                {profile.highlights.length > 0 && <HighlightsSection player={player} highlights={profile.highlights} />}
                <SectionHeader title="Home runs" />
            </View>
        </>
    );

    return (
        <>
            <View style={styles.overscrollBackdrop} />
            <PagedList
                query={{ ...olderQuery, refetch: player.query.refetch }}
                items={homeRuns}
                keyExtractor={({ id }) => id}
                renderItem={({ item, index }) => (
                    <View style={styles.row}>
                        <HomeRunRow list="player" homeRun={item} isFirst={index === 0} isLast={index === homeRuns.length - 1} />
                    </View>
                )}
                ListHeaderComponent={listHeader}
                onScroll={(event) => onNameHiddenChange(event.nativeEvent.contentOffset.y > NAME_HIDDEN_OFFSET)}
                skeleton={null}
                empty={<View />}
                contentContainerStyle={styles.list}
            />
        </>
    );
}

const useStyles = createThemedStyles(({ colors }) => ({
    // Keeps the header and the hero joined while a pull drags the list down.
    overscrollBackdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: '40%', backgroundColor: colors.header },
    list: { paddingTop: 0, paddingHorizontal: 0, backgroundColor: colors.background },
    sections: { gap: spacing.xl, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
    row: { paddingHorizontal: spacing.lg },
}));
