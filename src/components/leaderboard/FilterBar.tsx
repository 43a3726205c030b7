import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAME_TYPES } from '../../domain';
import type { LeaderboardFilters } from '../../state/leaderboard/leaderboardApi';
import { spacing } from '../../styles';
import { GAME_TYPE_LABELS } from '../../utils/format';
import { SegmentedControl, StatePicker } from '../common';

const GAME_OPTIONS = GAME_TYPES.map((value) => ({ value, label: GAME_TYPE_LABELS[value] }));
const SORT_OPTIONS = [
    { value: 'longest', label: 'Longest' },
    { value: 'recent', label: 'Recent' },
] as const;

interface FilterBarProps {
    filters: LeaderboardFilters;
    onChange: (changes: Partial<LeaderboardFilters>) => void;
}

/** One row where it fits. On a narrow screen or with large text, the toggles wrap below the state picker. */
export function FilterBar({ filters, onChange }: FilterBarProps): ReactElement {
    return (
        <View style={styles.bar}>
            <StatePicker
                compact
                includeAll
                value={filters.state}
                onChange={(state) => onChange({ state })}
                style={styles.statePicker}
            />
            <View style={styles.toggles}>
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
    bar: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    statePicker: { flexGrow: 100, flexBasis: 60, minWidth: 60 },
    toggles: { flexGrow: 1, flexDirection: 'row', gap: spacing.xs, maxWidth: '100%' },
    toggle: { flexGrow: 1, flexShrink: 1 },
});
