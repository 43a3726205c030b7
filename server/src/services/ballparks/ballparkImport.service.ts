import path from 'node:path';

import { sql } from 'kysely';

import { SERVER_DIRECTORY } from '../../config/config.ts';
import type { Database, DatabaseTransaction } from '../../database/database.ts';
import { getDistanceM, MAX_PLATE_TO_BALLPARK_M, type Position } from '../../domain/index.ts';
import type { BallparkRecord } from '../../importer/ballparkRecord.ts';
import { readBallparkFile } from '../../importer/readBallparkFile.ts';
import { findNearestBallparks } from './ballparkSearch.service.ts';

export const STARTER_FILE = path.join(SERVER_DIRECTORY, 'data', 'starter-ballparks.csv');
const STARTER_ID_PREFIX = 'starter:';
const BATCH_SIZE = 2500;

interface ImportSummary {
    addedCount: number;
    updatedCount: number;
    unchangedCount: number;
    notices: string[];
}

function isSameSite(first: Position, second: Position): boolean {
    return getDistanceM(first, second) <= MAX_PLATE_TO_BALLPARK_M;
}

/** Returns one entry per written row. A generated name never replaces a real one. */
async function upsertRecords(db: Database, records: BallparkRecord[]): Promise<{ isNew: boolean }[]> {
    const mergedName = sql`CASE WHEN is_generated_name(excluded.name) AND NOT is_generated_name(ballparks.name)
        THEN ballparks.name ELSE excluded.name END`;
    const { rows } = await sql<{ isNew: boolean }>`
        INSERT INTO ballparks (source_id, name, city, state, lat, lng)
        SELECT * FROM json_to_recordset(${JSON.stringify(records)})
            AS record("sourceId" text, name text, city text, state state_code, lat double precision, lng double precision)
        ON CONFLICT (source_id) DO UPDATE
        SET (name, city, state, lat, lng) = (${mergedName}, excluded.city, excluded.state, excluded.lat, excluded.lng)
        WHERE (ballparks.name, ballparks.city, ballparks.state, ballparks.lat, ballparks.lng)
            <> (${mergedName}, excluded.city, excluded.state, excluded.lat, excluded.lng)
        RETURNING xmax = 0 AS is_new
    `.execute(db);
    return rows;
}

/** Gives each starter ballpark the source id of its record in the file, so that it keeps its home runs and is listed once. */
async function mergeStarterBallparks(transaction: DatabaseTransaction, records: BallparkRecord[]): Promise<void> {
    const starters = await transaction
        .selectFrom('ballparks')
        .select(['id', 'name', 'lat', 'lng'])
        .where('sourceId', 'like', `${STARTER_ID_PREFIX}%`)
        .execute();
    for (const starter of starters) {
        const nearbyRecords = records
            .filter((record) => isSameSite(starter, record))
            .sort((first, second) => getDistanceM(starter, first) - getDistanceM(starter, second));
        const match = nearbyRecords.find(({ name }) => name.includes(starter.name)) ?? nearbyRecords[0];
        if (!match) continue;
        await transaction
            .updateTable('ballparks')
            .set({ sourceId: match.sourceId, alternateName: starter.name })
            .where('id', '=', starter.id)
            .where((eb) => eb.not(eb.exists(eb.selectFrom('ballparks').select('id').where('sourceId', '=', match.sourceId))))
            .execute();
    }
}

/** Imports the whole file in one transaction, or nothing. Ballparks that the file does not list are kept. */
export async function importBallparkFile(
    db: Database,
    filePath: string,
    reportProgress?: (processedCount: number, totalCount: number) => void
): Promise<ImportSummary> {
    const { records, notices } = await readBallparkFile(filePath);
    const writtenRows: { isNew: boolean }[] = [];
    await db.transaction().execute(async (transaction) => {
        await mergeStarterBallparks(transaction, records);
        for (let offset = 0; offset < records.length; offset += BATCH_SIZE) {
            writtenRows.push(...(await upsertRecords(transaction, records.slice(offset, offset + BATCH_SIZE))));
            reportProgress?.(Math.min(offset + BATCH_SIZE, records.length), records.length);
        }
    });
    await sql`VACUUM ANALYZE ballparks, ballpark_words`.execute(db);
    const addedCount = writtenRows.filter(({ isNew }) => isNew).length;
    return {
        addedCount,
        updatedCount: writtenRows.length - addedCount,
        unchangedCount: records.length - writtenRows.length,
        notices,
    };
}

/** Adds each bundled ballpark whose site has no public ballpark yet. Safe to run at every start, in several processes. */
export async function loadStarterBallparks(db: Database): Promise<void> {
    const { records } = await readBallparkFile(STARTER_FILE);
    const missingRecords: BallparkRecord[] = [];
    for (const record of records) {
        const [nearest] = await findNearestBallparks(db, record, { count: 1 });
        if (!nearest || !isSameSite(record, nearest)) missingRecords.push(record);
    }
    await upsertRecords(db, missingRecords);
}
