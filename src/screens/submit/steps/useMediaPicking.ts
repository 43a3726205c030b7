import { useEffect, useState } from 'react';

import { type PickOptions, type PickResult, useAdapters } from '../../../adapters';
import type { MediaSource } from '../../../components/submit/MediaSources';
import { editDraft } from '../../../state/drafts/draftEditing';
import { addMedia, type MediaRejection, restorePendingPick } from '../../../state/drafts/draftMedia';
import { useAppDispatch } from '../../../state/hooks';

export type PickProblem = { type: 'denied'; source: MediaSource } | { type: 'failed' } | { type: 'rejected'; code: MediaRejection };

interface MediaPicking {
    isPicking: boolean;
    problem: PickProblem | null;
    pickMedia: (source: MediaSource, options: PickOptions) => Promise<void>;
}

export function useMediaPicking(draftId: string): MediaPicking {
    const { mediaPicker } = useAdapters();
    const dispatch = useAppDispatch();
    const [isPicking, setIsPicking] = useState(false);
    const [problem, setProblem] = useState<PickProblem | null>(null);

    // Android can destroy the activity behind a picker and keep the process, so the check at start-up does not run again.
    useEffect(() => {
        void dispatch(restorePendingPick());
    }, [dispatch]);

    function openPicker(source: MediaSource, options: PickOptions): Promise<PickResult> {
        if (source === 'library') return mediaPicker.pickFromLibrary(options);
        if (source === 'files') return mediaPicker.pickFromFiles(options);
        return mediaPicker.captureWithCamera(source === 'videoCamera' ? 'video' : 'photo');
    }

    async function applyResult(result: PickResult, source: MediaSource): Promise<PickProblem | null> {
        if (result.status === 'cancelled') return null;
        if (result.status !== 'picked') return { type: result.status, source };
        const code = await dispatch(addMedia(draftId, result.items));
        return code && { type: 'rejected', code };
    }

    async function pickMedia(source: MediaSource, options: PickOptions): Promise<void> {
        setIsPicking(true);
        setProblem(null);
        // Marks this draft as the latest, which is where `restorePendingPick` puts the result if Android kills the app.
        await dispatch(editDraft(draftId, {}));
        setProblem(await applyResult(await openPicker(source, options), source));
        setIsPicking(false);
    }

    return { isPicking, problem, pickMedia };
}
