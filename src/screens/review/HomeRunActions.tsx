import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar, Button, IconButton } from '../../components/common';
import { RejectSheet } from '../../components/review/RejectSheet';
import { type ReviewItem, useApproveHomeRunMutation, useRejectHomeRunMutation } from '../../state/api';
import { spacing } from '../../styles';
import { useDecision } from './useDecision';
import { useSuspensionConfirmation } from './useSuspensionConfirmation';

/** Approve ignores taps this long after the media appears, so that a double tap cannot publish it unseen. */
const APPROVE_DELAY_MS = 400;

interface HomeRunActionsProps {
    item: ReviewItem;
    removedMediaIds: string[];
    /** Until the media has been on screen, the main button scrolls to it instead of approving. */
    isMediaSeen: boolean;
    onShowMedia: () => void;
    onSkip: (() => void) | undefined;
    onDecided: () => void;
}

/** Must be remounted for each revision of an item. */
export function HomeRunActions(props: HomeRunActionsProps): ReactElement {
    const { item, removedMediaIds, isMediaSeen, onShowMedia, onSkip, onDecided } = props;
    const { id, revision, displayName, distanceFt } = item;
    const [approveHomeRun] = useApproveHomeRunMutation();
    const [rejectHomeRun] = useRejectHomeRunMutation();
    const { pendingAction, sendDecision } = useDecision<'approve' | 'reject'>(onDecided);
    const confirmSuspension = useSuspensionConfirmation();
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const [canApprove, setCanApprove] = useState(false);

    useEffect(() => {
        if (!isMediaSeen) return;
        const timer = setTimeout(() => setCanApprove(true), APPROVE_DELAY_MS);
        return () => clearTimeout(timer);
    }, [isMediaSeen]);

    function sendApproval(): void {
        void sendDecision({
            action: 'approve',
            sendRequest: () => approveHomeRun({ id, body: { revision, removedMediaIds } }),
            successText: `Approved: ${displayName}, ${distanceFt} feet`,
            isQuiet: true,
        });
    }

    async function sendRejection(reason: string, suspendAccount: boolean): Promise<void> {
        setIsSheetVisible(false);
        if (suspendAccount && !(await confirmSuspension(displayName))) return;
        await sendDecision({
            action: 'reject',
            sendRequest: () => rejectHomeRun({ id, body: { revision, reason, suspendAccount } }),
            successText: suspendAccount ? 'Rejected, and account suspended' : `Rejected: ${displayName}, ${distanceFt} ft`,
            suspendsAccount: suspendAccount,
        });
    }

    return (
        <ActionBar>
            <View style={styles.row}>
                <Button
                    variant="danger"
                    label="Reject…"
                    busy={pendingAction === 'reject'}
                    onPress={() => setIsSheetVisible(true)}
                    style={styles.button}
                />
                {onSkip && <IconButton icon="skip-next-outline" label="Skip for now" onPress={onSkip} />}
                {isMediaSeen ? (
                    <Button
                        label="Approve"
                        busy={pendingAction === 'approve'}
                        disabled={!canApprove}
                        onPress={sendApproval}
                        style={styles.button}
                    />
                ) : (
                    <Button
                        label={item.media.some(({ kind }) => kind === 'video') ? 'See video' : 'See photos'}
                        onPress={onShowMedia}
                        style={styles.button}
                    />
                )}
            </View>
            <RejectSheet visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} onReject={sendRejection} />
        </ActionBar>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    button: { flex: 1, paddingHorizontal: spacing.xs },
});
