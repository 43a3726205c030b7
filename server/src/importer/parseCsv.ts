import { CsvError, type Info, parse } from 'csv-parse/sync';
import { z } from 'zod';

import { normalizeText, STATE_CODES, STATE_NAMES } from '../domain/index.ts';
import { isPositionInState } from '../geography/stateBoundaries.ts';
import { createTextSchema } from '../schemas/common.schemas.ts';
import { type BallparkFile, BallparkFileError, type BallparkRecord } from './ballparkRecord.ts';

const COLUMNS = ['source_id', 'name', 'latitude', 'longitude', 'state', 'city'] as const;
const MAX_CELL_LENGTH = 200;
const HEADER_LINE_PATTERN = /^.*source[\s_-]?id.*$/im;
const DELIMITER_PATTERN = /[,;\t|]/;

const STATES_BY_SPELLING = new Map(
    STATE_CODES.flatMap((code) => [code, STATE_NAMES[code]].map((spelling) => [spelling.toLowerCase(), code] as const))
);

/** A coordinate has no thousands separator, so a comma can only be a decimal comma. */
function createCoordinateSchema(limit: number): z.ZodType<number, string> {
    const message = `must be decimal degrees from -${limit} to ${limit}`;
    return z
        .string()
        .overwrite((text) => text.replace(',', '.').replace('−', '-'))
        .regex(/^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i, message)
        .transform(Number)
        .refine((degrees) => Math.abs(degrees) <= limit, message);
}

const requiredTextSchema = createTextSchema(MAX_CELL_LENGTH, 0).refine((text) => text !== '', 'must not be empty');

const rowSchema = z.object({
    source_id: requiredTextSchema.refine(
        (text) => !/^\d[.,]\d+e\+\d+$/i.test(text),
        'was rounded by a spreadsheet; format the column as text'
    ),
    name: requiredTextSchema,
    latitude: createCoordinateSchema(90),
    longitude: createCoordinateSchema(180),
    state: z
        .string()
        .transform((text) => STATES_BY_SPELLING.get(text.toLowerCase()))
        .pipe(z.enum(STATE_CODES, 'must be the code or name of a US state or DC')),
    city: createTextSchema(MAX_CELL_LENGTH, 0),
});

interface CsvRow {
    lineNumber: number;
    cells: string[];
}

function normalizeColumnName(name: string): string {
    return name.toLowerCase().replace(/[\s_-]/g, '');
}

/** The header and every non-blank row below it. Spreadsheets put titles above the header and vary the delimiter by locale. */
function splitRows(text: string): CsvRow[] {
    const header = HEADER_LINE_PATTERN.exec(text);
    if (!header) {
        throw new BallparkFileError([`no header row found; expected the columns ${COLUMNS.join(', ')}`]);
    }
    try {
        const rows = parse(text, {
            delimiter: DELIMITER_PATTERN.exec(header[0])?.[0],
            from_line: text.slice(0, header.index).split('\n').length,
            info: true,
            ltrim: true,
            relax_column_count: true,
            relax_quotes: true,
            skip_records_with_empty_values: true,
        }) as unknown as { record: string[]; info: Info }[];
        return rows.map(({ record, info }) => ({ lineNumber: info.lines, cells: record.map(normalizeText) }));
    } catch (error) {
        throw error instanceof CsvError ? new BallparkFileError([error.message]) : error;
    }
}

function findColumnIndexes({ lineNumber, cells }: CsvRow): number[] {
    const names = cells.map(normalizeColumnName);
    const problems = COLUMNS.flatMap((column) => {
        const count = names.filter((name) => name === normalizeColumnName(column)).length;
        return count === 1 ? [] : [`line ${lineNumber}: the header must have one column "${column}", found ${count}`];
    });
    if (problems.length > 0) {
        throw new BallparkFileError(problems);
    }
    return COLUMNS.map((column) => names.indexOf(normalizeColumnName(column)));
}

/** Returns the record, or a description of what is wrong with the row. */
function parseRow(cells: string[], header: CsvRow, columnIndexes: number[]): BallparkRecord | string {
    if (cells.slice(header.cells.length).some((cell) => cell !== '')) {
        return `found ${cells.length} values for ${header.cells.length} columns; quote values that contain the delimiter`;
    }
    const values = Object.fromEntries(COLUMNS.map((column, index) => [column, cells[columnIndexes[index] ?? -1] ?? '']));
    const { data, error } = rowSchema.safeParse(values);
    if (error) {
        return error.issues.map(({ path, message }) => `${String(path)} "${values[String(path)]}" ${message}`).join('; ');
    }
    const { source_id: sourceId, name, city, state, latitude: lat, longitude: lng } = data;
    if (!isPositionInState({ lat, lng }, state)) {
        return `latitude ${lat}, longitude ${lng} is not in state ${state}; check the column order and the minus sign`;
    }
    return { sourceId, name, city, state, lat, lng };
}

export function parseCsv(text: string): BallparkFile {
    const [header = { lineNumber: 1, cells: [] }, ...rows] = splitRows(text.replace(/\r\n?/g, '\n'));
    const columnIndexes = findColumnIndexes(header);
    const firstOccurrences = new Map<string, { lineNumber: number; record: BallparkRecord }>();
    const problems: string[] = [];
    for (const { lineNumber, cells } of rows) {
        const record = parseRow(cells, header, columnIndexes);
        if (typeof record === 'string') {
            problems.push(`line ${lineNumber}: ${record}`);
            continue;
        }
        const first = firstOccurrences.get(record.sourceId);
        if (!first) {
            firstOccurrences.set(record.sourceId, { lineNumber, record });
        } else if (JSON.stringify(first.record) !== JSON.stringify(record)) {
            problems.push(`line ${lineNumber}: source_id "${record.sourceId}" has other values on line ${first.lineNumber}`);
        }
    }
    if (problems.length > 0) {
        throw new BallparkFileError(problems);
    }
    const repeatedCount = rows.length - firstOccurrences.size;
    return {
        records: [...firstOccurrences.values()].map(({ record }) => record),
        notices: repeatedCount > 0 ? [`Skipped ${repeatedCount} repeated rows`] : [],
    };
}
