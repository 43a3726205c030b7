import type { ReactElement } from 'react';

import { Text } from '../common';

/** The Open Database License requires this credit wherever ballpark data is shown. */
export function BallparkAttribution(): ReactElement {
    return (
        <Text variant="caption" color="textMuted" align="center">
            Ballpark data © OpenStreetMap contributors
        </Text>
    );
}
