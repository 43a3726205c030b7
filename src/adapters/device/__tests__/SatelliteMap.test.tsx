import { fireEvent, render, screen } from '@testing-library/react-native';

import { SatelliteMap } from '../SatelliteMap';

const mockAnimateCamera = jest.fn();

jest.mock('react-native-maps', () => {
    const { Component } = jest.requireActual('react');
    const { View } = jest.requireActual('react-native');
    class MapView extends Component {
        animateCamera = mockAnimateCamera;
        render() {
            return <View testID="map" {...this.props} />;
        }
    }
    return { __esModule: true, default: MapView, Marker: 'Marker', PROVIDER_GOOGLE: 'google' };
});
jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => false }));

const COORDINATE = { latitude: 30, longitude: -93 };
const PLATE = { id: 'plate', position: { lat: 30, lng: -93 }, image: 1, size: 56 };

function createMap(markers, handlers = {}) {
    return (
        <SatelliteMap
            size={{ width: 256, height: 400 }}
            targetCamera={{ center: { lat: 30, lng: -93 }, zoom: 18 }}
            shapes={{ markers, lines: [], circles: [] }}
            isInteractive
            {...handlers}
        />
    );
}

function renderMap() {
    const handlers = { onPress: jest.fn(), onCameraChange: jest.fn() };
    render(createMap([], handlers));
    return { ...handlers, map: screen.getByTestId('map') };
}

test('shows north-up Google satellite imagery', () => {
    expect(renderMap().map.props).toMatchObject({
        provider: 'google',
        mapType: 'satellite',
        rotateEnabled: false,
        pitchEnabled: false,
    });
});

test('moves the camera only once the map is ready', () => {
    const { map } = renderMap();
    expect(mockAnimateCamera).not.toHaveBeenCalled();
    fireEvent(map, 'mapReady');
    expect(mockAnimateCamera).toHaveBeenCalledWith({ center: COORDINATE, zoom: 18, heading: 0, pitch: 0 }, expect.anything());
});

test('derives the zoom from the visible region', () => {
    const { map, onCameraChange } = renderMap();
    fireEvent(map, 'regionChangeComplete', { ...COORDINATE, longitudeDelta: 360 / 2 ** 19 });
    expect(onCameraChange).toHaveBeenCalledWith({ center: { lat: 30, lng: -93 }, zoom: 19 });
});

test('ignores the empty region of a map that has no layout yet', () => {
    const { map, onCameraChange } = renderMap();
    fireEvent(map, 'regionChangeComplete', { latitude: 0, longitude: 0, longitudeDelta: 0 });
    expect(onCameraChange).not.toHaveBeenCalled();
});

test('reports the position of a tap', () => {
    const { map, onPress } = renderMap();
    fireEvent.press(map, { nativeEvent: { coordinate: COORDINATE } });
    expect(onPress).toHaveBeenCalledWith({ lat: 30, lng: -93 });
});

test('reports a tap that a marker intercepts', () => {
    const { map, onPress } = renderMap();
    fireEvent(map, 'markerPress', { nativeEvent: { coordinate: COORDINATE } });
    expect(onPress).toHaveBeenCalledWith({ lat: 30, lng: -93 });
});

test('keeps a moved marker mounted', () => {
    render(createMap([PLATE]));
    const marker = screen.UNSAFE_getByType('Marker');
    screen.rerender(createMap([{ ...PLATE, position: { lat: 31, lng: -93 } }]));
    expect(screen.UNSAFE_getByType('Marker') === marker).toBe(true);
});

test('never inserts a shape before a mounted one', () => {
    render(createMap([PLATE]));
    const marker = screen.UNSAFE_getByType('Marker');
    screen.rerender(createMap([{ ...PLATE, id: 'label' }, PLATE]));
    expect(screen.UNSAFE_getAllByType('Marker').includes(marker)).toBe(false);
});
