import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { StatusPill } from './Pills';

interface VerifiedBadgeProps {
    variant?: 'icon' | 'pill';
    /** Brightens the icon for a navy surface. */
    onHeader?: boolean;
}

export function VerifiedBadge({ variant = 'icon', onHeader = false }: VerifiedBadgeProps): ReactElement {
    if (variant === 'pill') {
        return <StatusPill tone="success" icon="check-decagram" label="Verified" />;
    }
    return (
        <View accessible role="img" aria-label="Verified">
            <Icon name="check-decagram" size={17} color={onHeader ? 'onHeaderVerified' : 'verified'} />
        </View>
    );
}
