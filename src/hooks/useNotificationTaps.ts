import { type Href, router } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';

import { useAdapters } from '../adapters';
import { api } from '../state/api';
import { useAppDispatch } from '../state/hooks';
import type { AppDispatch } from '../state/store';

// On a weak signal, a tap would otherwise change the screen long after the user has moved on.
const STATUS_TIMEOUT_MS = 3000;

const notificationDataSchema = z.object({ homeRunId: z.uuid(), event: z.string() });

/** Asks for the current status, because a witness can confirm before approval and a home run can be hidden since. */
async function getDestination({ homeRunId, event }: z.infer<typeof notificationDataSchema>, dispatch: AppDispatch): Promise<Href> {
    dispatch(api.util.invalidateTags(['submissions', 'profiles', 'leaderboards']));
    const request = dispatch(api.endpoints.getSubmission.initiate({ id: homeRunId }, { subscribe: false, forceRefetch: true }));
    const timer = setTimeout(() => request.abort(), STATUS_TIMEOUT_MS);
    const { data } = await request;
    clearTimeout(timer);
    const isPublic = data ? data.status === 'approved' : event === 'approved';
    if (isPublic) return `/home-runs/${homeRunId}`;
    return data ? `/submissions?playerId=${data.playerId}` : '/my-players';
}

/** Opens the home run of each tapped notification, including the one that launched the app. */
export function useNotificationTaps(): void {
    const { notifications } = useAdapters();
    const dispatch = useAppDispatch();

    useEffect(
        () =>
            notifications.subscribeToTaps(async (payload) => {
                const { data } = notificationDataSchema.safeParse(payload);
                if (data) router.navigate(await getDestination(data, dispatch));
            }),
        [notifications, dispatch]
    );
}
