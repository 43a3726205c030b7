import { getRevisedHomeRunId } from '../../state/drafts/draftCreation';
import { discardDraft } from '../../state/drafts/draftPersistence';
import type { Draft } from '../../state/drafts/draftSchema';
import { useAppDispatch } from '../../state/hooks';
import { useConfirm } from '../common';

function getDiscardMessage(draft: Draft): string {
    if (getRevisedHomeRunId(draft)) return 'Your changes will be lost. The home run you sent earlier stays as it is.';
    const unansweredNote = draft.attemptedBodies.length > 0 ? " If it already reached us, you'll find it in My Submissions." : '';
    return `Its pins will be lost, along with any photos or video you took in Big Fly.${unansweredNote}`;
}

/** Returns a function that asks, then discards `draft`. */
export function useDraftDiscard(draft: Draft): () => Promise<void> {
    const dispatch = useAppDispatch();
    const confirm = useConfirm();

    return async () => {
        const isConfirmed = await confirm({
            title: 'Discard this draft?',
            message: getDiscardMessage(draft),
            confirmLabel: 'Discard',
            cancelLabel: 'Keep draft',
            destructive: true,
        });
        if (isConfirmed) await dispatch(discardDraft(draft.id));
    };
}
