import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { MapSize } from '../../adapters';
import { fieldColors } from '../../styles';

interface MapFrameProps extends Omit<ViewProps, 'children'> {
    children: (size: MapSize) => ReactNode;
}

/** Renders a map once its size is known, because every camera depends on that size. */
export function MapFrame({ style, children, ...props }: MapFrameProps): ReactElement {
    const [size, setSize] = useState<MapSize | null>(null);

    return (
        <View
            {...props}
            style={[styles.frame, style]}
            onLayout={({ nativeEvent: { layout } }) => {
                // A screen that is covered by another can report an empty layout.
                if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
            }}
        >
            {size && <View style={StyleSheet.absoluteFill}>{children(size)}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { overflow: 'hidden', backgroundColor: fieldColors.foulGround },
});
