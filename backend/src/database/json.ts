import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** A JSON object of these columns, for a list that is gathered inside a row. */
export function jsonOf(columns: Record<string, SQLWrapper>): SQL {
  const pairs = Object.entries(columns).map(([name, column]) => sql`${sql.raw(`'${name}'`)}, ${column}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/** Inside JSON, PostgreSQL would write an instant in its own zone. */
export const iso = (moment: SQLWrapper): SQL =>
  sql`to_char(${moment} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
