import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../styles';
import { Card, Skeleton } from '../common';
import { useReviewMapHeight } from './ReviewMap';

const CARD_COUNT = 8;

export function CardGap(): ReactElement {
    return <View style={styles.gap} />;
}

export function CardsSkeleton({ height }: { height: number }): ReactElement {
    return (
        <View style={styles.cards}>
            {Array.from({ length: CARD_COUNT }, (_, index) => (
                <Skeleton key={index} height={height} borderRadius={radius.lg} />
            ))}
        </View>
    );
}

export function ReviewItemSkeleton(): ReactElement {
    return (
        <Card flush style={styles.item}>
            <Skeleton height={useReviewMapHeight()} borderRadius={0} />
            <View style={styles.details}>
                <Skeleton width="60%" height={20} />
                <Skeleton width="45%" />
                <Skeleton height={48} borderRadius={radius.md} />
                <Skeleton width="50%" height={92} borderRadius={radius.md} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    gap: { height: spacing.md },
    cards: { gap: spacing.md },
    item: { margin: spacing.lg },
    details: { gap: spacing.md, padding: spacing.lg },
});
