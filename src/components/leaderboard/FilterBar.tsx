import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GAME_TYPES } from '../../domain';
import type { LeaderboardFilters } from '../../state/leaderboard/leaderboardApi';
import { spacing } from '../../styles';
import { GAME_TYPE_LABELS } from '../../utils/format';
import { SegmentedControl, StatePicker } from '../common';

const MIN_ROW_WINDOW_WIDTH = 375;

const GAME_OPTIONS = GAME_TYPES.map((value) => ({ value, label: GAME_TYPE_LABELS[value] }));
const SORT_OPTIONS = [
    { value: 'longest', label: 'Longest' },
    { value: 'recent', label: 'Recent' },
] as const;

interface FilterBarProps {
    filters: LeaderboardFilters;
    onChange: (changes: Partial<LeaderboardFilters>) => void;
}

/** On a narrow screen or with large text, the toggles move below the state picker. */
export function useIsFilterBarStacked(): boolean {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < MIN_ROW_WINDOW_WIDTH;
}

export function FilterBar({ filters, onChange }: FilterBarProps): ReactElement {
    const isStacked = useIsFilterBarStacked();

    return (
        <View style={[styles.bar, !isStacked && styles.row]}>
            <StatePicker
                compact={!isStacked}
                includeAll
                value={filters.state}
                onChange={(state) => onChange({ state })}
                style={styles.statePicker}
            />
            <View style={[styles.toggles, isStacked && styles.wrap]}>
                <SegmentedControl
                    label="Type"
                    options={GAME_OPTIONS}
                    value={filters.game}
                    onChange={(game) => onChange({ game })}
                    style={styles.toggle}
                />
                <SegmentedControl
                    label="Sort"
                    options={SORT_OPTIONS}
                    value={filters.sort}
                    onChange={(sort) => onChange({ sort })}
                    style={styles.toggle}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { gap: spacing.xs, paddingVertical: spacing.md },
    row: { flexDirection: 'row' },
    statePicker: { flexGrow: 1, minWidth: 64 },
    toggles: { flexGrow: 4, flexShrink: 1, flexDirection: 'row', gap: spacing.xs },
    wrap: { flexWrap: 'wrap' },
    toggle: { flexGrow: 1, flexShrink: 1 },
});
