import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../styles';
import { Card, Skeleton } from '../common';

/** Stands in for a card of two-line rows. */
export function RowsSkeleton({ rowCount }: { rowCount: number }): ReactElement {
    return (
        <Card flush>
            {Array.from({ length: rowCount }, (_, index) => (
                <View key={index} style={styles.row}>
                    <Skeleton width={30} height={30} borderRadius={radius.pill} />
                    <View style={styles.text}>
                        <Skeleton width="45%" height={14} />
                        <Skeleton width="80%" height={10} />
                    </View>
                    <Skeleton width={52} height={24} />
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    row: { height: 64, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.md },
    text: { flex: 1, gap: spacing.sm },
});
