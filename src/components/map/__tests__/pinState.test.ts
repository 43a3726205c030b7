import { offsetPosition } from '../../../domain';
import { createPinState, getPlacement, isPlateTooFar, reducePins } from '../pins/pinState';

const PLATE = { lat: 30, lng: -93 };
const LANDING = { lat: 30.0008, lng: -93 };
const ELSEWHERE = { lat: 30.0001, lng: -93.0001 };

const movePlate = { type: 'move', pin: 'plate', position: PLATE };
const moveLanding = { type: 'move', pin: 'landing', position: LANDING };
const suggestPlate = { type: 'suggestPlate', position: ELSEWHERE };
const showGrid = { type: 'setSurface', surface: 'grid' };
const showSatellite = { type: 'setSurface', surface: 'satellite' };
const undo = { type: 'undo' };
const reset = { type: 'reset' };

function applyActions(...actions) {
    return actions.reduce(reducePins, createPinState({ plate: null, landing: null, pinSource: 'satellite' }));
}

test('the landing pin cannot be selected before home plate is placed', () => {
    expect(applyActions({ type: 'select', pin: 'landing' }).activePin).toBe('plate');
});

test('a known home plate starts on the landing pin', () => {
    expect(createPinState({ plate: PLATE, landing: null, pinSource: 'satellite' }).activePin).toBe('landing');
});

test('moving a pin selects it', () => {
    expect(applyActions(movePlate, moveLanding, movePlate).activePin).toBe('plate');
});

test('undo reverts only the last move', () => {
    expect(applyActions(movePlate, moveLanding, undo).pins).toEqual({ plate: PLATE, landing: null });
});

test('undo without history changes nothing', () => {
    expect(applyActions(undo)).toEqual(applyActions());
});

test('reset clears both pins and returns to home plate', () => {
    expect(applyActions(movePlate, moveLanding, reset)).toMatchObject({ pins: { plate: null, landing: null }, activePin: 'plate' });
});

test('undo reverts a reset', () => {
    expect(applyActions(movePlate, moveLanding, reset, undo).pins).toEqual({ plate: PLATE, landing: LANDING });
});

test('a suggestion fills an empty home plate', () => {
    expect(applyActions(suggestPlate).pins.plate).toEqual(ELSEWHERE);
});

test('a late suggestion does not move a placed home plate', () => {
    expect(applyActions(movePlate, suggestPlate).pins.plate).toEqual(PLATE);
});

test('a suggestion does not return after a reset', () => {
    expect(applyActions(suggestPlate, reset, suggestPlate).pins.plate).toBeNull();
});

test.each([
    ['a pin was placed on the grid', [movePlate, showGrid, moveLanding], 'grid'],
    ['the grid was only viewed', [movePlate, moveLanding, showGrid], 'satellite'],
    ['imagery was only viewed afterwards', [showGrid, movePlate, moveLanding, showSatellite], 'grid'],
    ['each grid pin was moved again on imagery', [movePlate, showGrid, moveLanding, showSatellite, moveLanding], 'satellite'],
    ['the grid move was undone', [movePlate, moveLanding, showGrid, moveLanding, undo], 'satellite'],
])('pinSource when %s', (_name, actions, expected) => {
    expect(getPlacement(applyActions(...actions)).pinSource).toBe(expected);
});

test.each([
    [249, false],
    [251, true],
])('home plate %d m from the ballpark is too far: %s', (northM, expected) => {
    expect(isPlateTooFar(offsetPosition(PLATE, { eastM: 0, northM }), PLATE)).toBe(expected);
});
