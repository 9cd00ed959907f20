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
