import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ReviewItem } from '../../state/api';
import { createThemedStyles, radius, spacing, useAppTheme } from '../../styles';
import { formatDate, GAME_TYPE_LABELS } from '../../utils/format';
import { Distance, Icon, Text } from '../common';
import { formatCheckIn, formatWaitingTime, getFlagText, WITNESS_LABELS } from './reviewText';

function Flags({ item }: { item: ReviewItem }): ReactElement {
    const styles = useStyles();
    const { foreground } = useAppTheme().tones.warning;

    return (
        <View style={styles.flags}>
            {item.flags.map((flag) => {
                const { title, detail } = getFlagText(flag, item);
                return (
                    <View key={flag.code} style={styles.flag}>
                        <Icon name="alert-outline" size={18} tint={foreground} />
                        <Text variant="bodySmall" style={[styles.fill, styles.flagText]}>
                            <Text variant="label" style={styles.flagText}>{`${title} `}</Text>
                            {detail}
                        </Text>
                    </View>
                );
            })}
        </View>
    );
}

function Evidence({ isPresent, label }: { isPresent: boolean; label: string }): ReactElement {
    const styles = useStyles();

    return (
        <View style={styles.evidence}>
            <Icon
                name={isPresent ? 'check-circle' : 'minus-circle-outline'}
                size={16}
                color={isPresent ? 'verified' : 'textMuted'}
            />
            <Text variant="bodySmall" style={styles.shrink}>
                {label}
            </Text>
        </View>
    );
}

export function ReviewFacts({ item }: { item: ReviewItem }): ReactElement {
    const styles = useStyles();
    const { ballpark } = item;

    return (
        <>
            <View>
                <View style={styles.heading}>
                    <View style={styles.fill}>
                        <Text role="heading" variant="bodyStrong" aria-live="polite">
                            {item.displayName}
                        </Text>
                        <Text variant="label" color="textMuted">{`${item.division} · ${GAME_TYPE_LABELS[item.gameType]}`}</Text>
                    </View>
                    <Distance feet={item.distanceFt} />
                </View>
                <Text
                    variant="caption"
                    color="textMuted"
                >{`${ballpark.name}, ${ballpark.state} · ${formatDate(item.date)} · ${formatWaitingTime(item.submittedAt)}`}</Text>
            </View>
            {item.flags.length > 0 && <Flags item={item} />}
        </>
    );
}

export function ReviewEvidence({ item }: { item: ReviewItem }): ReactElement {
    const styles = useStyles();

    return (
        <View style={styles.evidenceRow}>
            <Evidence isPresent={item.checkInDistanceM !== null} label={formatCheckIn(item.checkInDistanceM)} />
            <Evidence isPresent={item.witnessState === 'confirmed'} label={WITNESS_LABELS[item.witnessState]} />
        </View>
    );
}

const useStyles = createThemedStyles(({ tones }) => ({
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    fill: { flex: 1 },
    shrink: { flexShrink: 1 },
    flags: { gap: spacing.xs, padding: spacing.md, borderRadius: radius.md, backgroundColor: tones.warning.background },
    flag: { flexDirection: 'row', gap: spacing.sm },
    flagText: { color: tones.warning.foreground },
    evidenceRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
    evidence: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, flexShrink: 1 },
}));
