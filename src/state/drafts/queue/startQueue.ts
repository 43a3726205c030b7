import { selectIsOnline } from '../../network/networkSlice';
import type { AppStore, AppThunk, RootState } from '../../store';
import type { Draft } from '../draftSchema';
import { selectDraftsById } from '../draftsSlice';
import { compressVideo, pollUpload, uploadFile } from './mediaTasks';
import { sendDraft } from './sendTask';

interface Task {
    /** At most one task per key runs at a time. */
    key: string;
    /** `signal` aborts when the task is no longer due: the phone went offline, the item was removed or the session ended. */
    createThunk: (signal: AbortSignal) => AppThunk<Promise<void>>;
}

function getDraftTasks(draft: Draft, isOnline: boolean): Task[] {
    const tasks: Task[] = [];
    // One upload per draft at a time: on a weak connection, parallel uploads all time out together.
    const nextUpload = draft.media.find(({ upload }) => upload.status === 'uploading');

    for (const item of draft.media) {
        const { upload } = item;
        const key = `${draft.id}:${item.id}:${upload.status}`;
        if (upload.status === 'compressing') {
            tasks.push({ key, createThunk: (signal) => compressVideo(draft.id, item, signal) });
        } else if (isOnline && upload.status === 'uploading' && item === nextUpload) {
            tasks.push({ key, createThunk: (signal) => uploadFile(draft.id, item, upload.failureCount, signal) });
        } else if (isOnline && upload.status === 'processing') {
            tasks.push({ key, createThunk: (signal) => pollUpload(draft.id, item, signal) });
        }
    }
    if (isOnline && draft.send.status === 'queued' && draft.media.every(({ upload }) => upload.status === 'ready')) {
        tasks.push({ key: `${draft.id}:send`, createThunk: (signal) => sendDraft(draft, signal) });
    }
    return tasks;
}

function getDueTasks(state: RootState): Task[] {
    return Object.values(selectDraftsById(state)).flatMap((draft) => getDraftTasks(draft, selectIsOnline(state)));
}

export function selectHasDueTasks(state: RootState): boolean {
    return getDueTasks(state).length > 0;
}

/**
 * Runs the tasks that the stored state of the drafts calls for, and aborts those that it no longer does. The queue has no
 * state of its own to lose, so it resumes after a restart.
 */
export function startQueue(store: AppStore): void {
    const controllersByKey = new Map<string, AbortController>();

    async function runTask({ key, createThunk }: Task): Promise<void> {
        const controller = new AbortController();
        controllersByKey.set(key, controller);
        try {
            await store.dispatch(createThunk(controller.signal));
        } finally {
            controllersByKey.delete(key);
            reconcileTasks();
        }
    }

    function reconcileTasks(): void {
        const dueTasks = getDueTasks(store.getState());
        for (const [key, controller] of controllersByKey) {
            if (!dueTasks.some((task) => task.key === key)) controller.abort();
        }
        const nextTask = dueTasks.find(({ key }) => !controllersByKey.has(key));
        if (!nextTask) return;
        // A task can change the state before its first await, so the remaining tasks are computed again.
        void runTask(nextTask);
        reconcileTasks();
    }

    store.subscribe(reconcileTasks);
}
