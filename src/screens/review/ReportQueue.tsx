import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, PagedList } from '../../components/common';
import { EmptyQueue } from '../../components/review/EmptyQueue';
import { ReportCaseDetails } from '../../components/review/ReportCaseDetails';
import { CardGap, CardsSkeleton } from '../../components/review/ReviewSkeletons';
import { type ReportCase, type ResolveReportCaseApiArg, useResolveReportCaseMutation } from '../../state/api';
import { spacing } from '../../styles';
import { useDecision } from './useDecision';
import type { ReviewQueue } from './useReviewQueues';
import { useSuspensionConfirmation } from './useSuspensionConfirmation';

type CaseAction = ResolveReportCaseApiArg['body']['action'];

const SUCCESS_TEXTS: Record<CaseAction, string> = {
    hide: 'Hidden from everyone',
    dismiss: 'Dismissed',
    suspend: 'Account suspended',
};

function ReportCaseCard({ reportCase, onDecided }: { reportCase: ReportCase; onDecided: () => void }): ReactElement {
    const { targetType, targetId, revision, player, isHidden } = reportCase;
    const confirmSuspension = useSuspensionConfirmation();
    const [resolveReportCase] = useResolveReportCaseMutation();
    const { pendingAction, sendDecision } = useDecision<CaseAction>(onDecided);

    function resolveCase(action: CaseAction): void {
        void sendDecision({
            action,
            sendRequest: () => resolveReportCase({ targetType, id: targetId, body: { revision, action } }),
            successText: player ? SUCCESS_TEXTS[action] : 'Marked as handled',
            suspendsAccount: action === 'suspend',
        });
    }

    async function suspendAccount(displayName: string): Promise<void> {
        if (await confirmSuspension(displayName)) resolveCase('suspend');
    }

    return (
        <View testID="report-case">
            <Card style={styles.card}>
                <ReportCaseDetails reportCase={reportCase} />
                <View style={styles.row}>
                    <Button
                        variant="secondary"
                        label={player ? 'Dismiss' : 'Mark as handled'}
                        busy={pendingAction === 'dismiss'}
                        onPress={() => resolveCase('dismiss')}
                        style={styles.button}
                    />
                    {player && (
                        <Button
                            variant="danger"
                            label={isHidden ? 'Keep hidden' : 'Hide'}
                            busy={pendingAction === 'hide'}
                            onPress={() => resolveCase('hide')}
                            style={styles.button}
                        />
                    )}
                </View>
                {player && (
                    <Button
                        variant="text"
                        icon="account-cancel-outline"
                        label="Suspend account"
                        busy={pendingAction === 'suspend'}
                        onPress={() => void suspendAccount(player.displayName)}
                        style={styles.suspendButton}
                    />
                )}
            </Card>
        </View>
    );
}

export function ReportQueue({ queue: { query, items, getKey, markDecided } }: { queue: ReviewQueue<ReportCase> }): ReactElement {
    return (
        <PagedList
            query={query}
            items={items}
            skeleton={<CardsSkeleton height={280} />}
            empty={<EmptyQueue title="No open reports" message="Reports and removal requests appear here." query={query} />}
            keyExtractor={getKey}
            ItemSeparatorComponent={CardGap}
            renderItem={({ item }) => <ReportCaseCard key={getKey(item)} reportCase={item} onDecided={() => markDecided(item)} />}
        />
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md },
    row: { flexDirection: 'row', gap: spacing.sm },
    button: { flex: 1, paddingHorizontal: spacing.xs },
    suspendButton: { marginVertical: -spacing.sm },
});
