import { type ReactElement, useMemo } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type MapShapes, type MapSize, useAdapters } from '../../adapters';
import type { Position } from '../../domain';
import { fitCamera } from '../../utils/mapProjection';
import { MapFrame } from './MapFrame';

const MARGIN = 32;
const MAX_FIT_ZOOM = 19;

export interface MapLayoutProps {
    /** Points at the top that stay free of pins, for buttons that float over the map. */
    topInset?: number;
    /** Allows panning and zooming. Leave it off inside a scroll view. */
    isInteractive?: boolean;
    /** Must give the map a height. */
    style?: StyleProp<ViewStyle>;
}

interface FittedMapProps extends MapLayoutProps {
    label: string;
    /** A new array moves the camera. */
    visiblePositions: Position[];
    shapes: MapShapes;
}

function FittedSurface(props: FittedMapProps & { size: MapSize }): ReactElement {
    const { visiblePositions, shapes, size, topInset = 0, isInteractive = false } = props;
    const { SatelliteMap } = useAdapters();
    const camera = useMemo(
        () =>
            fitCamera(
                visiblePositions,
                size,
                { top: MARGIN + topInset, right: MARGIN, bottom: MARGIN, left: MARGIN },
                MAX_FIT_ZOOM
            ),
        [visiblePositions, size, topInset]
    );
    return <SatelliteMap size={size} targetCamera={camera} shapes={shapes} isInteractive={isInteractive} />;
}

/** A satellite map that frames `visiblePositions` and reads as one image to a screen reader. */
export function FittedMap(props: FittedMapProps): ReactElement {
    return (
        <MapFrame accessible role="img" aria-label={props.label} style={[!props.isInteractive && styles.static, props.style]}>
            {(size) => <FittedSurface {...props} size={size} />}
        </MapFrame>
    );
}

const styles = StyleSheet.create({
    static: { pointerEvents: 'none' },
});
