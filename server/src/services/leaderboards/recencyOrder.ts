import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';

import type { DB } from '../../database/schema.generated.ts';

export const recencyKeySchema = z.tuple([z.string(), z.string(), z.string()]);
type RecencyKey = z.infer<typeof recencyKeySchema>;

export function getRecencyKey({ date, submittedAt, id }: { date: string; submittedAt: Date; id: string }): RecencyKey {
    return [date, submittedAt.toISOString(), id];
}

/** Orders a query on `home_runs` most recent first, starting after `lastKey`. */
export function orderByRecency<Table extends keyof DB, Row>(
    query: SelectQueryBuilder<DB, Table, Row>,
    lastKey: RecencyKey | undefined
): SelectQueryBuilder<DB, Table, Row> {
    const orderedQuery = query.orderBy(sql`home_runs.date DESC, home_runs.submitted_at DESC, home_runs.id DESC`);
    if (!lastKey) return orderedQuery;
    return orderedQuery.where(sql<SqlBool>`(home_runs.date, home_runs.submitted_at, home_runs.id) < (${sql.join(lastKey)})`);
}
