import { describe, expect, test } from 'vitest';

import { getDisplayName, isValidName, MAX_NAME_LENGTH, normalizeText } from '../../src/domain/index.ts';

describe('getDisplayName', () => {
    test.each([
        ['Sam', 'Rivera', 'Sam R.'],
        ['Sam Rivera', 'rivera', 'Sam R.'],
        ['Ashlee', 'Lee', 'Ashlee L.'],
        ['Zoë', "O'Brien", 'Zoë O.'],
        ['Luis', 'de la Cruz', 'Luis D.'],
        ['Mary-Kate', 'álvarez', 'Mary-Kate Á.'],
        ['Kai', '‘Opunui', 'Kai O.'],
        ['Kai', 'ʻOpunui', 'Kai O.'],
        ['Ade', 'ọ̀ṣun', 'Ade Ọ̀.'],
        ['翔平', '大谷', '翔平 大.'],
        ['Yuki', '𠮷田', 'Yuki 𠮷.'],
    ])('formats %s %s as %s', (firstName, lastName, expected) => {
        expect(getDisplayName({ firstName, lastName })).toBe(expected);
    });
});

describe('normalizeText', () => {
    test('trims and collapses whitespace', () => {
        expect(normalizeText(' \tde  la\u00a0Cruz\n')).toBe('de la Cruz');
    });

    test('removes the direction controls and zero-width spaces of pasted text', () => {
        expect(normalizeText('\u202aJosé\u200b\u202c')).toBe('José');
    });

    test('composes a combining accent', () => {
        expect(normalizeText('Zoe\u0308')).toBe('Zo\u00eb');
    });
});

describe('isValidName', () => {
    test.each([
        "O'Brien",
        'O’Brien',
        'Zoë',
        'de la Cruz',
        'Smith-Jones',
        'Griffey, Jr.',
        'J.T.',
        'प्रिया',
        '大谷',
        'علی\u200cرضا',
        'ジョン・ポール',
        'D´Andre',
        'Ana–Lu',
    ])('accepts %s', (name) => {
        expect(isValidName(name)).toBe(true);
    });

    test.each(['', "-'.", 'Sam 555-0100', '<b>Sam</b>', 'sam@example.com', 'Sam ⚾'])('rejects "%s"', (name) => {
        expect(isValidName(name)).toBe(false);
    });

    test('rejects a name longer than MAX_NAME_LENGTH', () => {
        expect(isValidName('a'.repeat(MAX_NAME_LENGTH + 1))).toBe(false);
    });
});
