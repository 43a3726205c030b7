import { MAX_NAME_LENGTH } from './limits.ts';

// Hermes has no Intl.Segmenter, so a grapheme is matched as a letter followed by its combining marks.
// Modifier letters, such as the Hawaiian ʻokina, are not initials.
const FIRST_LETTER_PATTERN = /(?!\p{Lm})\p{L}\p{M}*/u;
// U+200C and U+200D, the zero-width non-joiner and joiner, are part of Persian and Indic spelling.
const NAME_PATTERN = /^(?:[\p{L}\p{M} .,'’‘´`·・‐‑–-]|\u200C|\u200D)+$/u;
// Soft hyphens, zero-width spaces, direction controls and Hangul fillers. Pasted text contains them, and they show nothing.
const INVISIBLE_CHARACTER_PATTERN = /[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\u3164\uFFA0]/g;

/** Removes invisible characters, applies NFC, trims, and collapses each run of whitespace to one space. */
export function normalizeText(text: string): string {
    return text.replace(INVISIBLE_CHARACTER_PATTERN, '').normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Accepts letters of any script with spaces, periods, commas, apostrophes and hyphens. Expects normalized text. */
export function isValidName(name: string): boolean {
    return name.length <= MAX_NAME_LENGTH && NAME_PATTERN.test(name) && FIRST_LETTER_PATTERN.test(name);
}

export function getInitial(name: string): string {
    return FIRST_LETTER_PATTERN.exec(name)?.[0].toUpperCase() ?? '';
}

/** Autofill and habit put a full name into the first-name field, which would publish the last name. */
function removeLastName(firstName: string, lastName: string): string {
    const suffix = ` ${lastName}`;
    return firstName.toLowerCase().endsWith(suffix.toLowerCase()) ? firstName.slice(0, -suffix.length) : firstName;
}

/** The only form of a player's name that is public: "Sam R." */
export function getDisplayName({ firstName, lastName }: { firstName: string; lastName: string }): string {
    return `${removeLastName(firstName, lastName)} ${getInitial(lastName)}.`;
}
