import type { ReactElement } from 'react';

import { useAppSelector } from '../../state/hooks';
import { selectIsOnline } from '../../state/network/networkSlice';
import { Banner } from './Banner';

interface OfflineBannerProps {
    message?: string;
    /** Defaults to the device being offline. Set it to also cover a server that cannot be reached. */
    visible?: boolean;
}

export function OfflineBanner({ message, visible }: OfflineBannerProps): ReactElement | null {
    const isOnline = useAppSelector(selectIsOnline);

    if (!(visible ?? !isOnline)) {
        return null;
    }
    return <Banner fullWidth tone="warning" icon="cloud-off-outline" title="You're offline." message={message} />;
}
