import type { ImageRequireSource } from 'react-native';

import type { Position } from '../../domain';

/** A north-up Web Mercator camera. At `zoom`, the world is 256 × 2^zoom points wide. */
export interface MapCamera {
    center: Position;
    zoom: number;
}

export interface MapSize {
    width: number;
    height: number;
}

/** A square image centered on its position. Later markers are drawn above earlier ones. */
export interface MapMarker {
    id: string;
    position: Position;
    image: ImageRequireSource;
    /** The width of `image` in points. */
    size: number;
}

export interface MapLine {
    id: string;
    from: Position;
    to: Position;
    color: string;
    width: number;
}

export interface MapCircle {
    id: string;
    center: Position;
    radiusM: number;
    color: string;
}

export interface MapShapes {
    markers: MapMarker[];
    lines: MapLine[];
    circles: MapCircle[];
}

export interface MapSurfaceProps {
    size: MapSize;
    /** The map moves to this camera whenever the object changes. In between, gestures move it freely. */
    targetCamera: MapCamera;
    shapes: MapShapes;
    isInteractive: boolean;
    /** Reports the camera each time it comes to rest. */
    onCameraChange?: (camera: MapCamera) => void;
    onPress?: (position: Position) => void;
    /** Imagery has loaded. There is no error event: on Android this never fires offline. */
    onLoad?: () => void;
}
