import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';

import { IconButton, OfflineBanner, Screen, SegmentedControl, TabHeader } from '../../components/common';
import { api } from '../../state/api';
import { useAppDispatch } from '../../state/hooks';
import { HomeRunQueue } from './HomeRunQueue';
import { NameQueue } from './NameQueue';
import { ReportQueue } from './ReportQueue';
import { type QueueName, useReviewQueues } from './useReviewQueues';

const QUEUE_LABELS: Record<QueueName, string> = { homeRuns: 'Pending', reports: 'Reports', nameChanges: 'Names' };

export function ReviewScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const queues = useReviewQueues();
    const [queueName, setQueueName] = useState<QueueName>('homeRuns');
    const [isListVisible, setIsListVisible] = useState(false);

    // The tab stays mounted, so it would otherwise miss what arrived while another tab was open.
    useFocusEffect(useCallback(() => void dispatch(api.util.invalidateTags(['review'])), [dispatch]));

    // Name changes are rare, so their segment takes room only while there are some.
    const hasNameSegment = !!queues.nameChanges.count || queueName === 'nameChanges';
    const queueNames: QueueName[] = hasNameSegment ? ['homeRuns', 'reports', 'nameChanges'] : ['homeRuns', 'reports'];
    // Three segments have no room for the dot on a small phone.
    const separator = hasNameSegment ? ' ' : ' · ';
    const options = queueNames.map((name) => {
        const { count } = queues[name];
        return { value: name, label: count === undefined ? QUEUE_LABELS[name] : `${QUEUE_LABELS[name]}${separator}${count}` };
    });

    const listButton = queueName === 'homeRuns' && !!queues.homeRuns.count && (
        <IconButton
            variant="header"
            icon={isListVisible ? 'card-text-outline' : 'format-list-bulleted'}
            label={isListVisible ? 'Review one at a time' : 'Show the whole queue'}
            onPress={() => setIsListVisible(!isListVisible)}
        />
    );

    return (
        <Screen
            header={
                <TabHeader title="Review" actions={listButton}>
                    <SegmentedControl variant="header" label="Queue" options={options} value={queueName} onChange={setQueueName} />
                </TabHeader>
            }
        >
            <OfflineBanner message="Decisions need a connection." />
            {queueName === 'homeRuns' && (
                <HomeRunQueue queue={queues.homeRuns} isListVisible={isListVisible} onCloseList={() => setIsListVisible(false)} />
            )}
            {queueName === 'reports' && <ReportQueue queue={queues.reports} />}
            {queueName === 'nameChanges' && <NameQueue queue={queues.nameChanges} />}
        </Screen>
    );
}
