import { Column, fillPlaceholders, is, isSQLWrapper, type Query } from 'drizzle-orm';
import { PgTimestamp } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Database } from './connect';
import { prepared } from './prepared';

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

type Reader = (cells: unknown[]) => unknown;

const { DATE, TIMESTAMPTZ } = pg.types.builtins;
const types = new pg.TypeOverrides();
for (const type of [DATE, TIMESTAMPTZ]) types.setTypeParser(type, (text: string) => text);

/** PostgreSQL writes `2027-03-18 19:00:00.5+00` when its zone is UTC, which needs no Date to put right. */
const isoOf = (text: string): string =>
  text.endsWith('+00')
    ? `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0')}Z`
    : new Date(text).toISOString();

function readerOf(field: unknown, next: { place: number }, isNested = false): Reader {
  const { place } = next;
  if (isSQLWrapper(field)) {
    next.place += 1;
    if (is(field, PgTimestamp)) return (cells) => cells[place] && isoOf(cells[place] as string);
    if (is(field, Column) && field.dataType === 'number')
      return (cells) => (cells[place] === null ? null : Number(cells[place]));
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
 * A prepared select for the busiest reads. Drizzle works out anew how to read every cell, and makes Dates that a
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
