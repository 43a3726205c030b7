import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { HomeRunSummary } from '../../state/api';
import { COMPACT_FONT_SCALE, createThemedStyles, fontFamilies, medalColors, radius, spacing, useIsTextLarge } from '../../styles';
import { formatDate, formatNumber, GAME_TYPE_LABELS } from '../../utils/format';
import { Distance, Text, Touchable, VerifiedBadge } from '../common';
import { describeHomeRun } from './homeRunText';

const MEDALS = [medalColors.gold, medalColors.silver, medalColors.bronze];

function RankBadge({ rank }: { rank: number }): ReactElement {
    const styles = useStyles();
    const medalColor = MEDALS[rank - 1];
    return (
        <View style={[styles.rank, { backgroundColor: medalColor }]}>
            <Text
                color="textMuted"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={[styles.rankText, !!medalColor && styles.medalText]}
            >
                {formatNumber(rank)}
            </Text>
        </View>
    );
}

/** A long `text` is truncated so that `state` stays visible. Large system text wraps instead. */
function Subtitle({ text, state }: { text: string; state?: string }): ReactElement {
    const styles = useStyles();

    if (useIsTextLarge()) {
        return (
            <Text variant="caption" color="textMuted">
                {state ? `${text} · ${state}` : text}
            </Text>
        );
    }
    return (
        <View style={styles.line}>
            <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.shrink}>
                {text}
            </Text>
            {!!state && <Text variant="caption" color="textMuted" style={styles.state}>{`\u00A0· ${state}`}</Text>}
        </View>
    );
}

interface HomeRunRowProps {
    homeRun: HomeRunSummary;
    /** The kind of list. A row leaves out what the whole list has in common. */
    list: 'leaderboard' | 'player' | 'ballpark';
    rank?: number;
    /** Consecutive rows draw one card, and these round its corners. */
    isFirst: boolean;
    isLast: boolean;
}

export const HomeRunRow = memo(function HomeRunRow({ homeRun, list, rank, isFirst, isLast }: HomeRunRowProps): ReactElement {
    const styles = useStyles();
    const { id, ballpark, date, displayName, distanceFt, division, gameType, verified } = homeRun;
    const board = `${division} ${GAME_TYPE_LABELS[gameType].toLowerCase()}`;

    return (
        <Touchable
            testID="home-run-row"
            label={describeHomeRun(homeRun, rank)}
            onPress={() => router.navigate(`/home-runs/${id}`)}
            style={[styles.row, rank === undefined && styles.unrankedRow, isFirst && styles.firstRow, isLast && styles.lastRow]}
        >
            {rank !== undefined && <RankBadge rank={rank} />}
            <View style={styles.text}>
                <View style={[styles.line, styles.title]}>
                    <Text variant="bodyStrong" numberOfLines={2} style={styles.shrink}>
                        {list === 'player' ? ballpark.name : displayName}
                    </Text>
                    {verified && <VerifiedBadge />}
                </View>
                <Subtitle
                    text={list === 'leaderboard' ? ballpark.name : board}
                    state={list === 'ballpark' ? undefined : ballpark.state}
                />
            </View>
            <View style={styles.result}>
                <Distance feet={distanceFt} size="sm" />
                <Text variant="caption" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.date}>
                    {formatDate(date)}
                </Text>
            </View>
        </Touchable>
    );
});

const useStyles = createThemedStyles(({ colors }) => ({
    row: {
        minHeight: 64,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        backgroundColor: colors.surface,
        borderColor: colors.outline,
        borderWidth: 1,
        borderTopWidth: 0,
    },
    unrankedRow: { paddingHorizontal: spacing.lg },
    firstRow: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
    lastRow: { borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
    rank: { minWidth: 30, minHeight: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
    rankText: { fontFamily: fontFamilies.condensed, fontSize: 18 },
    medalText: { color: medalColors.ink },
    text: { flex: 1, marginLeft: 2 },
    line: { flexDirection: 'row', alignItems: 'center' },
    title: { gap: spacing.xs },
    shrink: { flexShrink: 1 },
    state: { flexShrink: 0 },
    result: { alignItems: 'flex-end', marginTop: -spacing.xs },
    date: { marginTop: -spacing.xs, fontSize: 12 },
}));
