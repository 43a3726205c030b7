import { sql } from 'kysely';

import type { Database } from '../database/database.ts';
import { STATE_CODES, STATE_NAMES } from '../domain/index.ts';

const MAX_TERM_COUNT = 10;
const MIN_CORRECTABLE_LENGTH = 4;
const MAX_CORRECTABLE_LENGTH = 20;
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
    'and at ball ballfield ballfields ballpark baseball complex diamond field fields in near of park softball stadium the'.split(
        ' '
    )
);

const STATE_WORDS = STATE_CODES.map((code) => ({ code, words: STATE_NAMES[code].toLowerCase().split(' ') }));

/** One word of a query. It matches any stored word that starts with `word` or equals one of `alternatives`. */
export interface SearchTerm {
    word: string;
    alternatives: string[];
}

function createTerm(word: string, previousWord: string | undefined): SearchTerm {
    const synonyms = SYNONYM_GROUPS.find((group) => group.includes(word)) ?? [];
    // "O'Fallon" is stored as one word, and is also typed as "o fallon".
    const joinedWords = previousWord?.length === 1 ? [previousWord + word] : [];
    const states = STATE_WORDS.filter(
        ({ code, words }) => code.toLowerCase() === word || words.some((name) => name.startsWith(word))
    );
    return {
        word,
        alternatives: [
            ...synonyms.filter((synonym) => !synonym.startsWith(word)),
            ...joinedWords,
            ...states.map(({ code }) => code),
        ],
    };
}

/** One term per distinct word, in the order of their last occurrence. */
export async function parseTerms(db: Database, text: string): Promise<SearchTerm[]> {
    const { rows } = await sql<{ lexeme: string }>`
        SELECT lexeme FROM unnest(split_search_words(${text})) ORDER BY positions[cardinality(positions)] LIMIT ${MAX_TERM_COUNT}
    `.execute(db);
    return rows.map(({ lexeme }, index) => createTerm(lexeme, rows[index - 1]?.lexeme));
}

export function removeGenericTerms(terms: SearchTerm[]): SearchTerm[] {
    return terms.filter(({ word }) => !GENERIC_WORDS.has(word));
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

/** Adds to each term the stored words and the state names that are one typo away. */
export async function addCorrections(db: Database, terms: SearchTerm[]): Promise<SearchTerm[]> {
    const editsByTerm = terms.map(({ word }) => new Set(listSingleEdits(word)));
    const spellings = editsByTerm.flatMap((edits) => [...edits]).join(' ');
    const knownWords = await db
        .selectFrom('ballparkWords')
        .select('word')
        // The subquery hides the list from the planner, which would estimate each of its elements.
        .where('word', '=', sql<string>`ANY((SELECT string_to_array(${spellings}, ' '))::text[])`)
        .execute();
    return terms.map(({ word, alternatives }, index) => {
        const isEdit = (spelling: string): boolean => spelling !== word && editsByTerm[index]?.has(spelling) === true;
        const states = STATE_WORDS.filter(({ words }) => words.some(isEdit)).map(({ code }) => code);
        return { word, alternatives: [...alternatives, ...knownWords.map((row) => row.word).filter(isEdit), ...states] };
    });
}

/** The term that matches the fewest ballparks, with an upper estimate of that number. */
export async function findRarestTerm(
    db: Database,
    terms: SearchTerm[]
): Promise<{ term: SearchTerm; matchCount: number } | undefined> {
    const { rows } = await sql<{ word: string; matchCount: number }>`
        SELECT term.word, (
            (SELECT coalesce(sum(ballpark_count), 0) FROM ballpark_words WHERE word >= term.word AND word < term.word || chr(1114111))
            + (SELECT coalesce(sum(ballpark_count), 0) FROM ballpark_words WHERE word = ANY(term.alternatives))
        )::integer AS "matchCount"
        FROM json_to_recordset(${JSON.stringify(terms)}) AS term(word text, alternatives text[])
        ORDER BY 2 LIMIT 1
    `.execute(db);
    const [rarest] = rows;
    const term = terms.find(({ word }) => word === rarest?.word);
    return term && rarest && { term, matchCount: rarest.matchCount };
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
