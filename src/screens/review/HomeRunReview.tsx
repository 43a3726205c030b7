import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Card } from '../../components/common';
import { ReviewEvidence, ReviewFacts } from '../../components/review/ReviewFacts';
import { ReviewMap } from '../../components/review/ReviewMap';
import { MediaPreloader, ReviewMedia } from '../../components/review/ReviewMedia';
import type { ReviewItem } from '../../state/api';
import { spacing } from '../../styles';
import { HomeRunActions } from './HomeRunActions';
import { useScrolledToEnd } from './useScrolledToEnd';

/** The media row ends the content. It counts as seen when no more than its lower third and the padding are cut off. */
const MEDIA_TOLERANCE_PT = 60;

interface HomeRunReviewProps {
    item: ReviewItem;
    /** Its map and thumbnails load in the background. */
    nextItem: ReviewItem | undefined;
    onSkip: () => void;
    onDecided: (item: ReviewItem) => void;
}

export function HomeRunReview({ item, nextItem, onSkip, onDecided }: HomeRunReviewProps): ReactElement {
    const scrollRef = useRef<ScrollView>(null);
    const [markedMediaIds, setMarkedMediaIds] = useState<string[]>([]);
    const removedMediaIds = item.media.map(({ id }) => id).filter((id) => markedMediaIds.includes(id));
    const revisionKey = `${item.id}:${item.revision}`;
    const { hasReachedEnd, scrollViewProps } = useScrolledToEnd(revisionKey, MEDIA_TOLERANCE_PT);
    const isMotionReduced = useReducedMotion();

    useEffect(() => {
        scrollRef.current?.scrollTo({ y: 0, animated: false });
    }, [revisionKey]);

    function toggleMedia(mediaId: string): void {
        setMarkedMediaIds((ids) => (ids.includes(mediaId) ? ids.filter((id) => id !== mediaId) : [...ids, mediaId]));
    }

    return (
        <>
            <ScrollView ref={scrollRef} contentContainerStyle={styles.content} {...scrollViewProps}>
                <Card flush>
                    <ReviewMap homeRun={item} nextHomeRun={nextItem} />
                    <View key={revisionKey} testID="review-item" style={styles.details}>
                        <ReviewFacts item={item} />
                        <ReviewEvidence item={item} />
                        <ReviewMedia media={item.media} removedIds={removedMediaIds} onToggle={toggleMedia} />
                    </View>
                </Card>
                {nextItem && <MediaPreloader media={nextItem.media} />}
            </ScrollView>
            <HomeRunActions
                key={revisionKey}
                item={item}
                removedMediaIds={removedMediaIds}
                isMediaSeen={hasReachedEnd}
                onShowMedia={() => scrollRef.current?.scrollToEnd({ animated: !isMotionReduced })}
                onSkip={nextItem && onSkip}
                onDecided={() => onDecided(item)}
            />
        </>
    );
}

const styles = StyleSheet.create({
    content: { padding: spacing.lg },
    details: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
});
