import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { catchFailure } from '../catchFailure';
import type { Sharing } from '../types';

export const sharing: Sharing = {
    shareText: (message) =>
        catchFailure(async () => {
            const { action } = await Share.share({ message });
            return { status: action === Share.dismissedAction ? 'cancelled' : 'opened' };
        }),

    // expo-sharing accepts only local files.
    shareImage: (url, fileName) =>
        catchFailure(async () => {
            const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), { idempotent: true });
            await shareAsync(file.uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
            return { status: 'opened' };
        }),
};
