import { PLAYER } from '../../../testing/accountFixtures';
import { createPlayerFormSchema, getDefaultValues } from '../playerFormSchema';

const CURRENT_YEAR = 2026;

function parseForm(overrides, savedYear) {
    return createPlayerFormSchema(CURRENT_YEAR, savedYear).safeParse({ ...getDefaultValues(PLAYER), ...overrides });
}

test.each([
    ['  de  la Cruz ', 'de la Cruz'],
    ['O’Brien', 'O’Brien'],
    ['Zoe\u0308', 'Zoë'],
    ['大谷', '大谷'],
])('the name %j is saved as %j', (lastName, expected) => {
    expect(parseForm({ lastName }).data.lastName).toBe(expected);
});

test.each([
    ['   ', 'Enter a first name.'],
    ['Sam #7', 'Use letters only. Spaces, hyphens and apostrophes are fine.'],
    ['a'.repeat(41), 'Use 40 characters or fewer.'],
])('the name %j is refused with its cause', (firstName, expected) => {
    expect(parseForm({ firstName }).error.issues[0].message).toBe(expected);
});

test.each(['2008', '2022', ' 2014 '])('the birth year %j is accepted', (birthYear) => {
    expect(parseForm({ birthYear }).success).toBe(true);
});

test.each(['', '14', '2007', '2023', '2e03'])('the birth year %j is refused with the valid range', (birthYear) => {
    expect(parseForm({ birthYear }).error.issues[0].message).toBe('Enter a year from 2008 to 2022.');
});

test('a saved birth year stays valid after the player ages out', () => {
    expect(parseForm({ birthYear: '2005' }, 2005).success).toBe(true);
});

test('a new player starts with no birthday choice and no consent', () => {
    expect(getDefaultValues(undefined)).toMatchObject({ bornAfterMay1: undefined, consentConfirmed: false });
});
