import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, radius, spacing, useIsTextLarge } from '../../styles';
import { Card, Distance, Divider, Icon, Skeleton, Text, Touchable } from '../common';

export const SUBMISSION_THUMBNAIL_SIZE = 52;

interface SubmissionFrameProps {
    thumbnail: ReactNode;
    /** Null for a draft without pins. */
    distanceFt: number | null;
    subtitle: string;
    pill: ReactNode;
    /** Accessible name of the summary, which `onPress` opens. */
    label: string;
    onPress: () => void;
    deleteLabel: string;
    onDelete: () => void;
    children: ReactNode;
}

/** The card that drafts and stored home runs share: a summary above, the state and its actions below. */
export function SubmissionFrame(props: SubmissionFrameProps): ReactElement {
    const { thumbnail, distanceFt, subtitle, pill, label, onPress, deleteLabel, onDelete, children } = props;
    const isTextLarge = useIsTextLarge();

    return (
        <Card flush>
            <View style={styles.top}>
                <Touchable label={label} onPress={onPress} style={styles.summary}>
                    {!isTextLarge && thumbnail}
                    <View style={styles.details}>
                        <View style={styles.headline}>
                            {distanceFt === null ? (
                                <Text variant="title" uppercase>
                                    No pins
                                </Text>
                            ) : (
                                <Distance feet={distanceFt} size="sm" />
                            )}
                            {pill}
                        </View>
                        <Text variant="caption" color="textMuted">
                            {subtitle}
                        </Text>
                    </View>
                </Touchable>
                <Touchable label={deleteLabel} onPress={() => onDelete()} style={styles.delete}>
                    <Icon name="trash-can-outline" size={20} color="textMuted" />
                </Touchable>
            </View>
            <View style={styles.body}>
                <Divider />
                {children}
            </View>
        </Card>
    );
}

/** A row of the card's body: the state on the left and, when there is one, its action on the right. */
export function SubmissionRow({ children, action }: { children: ReactNode; action?: ReactNode }): ReactElement {
    return (
        <View style={styles.row}>
            <View style={styles.state}>{children}</View>
            {action && <View style={styles.action}>{action}</View>}
        </View>
    );
}

export function SubmissionSkeleton(): ReactElement {
    return (
        <Card style={styles.skeleton}>
            <View style={styles.skeletonSummary}>
                <Skeleton width={SUBMISSION_THUMBNAIL_SIZE} height={SUBMISSION_THUMBNAIL_SIZE} borderRadius={radius.md} />
                <View style={styles.skeletonDetails}>
                    <Skeleton width={72} height={24} />
                    <Skeleton width="70%" height={12} />
                </View>
            </View>
            <Skeleton width="60%" height={14} />
        </Card>
    );
}

const styles = StyleSheet.create({
    top: { flexDirection: 'row', alignItems: 'flex-start' },
    summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md, paddingRight: 0 },
    details: { flex: 1 },
    headline: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.sm,
    },
    delete: {
        width: MIN_TOUCH_TARGET,
        height: MIN_TOUCH_TARGET,
        marginTop: spacing.sm,
        alignItems: 'center',
        justifyContent: 'center',
    },
    skeleton: { gap: spacing.lg, padding: spacing.md, marginBottom: spacing.md },
    skeletonSummary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    skeletonDetails: { flex: 1, gap: spacing.sm },
    body: { paddingHorizontal: spacing.md },
    row: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
    state: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: spacing.md,
        rowGap: spacing.xs,
        paddingVertical: spacing.md,
    },
    action: { maxWidth: '50%', marginRight: -spacing.sm },
});
