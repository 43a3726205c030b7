import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReviewItem } from '../../state/api';
import { spacing, useIsTextLarge } from '../../styles';
import { formatCount } from '../../utils/format';
import { Card, Distance, StatusPill, Text } from '../common';
import { formatWaitingTime } from './reviewText';

export function QueueRow({ item, onPress }: { item: ReviewItem; onPress: () => void }): ReactElement {
    const { displayName, division, distanceFt, ballpark, flags } = item;
    const isTextLarge = useIsTextLarge();
    const waitingTime = formatWaitingTime(item.submittedAt);
    const label = [displayName, `${distanceFt} feet`, division, ballpark.name, formatCount(flags.length, 'flag'), waitingTime].join(
        ', '
    );

    return (
        <Card label={label} onPress={onPress} style={styles.row}>
            <View style={styles.text}>
                <Text variant="bodyStrong" numberOfLines={2}>
                    {displayName}
                </Text>
                <Text variant="caption" color="textMuted">{`${division} · ${waitingTime}`}</Text>
            </View>
            <View style={[styles.result, isTextLarge && styles.stackedResult]}>
                {flags.length > 0 && <StatusPill tone="warning" icon="alert-outline" label={String(flags.length)} />}
                <Distance feet={distanceFt} size="sm" />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
    text: { flex: 1 },
    result: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    stackedResult: { flexDirection: 'column-reverse', alignItems: 'flex-end', gap: spacing.xs },
});
