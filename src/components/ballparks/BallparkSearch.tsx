import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { normalizeText } from '../../domain';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { type Ballpark, useSearchBallparksQuery } from '../../state/api';
import { spacing, useAppTheme } from '../../styles';
import { EmptyArtwork } from '../artwork/EmptyArtwork';
import { EmptyState, IconButton, QueryPlaceholder, SectionHeader, TextField } from '../common';
import { RowsSkeleton } from '../homeRun/RowsSkeleton';
import { BallparkAttribution } from './BallparkAttribution';
import { BallparkList } from './BallparkList';
import { NearbyPrompt } from './NearbyPrompt';
import { useNearbyPosition } from './useNearbyPosition';

const SEARCH_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 100;
const ARTWORK_SIZE = 112;

interface BallparkSearchProps {
    onSelect: (ballpark: Ballpark) => void;
    /** Shown above the results while the search text is empty, also offline. */
    header?: ReactNode;
    /** Shown below the results in every state. */
    footer?: ReactNode;
}

/** Fills its parent: a search field over a scrolling list of matches, or of nearby ballparks while the field is empty. */
export function BallparkSearch({ onSelect, header, footer }: BallparkSearchProps): ReactElement {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const [text, setText] = useState('');
    const searchText = useDebouncedValue(normalizeText(text), SEARCH_DELAY_MS);
    const { nearby, locateDevice } = useNearbyPosition();
    const position = nearby.status === 'located' ? nearby.position : undefined;
    const hasCriteria = searchText !== '' || position !== undefined;
    const query = useSearchBallparksQuery(hasCriteria ? { q: searchText || undefined, ...position } : skipToken);
    // `data` keeps the previous results on screen while the next ones load.
    const ballparks = (query.isError ? query.currentData : query.data)?.items;

    function renderResults(): ReactNode {
        if (!hasCriteria) {
            const message = 'Search by name, city or state, such as “Memorial Park Houston.”';
            return (
                !header && (
                    <EmptyState
                        artwork={<EmptyArtwork name="search" size={ARTWORK_SIZE} />}
                        title="Find a ballpark"
                        message={message}
                    />
                )
            );
        }
        if (!ballparks || (ballparks.length === 0 && query.isFetching)) {
            return <QueryPlaceholder query={query} skeleton={<RowsSkeleton rowCount={5} />} />;
        }
        if (ballparks.length === 0) {
            return (
                <EmptyState
                    artwork={<EmptyArtwork name="foulBall" size={ARTWORK_SIZE} />}
                    title={searchText ? 'No ballparks found' : 'No ballparks nearby'}
                    message={searchText ? 'Try fewer words, or just the city and state.' : 'Search by name, city or state.'}
                />
            );
        }
        return (
            <View style={styles.results}>
                {!searchText && <SectionHeader title="Near you" />}
                <BallparkList ballparks={ballparks} onSelect={onSelect} />
            </View>
        );
    }

    return (
        <View style={styles.container}>
            <TextField
                label="Search ballparks"
                hideLabel
                icon="magnify"
                placeholder="Ballpark, city or state"
                autoCorrect={false}
                returnKeyType="search"
                maxLength={MAX_SEARCH_LENGTH}
                value={text}
                onChangeText={setText}
                style={styles.field}
                trailing={
                    <>
                        {query.isFetching && <ActivityIndicator aria-hidden color={colors.textMuted} />}
                        {text !== '' && (
                            <IconButton icon="close" label="Clear search" onPress={() => setText('')} style={styles.clear} />
                        )}
                    </>
                }
            />
            <ScrollView
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
            >
                {!searchText && <NearbyPrompt nearby={nearby} onLocate={locateDevice} />}
                {!searchText && header}
                {renderResults()}
                {footer}
                <BallparkAttribution />
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1 },
    field: { margin: spacing.lg, marginBottom: spacing.sm },
    clear: { marginRight: -spacing.sm },
    content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
    results: { gap: spacing.sm },
});
