import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Button, Card, PagedList, Text } from '../../components/common';
import { EmptyQueue } from '../../components/review/EmptyQueue';
import { CardGap, CardsSkeleton } from '../../components/review/ReviewSkeletons';
import { formatWaitingTime } from '../../components/review/reviewText';
import { type NameChange, useDecideNameChangeMutation } from '../../state/api';
import { spacing } from '../../styles';
import { useDecision } from './useDecision';
import type { ReviewQueue } from './useReviewQueues';

type NameAction = 'approve' | 'reject';

function NameChangeCard({ change, onDecided }: { change: NameChange; onDecided: () => void }): ReactElement {
    const { playerId, revision, publicName, requestedName } = change;
    const [decideNameChange] = useDecideNameChangeMutation();
    const { pendingAction, sendDecision } = useDecision<NameAction>(onDecided);

    function decideName(action: NameAction): void {
        void sendDecision({
            action,
            sendRequest: () => decideNameChange({ id: playerId, body: { revision, action } }),
            successText: action === 'approve' ? `Now shown as ${requestedName}` : `Still shown as ${publicName}`,
        });
    }

    return (
        <Card style={styles.card}>
            <View style={styles.row}>
                <Avatar name={requestedName} />
                <View style={styles.fill}>
                    <Text variant="title">{requestedName}</Text>
                    <Text variant="caption" color="textMuted">{`Would replace “${publicName}”`}</Text>
                    <Text variant="caption" color="textMuted">
                        {formatWaitingTime(change.requestedAt)}
                    </Text>
                </View>
            </View>
            <View style={styles.row}>
                <Button
                    variant="danger"
                    label="Reject"
                    accessibilityLabel={`Reject the name ${requestedName}`}
                    busy={pendingAction === 'reject'}
                    onPress={() => decideName('reject')}
                    style={styles.fill}
                />
                <Button
                    variant="secondary"
                    label="Approve"
                    accessibilityLabel={`Approve the name ${requestedName}`}
                    busy={pendingAction === 'approve'}
                    onPress={() => decideName('approve')}
                    style={styles.fill}
                />
            </View>
        </Card>
    );
}

export function NameQueue({ queue: { query, items, getKey, markDecided } }: { queue: ReviewQueue<NameChange> }): ReactElement {
    return (
        <PagedList
            query={query}
            items={items}
            skeleton={<CardsSkeleton height={140} />}
            empty={
                <EmptyQueue title="No name changes" message="A new public name waits here until you approve it." query={query} />
            }
            keyExtractor={getKey}
            ItemSeparatorComponent={CardGap}
            renderItem={({ item }) => <NameChangeCard key={getKey(item)} change={item} onDecided={() => markDecided(item)} />}
        />
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    fill: { flex: 1 },
});
