import { sql } from 'kysely';

import type { Database } from '../../database/database.ts';
import { STATE_CODES, STATE_NAMES } from '../../domain/index.ts';

const MAX_TERM_COUNT = 10;
const MIN_CORRECTABLE_LENGTH = 4;
const MAX_CORRECTABLE_LENGTH = 20;
const LAST_CODE_POINT = '\u{10FFFF}';
const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

const SYNONYM_GROUPS = [
    ['st', 'saint'],
    ['mt', 'mount'],
    ['ft', 'fort'],
    ['jr', 'junior'],
    ['hs', 'high'],
    ['field', 'fields'],
];

/** Words that people add to a name that does not contain them. */
const GENERIC_WORDS = new Set(
    `and at ball ballfield ballfields ballpark baseball complex diamond field fields in league little near of park pk softball
    sports stadium the usa youth`.split(/\s+/)
);
/** A field number or a ZIP code. */
const NUMBER_PATTERN = /^\d+$/;
const MAX_NAME_PARTICLE_LENGTH = 2;

const STATE_WORDS = STATE_CODES.map((code) => ({ code, words: `${code} ${STATE_NAMES[code]}`.toLowerCase().split(' ') }));

/** One word of a query. It matches any stored word that starts with `word` or equals one of `alternatives`. */
export interface SearchTerm {
    word: string;
    alternatives: string[];
    /** An estimate of the ballparks that it matches. A state or a synonym counts as infinitely many. */
    matchCount: number;
}

function findStateCodes(matchesWord: (stateWord: string) => boolean): string[] {
    return STATE_WORDS.filter(({ words }) => words.some(matchesWord)).map(({ code }) => code);
}

function createTerm(word: string, prefixCount: number, previousWord: string | undefined): SearchTerm {
    const synonyms = SYNONYM_GROUPS.find((group) => group.includes(word))?.filter((synonym) => !synonym.startsWith(word)) ?? [];
    const stateCodes = findStateCodes((stateWord) => stateWord.startsWith(word));
    // "O'Fallon" and "McAllister" are stored as one word, and are also typed as "o fallon" and "mc allister".
    const joinedWords = previousWord && previousWord.length <= MAX_NAME_PARTICLE_LENGTH ? [previousWord + word] : [];
    return {
        word,
        alternatives: [...synonyms, ...stateCodes, ...joinedWords],
        matchCount: synonyms.length + stateCodes.length > 0 ? Infinity : prefixCount,
    };
}

/** One term per distinct word, in the order of their last occurrence. */
export async function parseTerms(db: Database, text: string): Promise<SearchTerm[]> {
    const { rows } = await sql<{ lexeme: string; prefixCount: number }>`
        SELECT lexeme, (
            SELECT coalesce(sum(ballpark_count), 0) FROM ballpark_words WHERE word >= lexeme AND word < lexeme || ${LAST_CODE_POINT}
        ) AS prefix_count
        FROM unnest(split_search_words(${text})) ORDER BY positions[cardinality(positions)] LIMIT ${MAX_TERM_COUNT}
    `.execute(db);
    return rows.map(({ lexeme, prefixCount }, index) => createTerm(lexeme, prefixCount, rows[index - 1]?.lexeme));
}

export function removeGenericTerms(terms: SearchTerm[]): SearchTerm[] {
    return terms.filter(({ word }) => !GENERIC_WORDS.has(word) && !NUMBER_PATTERN.test(word));
}

/** Every spelling that is one deletion, transposition, substitution or insertion away from `word`. */
function listSingleEdits(word: string): string[] {
    if (word.length < MIN_CORRECTABLE_LENGTH || word.length > MAX_CORRECTABLE_LENGTH) {
        return [];
    }
    return Array.from({ length: word.length + 1 }, (_, index) => {
        const [head, tail] = [word.slice(0, index), word.slice(index)];
        return [
            head + tail.slice(1),
            head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
            ...ALPHABET.flatMap((letter) => [head + letter + tail.slice(1), head + letter + tail]),
        ];
    }).flat();
}

/** Adds the stored words and state names that are one typo away, to each term with at most `maxMatchCount` matches. */
export async function addCorrections(db: Database, terms: SearchTerm[], maxMatchCount: number): Promise<SearchTerm[]> {
    const editsByTerm = terms.map(({ word, matchCount }) => new Set(matchCount <= maxMatchCount ? listSingleEdits(word) : []));
    const spellings = editsByTerm.flatMap((edits) => [...edits]).join(' ');
    if (spellings === '') return terms;
    const knownWords = await db
        .selectFrom('ballparkWords')
        .selectAll()
        // The subquery hides the list from the planner, which would estimate each of its elements.
        .where('word', '=', sql<string>`ANY((SELECT string_to_array(${spellings}, ' '))::text[])`)
        .execute();
    return terms.map(({ word, alternatives, matchCount }, index) => {
        const isEdit = (spelling: string): boolean => spelling !== word && editsByTerm[index]?.has(spelling) === true;
        const corrections = knownWords.filter((row) => isEdit(row.word));
        const stateCodes = findStateCodes(isEdit);
        return {
            word,
            alternatives: [...alternatives, ...corrections.map((row) => row.word), ...stateCodes],
            matchCount: stateCodes.length > 0 ? Infinity : corrections.reduce((sum, row) => sum + row.ballparkCount, matchCount),
        };
    });
}

/** `split_search_words` removes quotes and backslashes, so a word needs no escaping inside a `tsquery` literal. */
export function formatTsQuery(terms: SearchTerm[], match: 'prefix' | 'wholeWord' | 'wholeWordInName'): string {
    const suffix = { prefix: ':*', wholeWord: '', wholeWordInName: ':A' }[match];
    const alternativeSuffix = match === 'wholeWordInName' ? ':A' : '';
    return terms
        .map(({ word, alternatives }) => [`'${word}'${suffix}`, ...alternatives.map((other) => `'${other}'${alternativeSuffix}`)])
        .map((choices) => `(${choices.join(' | ')})`)
        .join(' & ');
}
