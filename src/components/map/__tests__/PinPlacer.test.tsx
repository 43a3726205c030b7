import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { PaperProvider } from 'react-native-paper';
import { Provider } from 'react-redux';

import { AdaptersProvider } from '../../../adapters';
import { FEET_PER_METER } from '../../../domain';
import { connectivityChanged } from '../../../state/network/networkSlice';
import { createStore } from '../../../state/store';
import { lightTheme } from '../../../styles';
import { createTestAdapters } from '../../../testing/createTestAdapters';
import { BEARINGS, movePosition } from '../../../utils/bearing';
import { getMetersPerPoint } from '../../../utils/mapProjection';
import * as touchableModule from '../../common/Touchable';
import { PinPlacer } from '../PinPlacer';

// An icon whose font is not loaded updates after the test has ended.
jest.mock('expo-font', () => ({ isLoaded: () => true }));

const BALLPARK = { name: 'Pattison Park', lat: 30.2, lng: -93.3 };
const PLATE = movePosition(BALLPARK, BEARINGS.south, 120);
const NO_PINS = { plate: null, landing: null, pinSource: 'satellite' };

function createPins(distanceFt, plate = PLATE) {
    return { plate, landing: movePosition(plate, BEARINGS.north, distanceFt), pinSource: 'satellite' };
}

function renderPinPlacer(initialValue, props = {}) {
    const handlers = { onChange: jest.fn(), onNext: jest.fn(), onAddField: jest.fn() };
    const adapters = createTestAdapters({ SatelliteMap: (mapProps) => <View testID="satellite" {...mapProps} /> });
    const store = createStore({ adapters, httpClient: axios.create() });
    render(
        <Provider store={store}>
            <AdaptersProvider adapters={adapters}>
                <GestureHandlerRootView>
                    <PaperProvider theme={lightTheme}>
                        <PinPlacer ballpark={BALLPARK} initialValue={initialValue} nextLabel="Next" {...handlers} {...props} />
                    </PaperProvider>
                </GestureHandlerRootView>
            </AdaptersProvider>
        </Provider>
    );
    fireEvent(screen.getByTestId('pin-map'), 'layout', { nativeEvent: { layout: { width: 390, height: 500 } } });
    return { ...handlers, store };
}

const getButton = (name) => screen.getByRole('button', { name });
const getDistance = () => screen.getByTestId('pin-distance');

function getNorthwardDrag(distanceFt) {
    const metersPerPoint = getMetersPerPoint(screen.getByTestId('satellite').props.targetCamera);
    return { translationX: 0, translationY: -distanceFt / FEET_PER_METER / metersPerPoint };
}

/** One frame of a drag. `fireGestureHandler` always completes the gesture. */
function updateDrag(distanceFt) {
    act(() => getByGestureTestId('landing-drag').handlers.onUpdate(getNorthwardDrag(distanceFt)));
}

function holdButton(name, durationMs) {
    fireEvent(getButton(name), 'longPress');
    act(() => jest.advanceTimersByTime(durationMs));
    fireEvent(getButton(name), 'pressOut');
}

beforeEach(() => jest.useFakeTimers());

test('a drag commits one move', () => {
    const { onChange } = renderPinPlacer(createPins(250));
    act(() => fireGestureHandler(getByGestureTestId('landing-drag'), [5, 10, 20].map(getNorthwardDrag)));
    expect(getDistance()).toHaveAccessibleName('270 feet');
    expect(onChange).toHaveBeenCalledTimes(1);
});

test('a frame of a drag renders the map and the distance, but no control', () => {
    const touchable = jest.spyOn(touchableModule, 'Touchable');
    renderPinPlacer(createPins(250));
    const initialShapes = screen.getByTestId('satellite').props.shapes;
    expect(touchable).toHaveBeenCalled();
    touchable.mockClear();

    updateDrag(15);

    expect(getDistance()).toHaveAccessibleName('265 feet');
    expect(screen.getByTestId('satellite').props.shapes.lines).not.toEqual(initialShapes.lines);
    expect(touchable).not.toHaveBeenCalled();
});

test('a nudge moves the active pin by one foot', () => {
    renderPinPlacer(createPins(250));
    fireEvent.press(screen.getByRole('radio', { name: 'Home plate' }));
    fireEvent.press(getButton('Move home plate 1 foot south'));
    expect(getDistance()).toHaveAccessibleName('251 feet');
});

