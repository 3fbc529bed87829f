import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';

/** The position of a row in a list ordered by time, then id, both descending. */
export interface TimeCursor {
  at: Date;
  id: string;
}

const TIME_CURSOR_PATTERN = /^\d{1,13}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const timeCursorSchema = z
  .string()
  .regex(TIME_CURSOR_PATTERN)
  .transform((cursor): TimeCursor => {
    const [milliseconds, id = ''] = cursor.split('_');
    return { at: new Date(Number(milliseconds)), id };
  });

/** Returns the cursor that follows `rows`, or null when the page is not full. */
export function getNextTimeCursor(rows: TimeCursor[], pageSize: number): string | null {
  const lastRow = rows[pageSize - 1];
  return lastRow ? `${lastRow.at.getTime()}_${lastRow.id}` : null;
}

export function buildAfterCursorCondition(
  columns: Record<keyof TimeCursor, SQLWrapper>,
  { at, id }: TimeCursor | Record<keyof TimeCursor, SQLWrapper>,
): SQL {
  // The first comparison is redundant, but lets an index on the time start at the cursor.
  return sql`(${columns.at} <= ${at} AND (${columns.at}, ${columns.id}) < (${at}, ${id}))`;
}
