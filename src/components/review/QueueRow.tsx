import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReviewItem } from '../../state/api';
import { spacing } from '../../styles';
import { formatCount } from '../../utils/format';
import { Card, Distance, StatusPill, Text } from '../common';
import { formatWaitingTime } from './reviewText';

export function QueueRow({ item, onPress }: { item: ReviewItem; onPress: () => void }): ReactElement {
    const { displayName, division, distanceFt, ballpark, flags } = item;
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
            {flags.length > 0 && (
                <View>
                    <StatusPill tone="warning" icon="alert-outline" label={String(flags.length)} />
                </View>
            )}
            <Distance feet={distanceFt} size="sm" />
        </Card>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
    text: { flex: 1 },
});