test('a held nudge repeats', () => {
    renderPinPlacer(createPins(250));
    holdButton('Move landing spot 1 foot north', 700);
    expect(getDistance()).toHaveAccessibleName('261 feet');
});

test('one undo reverts a whole held nudge', () => {
    renderPinPlacer(createPins(250));
    holdButton('Move landing spot 1 foot north', 700);
    fireEvent.press(getButton('Undo'));
    expect(getDistance()).toHaveAccessibleName('250 feet');
});

test('both pins can be placed and moved without a gesture', () => {
    renderPinPlacer(NO_PINS);
    for (const name of ['Drop a pin at the center', 'Confirm home plate', 'Drop a pin at 200 ft']) fireEvent.press(getButton(name));
    fireEvent(getButton('Move landing spot 1 foot north'), 'accessibilityAction');
    expect(getDistance()).toHaveAccessibleName('220 feet');
});

test.each([
    [99, 0],
    [100, 1],
    [450, 1],
    [451, 0],
])('at %d ft, Next is called %d times', (distanceFt, expectedCount) => {
    const { onNext } = renderPinPlacer(createPins(distanceFt));
    fireEvent.press(getButton('Next'));
    expect(onNext).toHaveBeenCalledTimes(expectedCount);
});

test('a home plate far from the ballpark blocks Next and offers to add the field', () => {
    const plate = movePosition(BALLPARK, BEARINGS.east, 900);
    const { onAddField } = renderPinPlacer(createPins(250, plate));
    fireEvent.press(getButton('Add this field'));
    expect(onAddField).toHaveBeenCalledWith(plate);
    expect(getButton('Next')).toBeDisabled();
});

test('a suggested home plate only needs confirming', () => {
    renderPinPlacer(NO_PINS, { suggestedPlate: PLATE });
    fireEvent.press(getButton('Confirm home plate'));
    fireEvent.press(screen.getByTestId('satellite'), createPins(280).landing);
    expect(getDistance()).toHaveAccessibleName('280 feet');
});

test('the camera closes in on a new home plate', () => {
    renderPinPlacer(NO_PINS);
    fireEvent.press(screen.getByTestId('satellite'), PLATE);
    expect(screen.getByTestId('satellite').props.targetCamera).toEqual({ center: PLATE, zoom: 19.5 });
});

test('the camera frames a new landing pin at under one foot per point', () => {
    renderPinPlacer({ ...NO_PINS, plate: PLATE });
    fireEvent.press(screen.getByTestId('satellite'), createPins(280).landing);
    expect(getMetersPerPoint(screen.getByTestId('satellite').props.targetCamera) * FEET_PER_METER).toBeLessThan(1);
});

test('the camera stays still while a pin is adjusted', () => {
    renderPinPlacer(createPins(250));
    const { targetCamera } = screen.getByTestId('satellite').props;
    fireEvent.press(screen.getByTestId('satellite'), createPins(280).landing);
    expect(screen.getByTestId('satellite').props.targetCamera).toBe(targetCamera);
});

test('the grid is suggested when imagery does not load', () => {
    renderPinPlacer(NO_PINS);
    act(() => jest.advanceTimersByTime(10_000));
    expect(getButton('Measure on a grid instead')).toBeOnTheScreen();
});

test('the grid is not suggested once imagery has loaded', () => {
    renderPinPlacer(NO_PINS);
    fireEvent(screen.getByTestId('satellite'), 'load');
    act(() => jest.advanceTimersByTime(10_000));
    expect(screen.queryByText('Measure on a grid instead')).toBeNull();
});

test('the grid is suggested while offline', () => {
    const { store } = renderPinPlacer(NO_PINS);
    act(() => store.dispatch(connectivityChanged(false)));
    expect(getButton('Measure on a grid instead')).toBeOnTheScreen();
});

test('a move on the grid reports its pinSource', () => {
    const { onChange } = renderPinPlacer(createPins(250));
    fireEvent.press(getButton('Switch to grid'));
    fireEvent.press(getButton('Move landing spot 1 foot east'));
    expect(onChange).toHaveBeenLastCalledWith(expect.objectContaining({ pinSource: 'grid' }));
});
