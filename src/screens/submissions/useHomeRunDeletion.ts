import { useConfirm, useToast } from '../../components/common';
import { type Submission, useDeleteHomeRunMutation } from '../../state/api';
import { discardRevisionDrafts } from '../../state/drafts/draftCreation';
import { useAppDispatch } from '../../state/hooks';
import { getErrorText } from '../../utils/errorText';

/** Returns a function that asks, then deletes the home run and reports the result in a toast. */
export function useHomeRunDeletion({ id, status, distanceFt }: Submission): () => Promise<void> {
    const dispatch = useAppDispatch();
    const confirm = useConfirm();
    const showToast = useToast();
    const [deleteHomeRun] = useDeleteHomeRunMutation();
    const isPublished = status === 'approved' || status === 'hidden';
    const dependents = isPublished ? 'its rank and any cards that depend on it' : "any changes you haven't sent";

    return async () => {
        const isConfirmed = await confirm({
            title: 'Delete this home run?',
            message: `The ${distanceFt} ft home run and its photos or video will be gone for good, with ${dependents}.`,
            confirmLabel: 'Delete',
            destructive: true,
        });
        if (!isConfirmed) return;

        const { error } = await deleteHomeRun({ id });
        if (error) return showToast(getErrorText(error), { tone: 'danger' });
        dispatch(discardRevisionDrafts(id));
        showToast('Home run deleted.');
    };
}
