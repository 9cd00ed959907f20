import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database, Queries } from './connect';

/** Builds a prepared query once for each database (or transaction), instead of once for each request. */
export function prepared<Query extends object, On extends Queries = Database>(
  build: (db: On) => Query,
): (db: On) => Query {
  const built = new WeakMap<On, Query>();
  return (db) => {
    let query = built.get(db);
    if (!query) built.set(db, (query = build(db)));
    return query;
  };
}

/** A JSON object of these columns, for a list that is gathered inside a row. */
export function jsonOf(columns: Record<string, SQLWrapper>): SQL {
  const pairs = Object.entries(columns).map(([name, column]) => sql`${sql.raw(`'${name}'`)}, ${column}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/** Inside JSON, PostgreSQL would write an instant in its own zone. */
export const iso = (moment: SQLWrapper): SQL =>
  sql`to_char(${moment} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
