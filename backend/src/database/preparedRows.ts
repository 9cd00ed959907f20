import { fillPlaceholders, isSQLWrapper, type Query } from 'drizzle-orm';
import pg from 'pg';
import type { Database } from './connect';
import { prepared } from './sql';

type InstantsAsText<Value> = Value extends Date
  ? string
  : Value extends object
    ? { [Key in keyof Value]: InstantsAsText<Value[Key]> }
    : Value;

interface Select<Row> {
  _: { selectedFields: object; result: Row[] };
  toSQL(): Query;
}

interface PreparedRows<Row> {
  execute(values: Record<string, unknown>): Promise<InstantsAsText<Row>[]>;
}

export type RowOf<Prepared> = Prepared extends (db: Database) => {
  execute(values: never): Promise<(infer Row)[]>;
}
  ? Row
  : never;

type Reader = (cells: unknown[]) => unknown;

/** PostgreSQL writes `2027-03-18 19:00:00.5+00` when its zone is UTC, which needs no Date to put right. */
const isoOf = (text: string): string =>
  text.endsWith('+00')
    ? `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0')}Z`
    : new Date(text).toISOString();

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, String);
types.setTypeParser(INT8, Number);
types.setTypeParser(TIMESTAMPTZ, isoOf);

function readerOf(field: unknown, next: { place: number }, isNested = false): Reader {
  const { place } = next;
  if (isSQLWrapper(field)) {
    next.place += 1;
    return (cells) => cells[place];
  }
  const parts = Object.entries(field as object).map(([key, part]) => ({
    key,
    read: readerOf(part, next, true),
  }));
  const blank: Record<string, unknown> = Object.fromEntries(parts.map(({ key }) => [key, null]));
  return (cells) => {
    if (isNested && cells[place] === null) return null;
    const row = { ...blank };
    for (const { key, read } of parts) row[key] = read(cells);
    return row;
  };
}

/**
 * A prepared select, outside any transaction. Drizzle works out anew how to read every cell, and makes Dates that a
 * reply only turns back into text; this does neither. A nested object is null when its first field is, and
 * `mapWith` has no effect.
 */
export const preparedRows = <Row>(
  name: string,
  build: (db: Database) => Select<Row>,
): ((db: Database) => PreparedRows<Row>) =>
  prepared((db) => {
    const select = build(db);
    const { sql: text, params } = select.toSQL();
    const query = { name, text, types, rowMode: 'array' } as const;
    const read = readerOf(select._.selectedFields, { place: 0 }) as (cells: unknown[]) => InstantsAsText<Row>;
    return {
      execute: async (values) =>
        (await db.$client.query(query, fillPlaceholders(params, values))).rows.map(read),
    };
  });
