import { useState } from 'react';

import { type ShareResult, useAdapters } from '../adapters';
import { useToast } from '../components/common';
import { createShareMessage } from '../components/homeRun/homeRunText';
import { api, type HomeRunDetail } from '../state/api';
import { useAppDispatch } from '../state/hooks';
import { getErrorText } from '../utils/errorText';

type ShareFormat = 'link' | 'image';

const FAILURE_MESSAGES: Record<ShareFormat, string> = {
    link: "Sharing didn't open. Try again.",
    image: "We couldn't get the picture. Check your connection and try again.",
};

interface HomeRunSharing {
    /** Opens the system share sheet for a public home run, and reports a failure in a toast. */
    shareHomeRun: (homeRunId: string, format?: ShareFormat) => Promise<void>;
    /** The format being prepared or shared, for a busy button. */
    pendingFormat: ShareFormat | null;
}

export function useShareHomeRun(): HomeRunSharing {
    const { sharing } = useAdapters();
    const dispatch = useAppDispatch();
    const showToast = useToast();
    const [pendingFormat, setPendingFormat] = useState<ShareFormat | null>(null);

    function openShareSheet(homeRun: HomeRunDetail, format: ShareFormat): Promise<ShareResult> {
        return format === 'link'
            ? sharing.shareText(createShareMessage(homeRun))
            : sharing.shareImage(`${homeRun.shareUrl}/image.jpg`, `big-fly-${homeRun.distanceFt}-ft.jpg`);
    }

    async function shareHomeRun(homeRunId: string, format: ShareFormat = 'link'): Promise<void> {
        setPendingFormat(format);
        const { data, error } = await dispatch(api.endpoints.getHomeRun.initiate({ id: homeRunId }, { subscribe: false }));
        if (!data) {
            showToast(getErrorText(error), { tone: 'danger' });
        } else if ((await openShareSheet(data, format)).status === 'failed') {
            showToast(FAILURE_MESSAGES[format], { tone: 'danger' });
        }
        setPendingFormat(null);
    }

    return { shareHomeRun, pendingFormat };
}
