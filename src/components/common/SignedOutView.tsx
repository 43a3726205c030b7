import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, type EmptyStateProps } from './EmptyState';

/** Stands in for a screen that needs an account. Sign-in opens above that screen and returns to it. */
export function SignedOutView(
    props: Pick<EmptyStateProps, 'artwork' | 'icon' | 'title' | 'message' | 'secondaryAction'>
): ReactElement {
    return <EmptyState {...props} action={{ label: 'Sign in', onPress: () => router.push('/sign-in') }} />;
}
