import { readFile } from 'node:fs/promises';

import { type BallparkFile, BallparkFileError } from './ballparkRecord.ts';
import { parseCsv } from './parseCsv.ts';
import { parseGeoJson, RECORD_SEPARATOR } from './parseGeoJson.ts';

async function readText(path: string): Promise<string> {
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path));
    } catch (error) {
        const isEncodingError = error instanceof TypeError;
        throw new BallparkFileError([
            isEncodingError ? 'the file is not UTF-8 text; in a spreadsheet, save it as "CSV UTF-8"' : (error as Error).message,
        ]);
    }
}

/** Reads and validates a whole CSV or GeoJSON file. Throws `BallparkFileError` when any part of it is invalid. */
export async function readBallparkFile(path: string): Promise<BallparkFile> {
    const text = await readText(path);
    const isJson = ['{', RECORD_SEPARATOR].includes(text.trimStart().charAt(0));
    const file = isJson ? parseGeoJson(text) : parseCsv(text);
    if (file.records.length === 0) {
        const expected = isJson ? 'features in the US tagged leisure=pitch and sport=baseball' : 'rows below the header';
        throw new BallparkFileError([`the file has no ballparks; expected ${expected}`]);
    }
    return file;
}
