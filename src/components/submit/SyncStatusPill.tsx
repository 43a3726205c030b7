import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getDraftStatus, isSubmitted } from '../../state/drafts/draftRules';
import type { Draft } from '../../state/drafts/draftSchema';
import { selectDrafts } from '../../state/drafts/draftsSlice';
import { useAppSelector } from '../../state/hooks';
import { selectIsOnline } from '../../state/network/networkSlice';
import { Chip, StatusPill } from '../common';

function renderPill(drafts: Draft[], isOnline: boolean): ReactElement | null {
    if (!isOnline) {
        const waitingCount = drafts.filter(isSubmitted).length;
        return (
            <StatusPill tone="warning" icon="cloud-off-outline" label={waitingCount > 0 ? `${waitingCount} waiting` : 'Offline'} />
        );
    }
    const statuses = drafts.map((draft) => getDraftStatus(draft, isOnline));
    const unsentCount = statuses.filter((status) => status !== 'editing' && status !== 'sending').length;
    const isUploading = drafts.some(({ media }) =>
        media.some(({ upload }) => upload.status !== 'ready' && upload.status !== 'failed')
    );

    if (unsentCount > 0) return <StatusPill tone="danger" icon="alert-circle-outline" label={`${unsentCount} not sent`} />;
    if (statuses.includes('sending')) return <Chip icon="cloud-upload-outline" label="Sending" />;
    return isUploading ? <Chip icon="cloud-upload-outline" label="Uploading" /> : null;
}

/** The state of the whole queue, for a header. Empty while online with nothing to send. */
export function SyncStatusPill(): ReactElement {
    const drafts = useAppSelector(selectDrafts);
    const isOnline = useAppSelector(selectIsOnline);
    return <View aria-live="polite">{renderPill(drafts, isOnline)}</View>;
}
