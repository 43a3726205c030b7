import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { Distance } from '../common';

/** Counts up while the map draws its line. Screen readers get the final distance at once. */
export function CountUpDistance({ feet }: { feet: number }): ReactElement {
    const progress = useEntranceProgress();

    return (
        <View accessible role="heading" aria-label={`${feet} feet`}>
            <View aria-hidden>
                <Distance feet={Math.round(feet * progress)} size="xl" color="accent" />
            </View>
        </View>
    );
}
