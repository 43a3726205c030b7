import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import MapView, { type Camera, Circle, type LatLng, Marker, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { Position } from '../../domain';
import { getZoomForSpan, MAX_ZOOM, MIN_ZOOM } from '../../utils/mapProjection';
import type { MapCamera, MapShapes, MapSurfaceProps } from '../types';

const CAMERA_ANIMATION_MS = 250;
// On iOS, `image` is wrapped in a view that the map redraws on every frame. Android has no `icon`.
const BITMAP_PROP = Platform.OS === 'ios' ? 'icon' : 'image';
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lng }: Position): LatLng {
    return { latitude: lat, longitude: lng };
}

function toPosition({ latitude, longitude }: LatLng): Position {
    return { lat: latitude, lng: longitude };
}

function toNativeCamera({ center, zoom }: MapCamera): Camera {
    return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

/**
 * On Android, a child inserted before others overwrites their entry in the map's list (`safeAddFeature` in MapView.java),
 * and a later removal then hits the wrong shape. This key remounts all shapes in order whenever the set changes.
 */
function getShapesKey({ circles, lines, markers }: MapShapes): string {
    return [...circles, ...lines, ...markers].map(({ id }) => id).join();
}

function Shapes({ circles, lines, markers }: MapShapes): ReactElement {
    return (
        <>
            {circles.map(({ id, center, radiusM, color }) => (
                <Circle key={id} center={toLatLng(center)} radius={radiusM} strokeColor={color} strokeWidth={1} />
            ))}
            {lines.map(({ id, from, to, color, width }, index) => (
                <Polyline
                    key={id}
                    coordinates={[from, to].map(toLatLng)}
                    strokeColor={color}
                    strokeWidth={width}
                    zIndex={index + 1}
                />
            ))}
            {/* Bitmap markers: markers with child views are rasterized repeatedly and can vanish on iOS. */}
            {markers.map(({ id, position, image }, index) => (
                <Marker
                    key={id}
                    coordinate={toLatLng(position)}
                    {...{ [BITMAP_PROP]: image }}
                    anchor={CENTER_ANCHOR}
                    tappable={false}
                    zIndex={lines.length + index + 1}
                />
            ))}
        </>
    );
}

export function SatelliteMap({
    size,
    targetCamera,
    shapes,
    isInteractive,
    onCameraChange,
    onPress,
    onLoad,
}: MapSurfaceProps): ReactElement {
    const mapRef = useRef<MapView>(null);
    const [initialCamera] = useState(() => toNativeCamera(targetCamera));
    const [isReady, setIsReady] = useState(false);
    const isMotionReduced = useReducedMotion();

    useEffect(() => {
        if (!isReady) return;
        if (isMotionReduced) mapRef.current?.setCamera(toNativeCamera(targetCamera));
        else mapRef.current?.animateCamera(toNativeCamera(targetCamera), { duration: CAMERA_ANIMATION_MS });
    }, [isReady, isMotionReduced, targetCamera]);

    return (
        <MapView
            ref={mapRef}
            style={size}
            provider={PROVIDER_GOOGLE}
            mapType="satellite"
            initialCamera={initialCamera}
            minZoomLevel={MIN_ZOOM}
            maxZoomLevel={MAX_ZOOM}
            scrollEnabled={isInteractive}
            zoomEnabled={isInteractive}
            // The projection that positions the drag handles assumes a north-up, untilted and unpadded camera.
            rotateEnabled={false}
            pitchEnabled={false}
            paddingAdjustmentBehavior="never"
            toolbarEnabled={false}
            moveOnMarkerPress={false}
            showsMyLocationButton={false}
            onMapReady={() => setIsReady(true)}
            onMapLoaded={onLoad}
            onPress={({ nativeEvent }) => onPress?.(toPosition(nativeEvent.coordinate))}
            // Android ignores `tappable`, so a tap on a ring label arrives here, with the label's coordinate.
            onMarkerPress={({ nativeEvent }) => onPress?.(toPosition(nativeEvent.coordinate))}
            onRegionChangeComplete={(region) => {
                // The region is empty until the native view has been laid out.
                if (region.longitudeDelta <= 0) return;
                onCameraChange?.({ center: toPosition(region), zoom: getZoomForSpan(region.longitudeDelta, size.width) });
            }}
        >
            <Shapes key={getShapesKey(shapes)} {...shapes} />
        </MapView>
    );
}
