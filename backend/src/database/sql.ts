import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database, Queries } from './connect';

/** Prepares a query once for each database (or transaction), instead of once for each request. */
export function prepared<Query extends object, On extends Queries = Database>(
  name: string,
  build: (db: On) => { prepare(name: string): Query },
): (db: On) => Query {
  const built = new WeakMap<On, Query>();
  return (db) => {
    let query = built.get(db);
    if (!query) built.set(db, (query = build(db).prepare(name)));
    return query;
  };
}

export type PreparedSelect<Row> = (db: Database) => {
  execute(values: Record<string, unknown>): Promise<Row[]>;
};

export type RowOf<Query> = Query extends PreparedSelect<infer Row> ? Row : never;

/** A number in the query's own text, where a plan that is made only once can take it into account. */
export const literal = (value: number): SQL => sql.raw(String(value));

/** A JSON object of these columns, for a list that is gathered inside a row. */
export function jsonOf(columns: Record<string, SQLWrapper>): SQL {
  const pairs = Object.entries(columns).map(([name, column]) => sql`${sql.raw(`'${name}'`)}, ${column}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

/** Inside JSON, PostgreSQL would write an instant in its own zone. */
export const iso = (moment: SQLWrapper): SQL =>
  sql`to_char(${moment} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
