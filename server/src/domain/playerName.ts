import { MAX_NAME_LENGTH } from './limits.ts';

// Hermes has no Intl.Segmenter, so a grapheme is matched as a letter followed by its combining marks.
// Modifier letters, such as the Hawaiian ʻokina, are not initials.
const FIRST_LETTER_PATTERN = /(?!\p{Lm})\p{L}\p{M}*/u;
const NAME_PATTERN = /^[\p{L}\p{M} .,'’‘·‐-]+$/u;

/** Applies NFC, trims, and collapses each run of whitespace to one space. */
export function normalizeText(text: string): string {
    return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Accepts letters of any script with spaces, periods, commas, apostrophes and hyphens. Expects normalized text. */
export function isValidName(name: string): boolean {
    return name.length <= MAX_NAME_LENGTH && NAME_PATTERN.test(name) && FIRST_LETTER_PATTERN.test(name);
}

export function getInitial(name: string): string {
    return FIRST_LETTER_PATTERN.exec(name)?.[0].toUpperCase() ?? '';
}

/** The only form of a player's name that is public: "Sam R." */
export function getDisplayName({ firstName, lastName }: { firstName: string; lastName: string }): string {
    return `${firstName} ${getInitial(lastName)}.`;
}
